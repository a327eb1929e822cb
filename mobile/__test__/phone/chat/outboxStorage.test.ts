import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOutboxStorage } from '../../../src/storage/chat/outboxStorage';
import { useSessionStore } from '../../../src/stores/sessionStore';

jest.mock('../../../src/services/auth/authService', () => ({}));

const buildEntries = (...clientIds) => clientIds.map((clientId) => ({ clientId }));
const loadEntries = (userId = 'anna') => createOutboxStorage(userId).loadEntries();

beforeEach(async () => {
  jest.useFakeTimers({ now: 1000 });
  useSessionStore.setState({ userId: 'anna' });
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('two tabs keep each other’s entries, and neither restores one that the other sent', async () => {
  const [firstTab, secondTab] = [createOutboxStorage('anna'), createOutboxStorage('anna')];
  await firstTab.saveEntries(buildEntries('sent'));
  await secondTab.loadEntries();
  await firstTab.saveEntries(buildEntries('first'));
  jest.setSystemTime(2000);
  await secondTab.saveEntries(buildEntries('sent', 'second'));
  expect(await loadEntries()).toEqual(buildEntries('first', 'second'));
  expect(await loadEntries('bruno')).toEqual([]);
});

test.each([
  ['discarded', []],
  ['replaced', [{ clientId: 'answer', content: 'declined' }]],
])('a tab neither updates nor removes an entry that another tab %s', async (_name, expected) => {
  const [firstTab, secondTab] = [createOutboxStorage('anna'), createOutboxStorage('anna')];
  await firstTab.saveEntries(buildEntries('answer'));
  await secondTab.loadEntries();
  expect(await secondTab.isEntryRemoved('answer')).toBe(false);
  expect(await secondTab.isEntryRemoved('unsaved')).toBe(false);

  await firstTab.saveEntries([]);
  jest.setSystemTime(2000);
  await firstTab.saveEntries(expected);
  expect(await secondTab.isEntryRemoved('answer')).toBe(true);
  await secondTab.saveEntries([{ clientId: 'answer', status: 'failed' }]);
  expect(await loadEntries()).toEqual(expected);
  await secondTab.saveEntries([]);
  expect(await loadEntries()).toEqual(expected);
});

test('the order survives an update and a clock that is set back', async () => {
  const storage = createOutboxStorage('anna');
  await storage.saveEntries(buildEntries('c'));
  jest.setSystemTime(0);
  const entries = [{ clientId: 'c', status: 'failed' }, ...buildEntries('b', 'a')];
  await storage.saveEntries(entries);
  expect(await loadEntries()).toEqual(entries);
});
