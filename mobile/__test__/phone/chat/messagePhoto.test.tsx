import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { MessagePhoto } from '../../../src/components/chat/MessagePhoto';
import { renderWithTheme } from '../support/renderWithTheme';

jest.mock('../../../src/services/firebase/callFunction', () => ({}));

const DIRECTORY = 's3://conversations/bruno/anna_bruno_none';

afterEach(() => onlineManager.setOnline(true));

test('offline and without a signed URL, a photo shows from the disk cache', async () => {
  onlineManager.setOnline(false);
  const pathsByKey = { [`${DIRECTORY}/room.thumb.jpg`]: '/cache/1a2b' };
  jest.spyOn(Image, 'getCachePathAsync').mockImplementation(async (key) => pathsByKey[key] ?? null);
  const queryClient = new QueryClient();
  await renderWithTheme(
    <QueryClientProvider client={queryClient}>
      <MessagePhoto source={{ mediaUrl: `${DIRECTORY}/room.jpg` }} />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(JSON.stringify(screen.toJSON())).toContain('file:///cache/1a2b'));
  await screen.unmount();
  queryClient.clear();
});
