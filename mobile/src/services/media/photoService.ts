import {
  AppError,
  buildMediaKey,
  getFittedWidth,
  getThumbnailPath,
  PHOTO_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type MediaAudience,
  type ProgressListener,
} from '@cortile/domain';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteLocalFile, openLocalFile, saveLocalFile } from '../../storage/media/localFiles';
import { getDependencies } from '../dependencies';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

export type SourceImage = { uri: string; width: number; height: number };

function getFileNames(photoId: string) {
  const original = `${photoId}.jpg`;
  return { original, thumbnail: getThumbnailPath(original) };
}

/** Always re-encodes, which applies the EXIF orientation and drops all metadata, GPS included. */
async function encodeJpeg(source: SourceImage, maxEdge: number): Promise<SourceImage> {
  const context = ImageManipulator.manipulate(source.uri);
  const width = getFittedWidth(source, maxEdge);
  // Only the width is given, so a size reported before rotation cannot distort the image.
  if (width < source.width) context.resize({ width });
  const image = await context.renderAsync();
  const result = await image.saveAsync(JPEG_OPTIONS);
  context.release();
  image.release();
  return Math.max(result.width, result.height) > maxEdge ? encodeJpeg(result, maxEdge) : result;
}

/** Stores a compressed copy and its thumbnail on the device, and returns the photo's id. */
export async function importPhoto(source: SourceImage): Promise<string> {
  const original = await encodeJpeg(source, PHOTO_MAX_EDGE_PX).catch(() => {
    throw new AppError('unreadable_file', 'The picked file is not a decodable image.');
  });
  const thumbnail = await encodeJpeg(original, THUMBNAIL_MAX_EDGE_PX);
  const photoId = randomUUID();
  const names = getFileNames(photoId);
  await saveLocalFile(names.original, original.uri);
  await saveLocalFile(names.thumbnail, thumbnail.uri);
  return photoId;
}

/** Uploads an imported photo with its thumbnail, and returns the URL for the record. */
export async function uploadPhoto(
  photoId: string,
  ownerId: string,
  audience: MediaAudience,
  onProgress?: ProgressListener,
): Promise<string> {
  const { mediaStore } = getDependencies();
  const uploadFile = async (name: string, listener?: ProgressListener) =>
    mediaStore.upload(await openLocalFile(name), buildMediaKey(audience, ownerId, name), listener);
  const names = getFileNames(photoId);
  const [{ url }] = await Promise.all([
    uploadFile(names.original, onProgress),
    uploadFile(names.thumbnail),
  ]);
  return url;
}

export async function getLocalThumbnailUri(photoId: string): Promise<string> {
  return (await openLocalFile(getFileNames(photoId).thumbnail)).uri;
}

export async function deleteLocalPhoto(photoId: string): Promise<void> {
  await Promise.all(Object.values(getFileNames(photoId)).map(deleteLocalFile));
}
