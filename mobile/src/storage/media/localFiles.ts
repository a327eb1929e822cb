import { AppError } from '@cortile/domain/common';
import type { MediaFile } from '@cortile/domain/media';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Files are addressed by name: picker URIs do not survive a restart, and on iOS the path of the
// document directory changes with each app update.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'attachments');
}

function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export async function saveLocalFile(name: string, sourceUri: string): Promise<void> {
  getDirectory().create({ idempotent: true });
  await new File(sourceUri).copy(new File(getDirectory(), name));
}

export function readFileSize(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

export function readFileBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export function saveLocalBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  getDirectory().create({ idempotent: true });
  return Promise.resolve(new File(getDirectory(), name).write(bytes));
}

export function openLocalFile(name: string): Promise<MediaFile> {
  const file = new File(getDirectory(), name);
  return file.exists
    ? Promise.resolve({ uri: file.uri, size: file.size })
    : Promise.reject(new AppError('unreadable_file', `Local file ${name} is missing.`));
}

export function deleteLocalFile(name: string): Promise<void> {
  return deleteEntry(new File(getDirectory(), name));
}

/** The image cache goes too, because it holds chat and hub photos. */
export async function clearLocalFiles(): Promise<void> {
  await Promise.all([
    deleteEntry(getDirectory()),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
