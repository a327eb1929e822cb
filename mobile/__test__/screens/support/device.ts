import { EventEmitter } from 'node:events';
import notifee, { EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getForeground, getPresentedModal, pressControl } from './user';

const systemEvents = new EventEmitter().setMaxListeners(0);

function addSystemListener(name, listener) {
  systemEvents.on(name, listener);
  return () => systemEvents.off(name, listener);
}

function emitSystemEvent(name, payload) {
  act(() => void systemEvents.emit(name, payload));
}

NetInfo.addEventListener.mockImplementation((listener) => addSystemListener('network', listener));
notifee.onForegroundEvent.mockImplementation((listener) => addSystemListener('notifee', listener));
AppState.addEventListener.mockImplementation((type, listener) => ({
  remove: addSystemListener(`appState.${type}`, listener),
}));

export function setConnectivity(isConnected) {
  emitSystemEvent('network', { isConnected });
}

export function setAppState(state) {
  AppState.currentState = state;
  emitSystemEvent('appState.change', state);
}

export function setKeyboardVisibility(isVisible) {
  const eventName = isVisible ? 'keyboardDidShow' : 'keyboardDidHide';
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

export function pressNotification(notification) {
  emitSystemEvent('notifee', { type: EventType.PRESS, detail: { notification } });
}

/** The link that starts the app. iOS reads it from expo-linking, and Android from React Native. */
export function setLaunchUrl(url) {
  jest.requireMock('expo-linking').getLinkingURL = () => url;
  Linking.getInitialURL.mockResolvedValue(url);
}

/** Jest has no layout engine, so this gives every measured view the size of a phone's screen. */
export function reportLayout() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const views = ['View', 'RCTScrollView'].flatMap((type) =>
    getForeground().UNSAFE_queryAllByType(type),
  );
  act(() =>
    views.forEach(({ props }) => props.onLayout?.({ nativeEvent: { layout }, persist() {} })),
  );
}

/** Android's back button, which a presented modal intercepts. iOS has only the on-screen controls. */
export async function pressBack() {
  const modal = getPresentedModal();
  if (Platform.OS === 'ios') await pressControl(modal ? 'Close' : 'Back');
  else if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
