import { shareAsync } from 'expo-sharing';
import { openLocalFile, saveLocalBytes } from '../../storage/media/localFiles';

/** The file stays until sign-out: on Android the receiving app may read it after the sheet closes. */
export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  await saveLocalBytes(name, new TextEncoder().encode(text));
  await shareAsync((await openLocalFile(name)).uri, { mimeType });
}
