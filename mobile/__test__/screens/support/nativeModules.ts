// Replaces expo-linking and reanimated.
import 'expo-router/testing-library';

// Expo's own `fetch` is a native module.
globalThis.fetch = globalThis.nodeFetch;

// It connects to Metro's development server.
jest.mock('@expo/metro-runtime', () => ({}));

// These packages publish no working stand-in for their native module.
jest.mock('expo-audio', () => jest.requireActual('./fakes/audio'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakes/imageManipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./fakes/imagePicker'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-video', () => jest.requireActual('./fakes/video'));

// FlashList renders no row until it has measured itself, and its own jestSetup fails to load.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});
