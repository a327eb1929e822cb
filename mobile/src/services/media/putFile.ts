import type { ProgressListener, SignedUpload } from '@cortile/domain';
import { File } from 'expo-file-system';

/** Streams the file from disk and resolves to the HTTP status. */
export async function putFile(uri: string, upload: SignedUpload, onProgress?: ProgressListener) {
  const { status } = await new File(uri).upload(upload.uploadUrl, {
    httpMethod: 'PUT',
    headers: upload.headers,
    // A background session waits for the network instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  return status;
}
