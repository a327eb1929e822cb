import { MAX_FAVORITE_COUNT } from '@cortile/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { useFavorite } from '../../../src/hooks/saved/useFavorites';
import { fetchFavoriteIds, saveFavorite } from '../../../src/services/saved/favoriteService';
import { useSessionStore } from '../../../src/stores/sessionStore';

jest.mock('../../../src/services/saved/favoriteService', () => ({
  fetchFavoriteIds: jest.fn(),
  saveFavorite: jest.fn(),
}));

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(0));

function renderFavorites(savedIds) {
  const writes = [];
  fetchFavoriteIds.mockImplementation(async () => savedIds);
  saveFavorite.mockImplementation(
    () => new Promise((resolve, reject) => writes.push({ resolve, reject })),
  );
  useSessionStore.setState({ userId: 'anna' });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(
    () => ({ lamp: useFavorite('item', 'lamp'), desk: useFavorite('item', 'desk') }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  return { result, writes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap shows at once, and a refused write rolls it back', async () => {
  const { result, writes } = renderFavorites([]);
  act(() => result.current.lamp.toggleFavorite());
  expect(result.current.lamp.isFavorite).toBe(true);
  await flushUpdates();
  await act(async () => writes[0].reject({ code: 'permission-denied' }));
  expect(result.current.lamp.isFavorite).toBe(false);
});

test('a tap before the ids have loaded keeps the other favorites', async () => {
  let resolveIds;
  const { result, writes } = renderFavorites(new Promise((resolve) => (resolveIds = resolve)));
  act(() => result.current.lamp.toggleFavorite());
  await flushUpdates();
  resolveIds(['desk']);
  await flushUpdates();
  writes[0].resolve();
  await flushUpdates();
  expect(result.current).toMatchObject({ lamp: { isFavorite: true }, desk: { isFavorite: true } });
});

test('at the limit a tap is refused without a write, and the toast names the limit', async () => {
  const showSpy = jest.spyOn(Toast, 'show');
  const savedIds = Array.from({ length: MAX_FAVORITE_COUNT }, (_, index) => String(index));
  const { result, writes } = renderFavorites(savedIds);
  act(() => result.current.lamp.toggleFavorite());
  await flushUpdates();
  expect(result.current.lamp.isFavorite).toBe(false);
  expect(writes).toEqual([]);
  expect(showSpy.mock.lastCall[0].text1).toContain('up to 500 favourites');
});
