import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { useDataExport } from '../../../src/hooks/account/useDataExport';
import '../../../src/locales/i18n';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { saveLocalBytes } from '../../../src/storage/media/localFiles';
import { useSessionStore } from '../../../src/stores/sessionStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../src/services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../../../src/storage/media/localFiles', () => ({
  saveLocalBytes: jest.fn(),
  openLocalFile: async (name) => ({ uri: `file:///${name}` }),
}));

function startExport() {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const { result } = renderHook(useDataExport, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  act(() => result.current.mutate());
  return waitFor(() => expect(result.current.isSuccess).toBe(true));
}

beforeEach(() => {
  jest.clearAllMocks();
  useSessionStore.setState({ userId: 'anna' });
});

test('the pages are joined into one file for the share sheet', async () => {
  const cursor = { section: 'posts', path: 'posts/a' };
  callFunction
    .mockResolvedValueOnce({ sections: { posts: [{ text: 'Caffè ☕' }] }, nextCursor: cursor })
    .mockResolvedValueOnce({
      sections: { posts: [{ text: 'Ciao' }], likes: [] },
      nextCursor: null,
    });
  await startExport();

  expect(callFunction).toHaveBeenLastCalledWith('exportAccountData', { cursor });
  expect(JSON.parse(Buffer.from(saveLocalBytes.mock.lastCall[1]).toString())).toMatchObject({
    posts: [{ text: 'Caffè ☕' }, { text: 'Ciao' }],
    likes: [],
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///cortile-data.json', {
    mimeType: 'application/json',
  });
});

test('a response that arrives after the account has changed is discarded', async () => {
  callFunction.mockImplementationOnce(async () => {
    useSessionStore.setState({ userId: 'bruno' });
    return { sections: {}, nextCursor: null };
  });
  await startExport();
  expect(saveLocalBytes).not.toHaveBeenCalled();
});
