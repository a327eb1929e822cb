import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { devServerOrigin } from '../../dev/backend/environment';
import { drawBedroom } from '../../dev/seed/illustrations/rooms';
import { uploadIllustration } from '../../dev/seed/illustrations/uploadIllustration';
import { getButton } from './page';

const GPS_TAGS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 0/1' } };

/** A JPEG as a phone camera writes it, with GPS tags. */
export async function createPhotoFile({
  width = 800,
  height = 600,
  orientation = 1,
  variant = 0,
} = {}) {
  const buffer = await sharp(Buffer.from(drawBedroom(variant)))
    .resize(width, height)
    .withExif(GPS_TAGS)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `photo-${variant}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function chooseFiles(page, files, buttonName = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

export function uploadPublicPhoto(ownerId, variant = 0) {
  return uploadIllustration(`public/${ownerId}/${randomUUID()}.jpg`, drawBedroom(variant));
}

export function fetchPublicFile(url) {
  return fetch(url.replace('memory://', `${devServerOrigin}/media/objects/`));
}

export async function fetchImageMetadata(url) {
  return sharp(await (await fetchPublicFile(url)).arrayBuffer()).metadata();
}

export function expectLoadedImage(scope) {
  return expect
    .poll(() =>
      scope
        .locator('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}
