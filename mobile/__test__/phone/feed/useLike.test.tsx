import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useLike } from '../../../src/hooks/feed/useLike';
import { saveLike } from '../../../src/services/feed/likeService';
import { useSessionStore } from '../../../src/stores/sessionStore';

jest.mock('../../../src/services/feed/likeService', () => ({
  saveLike: jest.fn(),
  fetchLikeCount: async () => 5,
}));

function renderLike() {
  const writes = [];
  saveLike.mockImplementation(
    (_postId, _userId, isLiked) =>
      new Promise((resolve, reject) => writes.push({ isLiked, resolve, reject })),
  );
  useSessionStore.setState({ userId: 'anna' });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(() => useLike({ id: 'vibe', likeCount: 5 }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  return { result, writes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each tap shows before any write ends, and writes run one at a time up to the last tap', async () => {
  const { result, writes } = renderLike();
  for (const likeCount of [6, 5, 6, 5]) {
    act(() => result.current.toggleLike());
    expect(result.current).toMatchObject({ isLiked: likeCount === 6, likeCount });
  }
  expect(writes).toMatchObject([{ isLiked: true }]);
  await act(async () => writes[0].resolve());
  await act(async () => writes[1].resolve());
  expect(writes).toMatchObject([{ isLiked: true }, { isLiked: false }]);
  expect(result.current).toMatchObject({ isLiked: false, likeCount: 5 });
});

test('a refused like rolls back', async () => {
  const { result, writes } = renderLike();
  act(() => result.current.toggleLike());
  await act(async () => writes[0].reject({ code: 'permission-denied' }));
  expect(result.current).toMatchObject({ isLiked: false, likeCount: 5 });
});
