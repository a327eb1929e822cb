import { AppError, MAX_DOWNLOAD_URLS_PER_CALL } from '@cortile/domain';
import { callFunction } from '../firebase/callFunction';

type Batch = { urls: string[]; response: Promise<{ downloadUrls: string[] }> };

// Keyed by directory: its files have one audience, so a refusal cannot fail an unrelated file.
const openBatches = new Map<string, Batch>();

function openBatch(directory: string): Batch {
  const urls: string[] = [];
  const response = new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
    openBatches.delete(directory);
    return callFunction('getMediaDownloadUrls', { urls });
  });
  const batch = { urls, response };
  openBatches.set(directory, batch);
  return batch;
}

/** Signs the address of a private file. Requests made in one tick share a call. */
export async function fetchDownloadUrl(url: string): Promise<string> {
  const directory = url.slice(0, url.lastIndexOf('/'));
  let batch = openBatches.get(directory);
  if (!batch || batch.urls.length === MAX_DOWNLOAD_URLS_PER_CALL) batch = openBatch(directory);
  const index = batch.urls.push(url) - 1;
  const downloadUrl = (await batch.response).downloadUrls[index];
  if (!downloadUrl) throw new AppError('not_found', `No download URL at index ${index}.`);
  return downloadUrl;
}
