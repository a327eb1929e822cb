import { getThumbnailPath, THUMBNAIL_MAX_EDGE_PX } from '@cortile/domain';
import sharp from 'sharp';
import { putObject } from '../../fakes/remoteObjectStore';

/** Stores `svg` as a JPEG with its thumbnail, and returns the URL that a record holds. */
export async function uploadIllustration(key: string, svg: string): Promise<string> {
  const photo = await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  await putObject(getThumbnailPath(key), thumbnail);
  return putObject(key, photo);
}
