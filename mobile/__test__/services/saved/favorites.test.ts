import { buildListingDocument } from '../../../../dev/seed/builders/listing';
import {
  fetchFavoriteIds,
  fetchFavoritePage,
  saveFavorite,
} from '../../../src/services/saved/favoriteService';
import { setUpServices } from '../support/servicesHarness';

const { db, createUser, seedBulk, signInAs } = setUpServices();

const getIds = ({ rows }) => rows.map(({ id }) => id);
const seedFavorites = (targetIds) => db.doc('users/anna/favorites/listing').set({ targetIds });

beforeEach(async () => {
  await createUser('anna', { blockedByIds: ['blocker'] });
  signInAs('anna');
});

test('concurrent and repeated changes all apply', async () => {
  await Promise.all(['a', 'b', 'c', 'a'].map((id) => saveFavorite('anna', 'item', id, true)));
  await Promise.all(['b', 'b'].map((id) => saveFavorite('anna', 'item', id, false)));
  expect((await fetchFavoriteIds('anna', 'item')).sort()).toEqual(['a', 'c']);
  expect(await fetchFavoriteIds('anna', 'listing')).toEqual([]);
});

test('taken favorites are listed, hidden and blocked ones kept, and deleted ones removed', async () => {
  const listings = Object.entries({
    active: buildListingDocument('poster'),
    taken: buildListingDocument('poster', { status: 'taken' }),
    hidden: buildListingDocument('poster', { status: 'hidden' }),
    blocked: buildListingDocument('blocker'),
  });
  await Promise.all(listings.map(([id, listing]) => db.doc(`housingListings/${id}`).set(listing)));
  await seedFavorites(['deleted', ...listings.map(([id]) => id)]);
  expect(getIds(await fetchFavoritePage('anna', 'listing', null))).toEqual(['taken', 'active']);
  expect(await fetchFavoriteIds('anna', 'listing')).toEqual([
    'blocked',
    'hidden',
    'taken',
    'active',
  ]);
});

test('favorites come in pages of 20, most recently saved first', async () => {
  const ids = Array.from({ length: 25 }, (_, index) => `room-${index}`);
  await seedBulk(25, (index) => [`housingListings/${ids[index]}`, buildListingDocument('poster')]);
  await seedFavorites(ids);
  const firstPage = await fetchFavoritePage('anna', 'listing', null);
  const lastPage = await fetchFavoritePage('anna', 'listing', firstPage.nextCursor);
  expect(firstPage.rows).toHaveLength(20);
  expect([...getIds(firstPage), ...getIds(lastPage)]).toEqual(ids.reverse());
  expect(lastPage.nextCursor).toBeNull();
});
