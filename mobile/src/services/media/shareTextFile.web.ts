import { MINUTE_MS } from '@cortile/domain';

export function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the URL only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
