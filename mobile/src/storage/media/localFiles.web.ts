import { AppError } from '@cortile/domain/common';
import type { MediaFile } from '@cortile/domain/media';
import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('cortile', 'attachments');
const objectUrls = new Map<string, string>();

function revokeObjectUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export async function saveLocalFile(name: string, sourceUri: string): Promise<void> {
  await set(name, await (await fetch(sourceUri)).blob(), store);
}

export async function readFileSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export async function readFileBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function saveLocalBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  return set(name, new Blob([bytes]), store);
}

export async function openLocalFile(name: string): Promise<MediaFile> {
  const blob = await get<Blob>(name, store);
  if (!blob) throw new AppError('unreadable_file', `Local file ${name} is missing.`);
  const uri = objectUrls.get(name) ?? URL.createObjectURL(blob);
  objectUrls.set(name, uri);
  return { uri, size: blob.size };
}

export function deleteLocalFile(name: string): Promise<void> {
  revokeObjectUrl(name);
  return del(name, store);
}

export function clearLocalFiles(): Promise<void> {
  for (const name of objectUrls.keys()) revokeObjectUrl(name);
  return clear(store);
}
