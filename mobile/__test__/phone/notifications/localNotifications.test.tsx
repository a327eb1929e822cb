import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { buildNotification } from '../../../../dev/seed/builders/notification';
import { useLocalNotifications } from '../../../src/hooks/notifications/useLocalNotifications';
import { CurrentUserContext } from '../../../src/hooks/profile/useCurrentUser';
import { markNotificationsRead } from '../../../src/services/notifications/inboxService';
import { registerNotifications } from '../../../src/services/notifications/registerNotifications';
import { fetchProfile } from '../../../src/services/profile/profileService';
import { useSessionStore } from '../../../src/stores/sessionStore';

const observers = {};
const mockSubscribe = (source) => (observer) => {
  observers[source] = observer;
  return () => {};
};
jest.mock('../../../src/services/auth/authService', () => ({}));
jest.mock('../../../src/services/profile/profileService', () => ({ fetchProfile: jest.fn() }));
jest.mock('../../../src/services/chat/conversationService', () => ({
  observeUnreadConversations: () => mockSubscribe('conversations'),
}));
jest.mock('../../../src/services/notifications/inboxService', () => ({
  observeUnreadNotifications: () => mockSubscribe('inbox'),
  markNotificationsRead: jest.fn(),
}));

const CHAT_NOTIFICATION = { data: { userId: 'anna', path: '/chats/first' } };

function buildConversation(id, lastMessageAt, messageFields = {}) {
  const lastMessage = { senderId: 'bruno', type: 'text', text: 'Ciao', ...messageFields };
  return { id, context: null, lastMessage, lastMessageAt };
}

const buildEntry = (createdAt, fields) => ({ ...buildNotification(fields), createdAt });
const listDisplayed = () => notifee.displayNotification.mock.calls.map(([fields]) => fields);

