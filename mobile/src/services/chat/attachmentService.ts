import {
  AppError,
  buildMediaKey,
  detectVideoExtension,
  eraseVideoMetadata,
  PHOTO_ASPECT_RATIO,
} from '@cortile/domain';
import type { MediaAudience, MessageEnvelope, ProgressListener } from '@cortile/domain';
import { randomUUID } from 'expo-crypto';
import {
  deleteLocalFile,
  openLocalFile,
  readFileBytes,
  saveLocalBytes,
  saveLocalFile,
} from '../../storage/media/localFiles';
import type { AttachmentSource, LocalAttachment, LocalFile, Recording } from '../../types/chat';
import { getDependencies } from '../dependencies';
import { fetchDownloadUrl } from '../media/downloadUrls';
import {
  deleteLocalPhoto,
  importPhoto,
  uploadPhoto,
  type SourceImage,
} from '../media/photoService';

function getFileName({ id, extension }: LocalFile): string {
  return `${id}.${extension}`;
}

export async function importPhotoAttachment(image: SourceImage): Promise<LocalAttachment> {
  const id = await importPhoto(image);
  const { min, max } = PHOTO_ASPECT_RATIO;
  // The picker reports 0 for a size that the system did not give it.
  const aspectRatio = Math.min(max, Math.max(min, image.width / image.height || 1));
  return { type: 'photo', aspectRatio, file: { id, extension: 'jpg' } };
}

export async function importVideoAttachment(video: Recording): Promise<LocalAttachment> {
  const bytes = await readFileBytes(video.uri);
  const extension = detectVideoExtension(bytes);
  if (!extension) {
    throw new AppError('unreadable_file', 'The video is not a complete MP4 or QuickTime file.', {
      reason: 'media.validation.videoUnreadable',
    });
  }
  eraseVideoMetadata(bytes);
  const file = { id: randomUUID(), extension };
  await saveLocalBytes(getFileName(file), bytes);
  return { type: 'video', durationSec: video.durationSec, file };
}

export async function importVoiceAttachment(voice: Recording): Promise<LocalAttachment> {
  const file: LocalFile = { id: randomUUID(), extension: 'm4a' };
  await saveLocalFile(getFileName(file), voice.uri);
  return { type: 'voice', durationSec: voice.durationSec, file };
}

/** Resolves to the `mediaUrl` for the message. */
export async function uploadAttachmentFile(
  file: LocalFile,
  { conversationId, senderId }: MessageEnvelope,
  onProgress: ProgressListener,
): Promise<string> {
  const audience: MediaAudience = { scope: 'conversations', scopeId: conversationId };
  onProgress(0);
  if (file.extension === 'jpg') return uploadPhoto(file.id, senderId, audience, onProgress);
  const name = getFileName(file);
  const key = buildMediaKey(audience, senderId, name);
  const { mediaStore } = getDependencies();
  return (await mediaStore.upload(await openLocalFile(name), key, onProgress)).url;
}

export function deleteAttachmentFile(file: LocalFile): Promise<void> {
  return file.extension === 'jpg' ? deleteLocalPhoto(file.id) : deleteLocalFile(getFileName(file));
}

/** The address that a player loads: a signed URL, or the local file of an unsent message. */
export async function fetchAttachmentUri(source: AttachmentSource): Promise<string> {
  if ('mediaUrl' in source) return fetchDownloadUrl(source.mediaUrl);
  return (await openLocalFile(getFileName(source.file))).uri;
}
