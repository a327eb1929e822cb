import type { ProgressListener, SignedUpload } from '@cortile/domain';

/** Resolves to the HTTP status. It uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function putFile(uri: string, upload: SignedUpload, onProgress?: ProgressListener) {
  const body = await (await fetch(uri)).blob();
  return new Promise<number>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', upload.uploadUrl);
    for (const [name, value] of Object.entries(upload.headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('The upload connection failed.'));
    request.send(body);
  });
}