async function runAndFlush(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const emitRows = (source, rows) => runAndFlush(() => observers[source].next(rows));

function SignedInStack() {
  useLocalNotifications();
  return <Stack />;
}

async function startApp({ userFields, conversations = [], inbox = [] } = {}) {
  // A finite gcTime starts a timer that outlives the test.
  const cacheOptions = { gcTime: Infinity };
  const client = new QueryClient({
    defaultOptions: { queries: cacheOptions, mutations: cacheOptions },
  });
  const user = {
    id: 'anna',
    blockedIds: [],
    blockedByIds: [],
    disabledNotifications: [],
    ...userFields,
  };
  const paths = ['index', 'chats/[id]', 'items/[id]'];
  await act(async () => registerNotifications());
  renderRouter({
    _layout: () => (
      <QueryClientProvider client={client}>
        <CurrentUserContext value={user}>
          <SignedInStack />
        </CurrentUserContext>
      </QueryClientProvider>
    ),
    ...Object.fromEntries(paths.map((path) => [path, () => null])),
  });
  await emitRows('conversations', conversations);
  await emitRows('inbox', inbox);
}

beforeEach(async () => {
  AppState.currentState = 'active';
  useSessionStore.setState({ userId: 'anna' });
  await AsyncStorage.clear();
  jest.clearAllMocks();
  fetchProfile.mockResolvedValue({ displayName: 'Bruno' });
});

test('displays each arrival once, none of the backlog, and cancels what is read', async () => {
  const backlogEntry = buildEntry(1, { id: 'backlog' });
  await startApp({ conversations: [buildConversation('first', 1)], inbox: [backlogEntry] });
  expect(listDisplayed()).toEqual([]);

  const conversation = buildConversation('first', 2, { type: 'photo', text: '' });
  await emitRows('conversations', [conversation]);
  await emitRows('conversations', [{ ...conversation, lastReadAt: { bruno: 2 } }]);
  await emitRows('inbox', [buildEntry(2), backlogEntry]);
  expect(listDisplayed()).toMatchObject([
    { id: 'chat/first', title: 'Bruno', body: 'Photo', ...CHAT_NOTIFICATION },
    {
      title: 'Bruno made you an offer',
      body: 'City bike',
      data: { path: '/items/bike' },
      android: { channelId: 'offers', pressAction: { id: 'default' } },
    },
  ]);
  expect(notifee.createChannel.mock.calls.map(([{ id }]) => id)).toEqual(['messages', 'offers']);

  await emitRows('conversations', []);
  expect(notifee.cancelNotification.mock.calls).toEqual([['chat/first']]);
});

test('skips the open thread, unless the app is in the background', async () => {
  await startApp();
  await runAndFlush(() => router.push('/chats/first'));
  await emitRows('conversations', [buildConversation('first', 1), buildConversation('second', 2)]);
  AppState.currentState = 'background';
  await emitRows('conversations', [buildConversation('first', 3)]);
  expect(listDisplayed().map(({ id }) => id)).toEqual(['chat/second', 'chat/first']);
});

test('an entry whose target is on screen is marked read instead of displayed', async () => {
  await startApp();
  await runAndFlush(() => router.push('/items/bike'));
  await emitRows('inbox', [buildEntry(1)]);
  expect(listDisplayed()).toEqual([]);
  expect(markNotificationsRead.mock.calls).toEqual([['anna', [buildEntry(1)]]]);
});

test.each([
  [{ disabledNotifications: ['messages'] }, ['inbox/offer']],
  [{ disabledNotifications: ['offers', 'email'] }, ['chat/first']],
  [{ blockedIds: ['bruno'] }, []],
])('a user with %j sees %j', async (userFields, expectedIds) => {
  await startApp({ userFields });
  await emitRows('conversations', [buildConversation('first', 1)]);
  await emitRows('inbox', [buildEntry(1)]);
  expect(listDisplayed().map(({ id }) => id)).toEqual(expectedIds);
});

test('asks for permission in the first chat only, and displays nothing without it', async () => {
  await startApp();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  for (const path of ['/chats/first', '/', '/chats/second']) {
    await runAndFlush(() => router.push(path));
  }
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await emitRows('inbox', [buildEntry(1)]);
  expect(listDisplayed()).toEqual([]);
});

test('users’ text is literal: escaped for Android, which parses HTML, and unchanged for iOS', async () => {
  const userText = '<img src=x> &lt; {{name}} $t(a)\nend';
  const expectedText = Platform.select({
    android: '&lt;img src=x&gt; &amp;lt; {{name}} $t(a)<br>end',
    ios: userText,
  });
  fetchProfile.mockResolvedValue({ displayName: userText });
  await startApp();
  await emitRows('inbox', [buildEntry(1, { subject: userText })]);
  expect(listDisplayed()).toMatchObject([
    { title: `${expectedText} made you an offer`, body: expectedText },
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press through %s opens the target, but a dismissal or another account’s press does not',
  async (method) => {
    await startApp();
    const [handleEvent] = notifee[method].mock.lastCall;
    const emitEvent = (type, notification) =>
      runAndFlush(() => handleEvent({ type, detail: { notification } }));
    await emitEvent(EventType.DISMISSED, CHAT_NOTIFICATION);
    await emitEvent(EventType.PRESS, { data: { ...CHAT_NOTIFICATION.data, userId: 'carla' } });
    expect(screen).toHavePathname('/');
    await emitEvent(EventType.PRESS, CHAT_NOTIFICATION);
    await emitEvent(EventType.PRESS, CHAT_NOTIFICATION);
    await emitEvent(EventType.PRESS, { data: { userId: 'anna', path: '/chats/second' } });
    for (const expectedPath of ['/chats/second', '/chats/first']) {
      expect(screen).toHavePathname(expectedPath);
      await runAndFlush(() => router.back());
    }
    expect(screen).toHavePathname('/');
  },
);

test('the press that starts the app opens its target, with Home beneath it', async () => {
  const detail = { notification: CHAT_NOTIFICATION };
  if (Platform.OS === 'android') notifee.getInitialNotification.mockResolvedValueOnce(detail);
  else {
    notifee.onForegroundEvent.mockImplementationOnce((handleEvent) =>
      handleEvent({ type: EventType.PRESS, detail }),
    );
  }
  await startApp();
  expect(screen).toHavePathname('/chats/first');
  await runAndFlush(() => router.back());
  expect(screen).toHavePathname('/');
});

test('sign-out cancels every notification, including one that is about to be displayed', async () => {
  let resolveProfile;
  fetchProfile.mockReturnValue(new Promise((resolve) => (resolveProfile = resolve)));
  await startApp();
  await emitRows('inbox', [buildEntry(1)]);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();

  useSessionStore.setState({ userId: null });
  screen.unmount();
  await runAndFlush(() => resolveProfile({ displayName: 'Bruno' }));
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(listDisplayed()).toEqual([]);
});
