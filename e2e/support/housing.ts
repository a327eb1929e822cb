import { buildListingDocument } from '../../dev/seed/builders/listing';
import { db, expect } from './fixtures';
import { chooseFiles, createPhotoFile, uploadPublicPhoto } from './media';
import { getButton, getField } from './page';

/** Stores a listing with a photo, and returns its id. */
export async function createListing(ownerId, overrides = {}) {
  const photos = overrides.photos ?? [await uploadPublicPhoto(ownerId)];
  return (
    await db
      .collection('housingListings')
      .add(buildListingDocument(ownerId, { ...overrides, photos }))
  ).id;
}

export async function fetchOnlyListing() {
  const { docs } = await db.collection('housingListings').get();
  expect(docs).toHaveLength(1);
  return { ...docs[0].data(), id: docs[0].id };
}

/** Opens the editor from Housing and fills in everything that is required. */
export async function fillListingEditor(page, { title, price = '400', files }) {
  await getButton(page, 'Post a place').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Price per month').fill(price);
  await getButton(page, /^Area:/).click();
  await page.getByRole('radio', { name: 'San Lorenzo' }).click();
  await chooseFiles(page, files ?? [await createPhotoFile()]);
}

export async function saveListing(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Mark taken')).toBeVisible();
}
