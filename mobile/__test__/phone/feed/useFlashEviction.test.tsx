import { HOUR_MS, SECOND_MS } from '@cortile/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { FLASHES_KEY, getCommentsKey, POSTS_KEY } from '../../../src/hooks/feed/postCache';
import { useFlashEviction } from '../../../src/hooks/feed/useFlashEviction';
import { getRecordKey } from '../../../src/hooks/listCache';
import { fetchClockOffset } from '../../../src/services/feed/flashService';

jest.mock('../../../src/services/feed/flashService', () => ({ fetchClockOffset: jest.fn() }));
jest.mock('../../../src/hooks/useIsAppActive', () => ({ useIsAppActive: () => true }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Flashes and their comments leave the cache at expiresAt by the stored clock offset', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const serverTime = Date.now() + HOUR_MS;
  const flashes = [
    { id: 'expired', expiresAt: serverTime },
    { id: 'live', expiresAt: serverTime + 90 * SECOND_MS },
  ];
  client.setQueryData(['clockOffset'], HOUR_MS, { updatedAt: 1 });
  client.setQueryData(FLASHES_KEY, flashes);
  for (const post of [...flashes, { id: 'vibe', expiresAt: null }]) {
    client.setQueryData(getRecordKey(POSTS_KEY, post.id), post);
  }
  const postIds = ['expired', 'live', 'vibe', 'deleted'];
  for (const postId of postIds) client.setQueryData(getCommentsKey(postId), [{ postId }]);
  function listCachedPostIds() {
    const json = JSON.stringify(client.getQueriesData({}).map(([, data]) => data));
    return postIds.filter((postId) => json.includes(`"${postId}"`));
  }

  renderHook(useFlashEviction, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  expect(listCachedPostIds()).toEqual(['live', 'vibe']);
  act(() => jest.advanceTimersByTime(90 * SECOND_MS - 1));
  expect(listCachedPostIds()).toEqual(['live', 'vibe']);
  act(() => jest.advanceTimersByTime(1));
  expect(listCachedPostIds()).toEqual(['vibe']);

  // Late snapshots of the list and of the record.
  for (const [queryKey, data] of [
    [FLASHES_KEY, flashes],
    [getRecordKey(POSTS_KEY, 'live'), flashes[1]],
  ]) {
    client.setQueryData(queryKey, data);
    act(() => jest.advanceTimersByTime(1));
    expect(listCachedPostIds()).toEqual(['vibe']);
  }
  expect(fetchClockOffset).not.toHaveBeenCalled();
});
