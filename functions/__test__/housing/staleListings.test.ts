import { DAY_MS } from '@cortile/domain';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { processStaleListings } from '../../src/housing/processStaleListings';
import { setUpFunctions } from '../support/functionsHarness';

const { clock, createUser, db, getData, mailer, mails, services } = setUpFunctions();

const getListing = (id) => getData(`housingListings/${id}`);

function createListing(id, overrides = {}) {
  return db.doc(`housingListings/${id}`).set(buildListingDocument('owner', overrides));
}

function updateAsOwner(id) {
  return db
    .doc(`housingListings/${id}`)
    .update({ status: 'active', updatedAt: new Date(clock.now()) });
}

async function runOnDays(...days) {
  for (const day of days) {
    clock.offsetMs = Math.round(day * DAY_MS);
    await processStaleListings(services);
  }
}

async function listNotificationKinds() {
  const { docs } = await db.collection('users/owner/notifications').orderBy('createdAt').get();
  return docs.map((document) => document.get('kind'));
}

beforeEach(async () => {
  await createUser('owner', { locale: 'it' });
  await createListing('room', { title: 'Singola <b>{{title}}</b>' });
});

test('reminds once after 30 days and closes once 7 days later', async () => {
  await runOnDays(29.9);
  expect(await listNotificationKinds()).toEqual([]);

  await runOnDays(30, 30, 36);
  expect((await getListing('room')).status).toBe('active');

  // The scheduler starts this run a few minutes earlier in the day than the first.
  await runOnDays(36.99);
  expect((await getListing('room')).status).toBe('taken');

  await runOnDays(38);
  expect(await listNotificationKinds()).toEqual(['listingStale', 'listingClosed']);
  expect(mails).toMatchObject([
    {
      to: 'owner@cortile.test',
      subject: 'Ancora disponibile? “Singola <b>{{title}}</b>”',
      text: expect.stringContaining('https://cortile.test/listings/room'),
    },
  ]);
});

test('the owner gets the full 7 days when the reminder is late', async () => {
  await runOnDays(50, 56);
  expect((await getListing('room')).status).toBe('active');
});

test('a write by the owner answers the reminder and restarts the 30 days', async () => {
  await runOnDays(30);
  await updateAsOwner('room');
  await runOnDays(37, 59);
  expect(mails).toHaveLength(1);

  await runOnDays(60);
  expect((await getListing('room')).status).toBe('active');
  expect(await listNotificationKinds()).toEqual(['listingStale', 'listingStale']);
});

test.each(['taken', 'hidden', 'deleted'])('ignores a listing that is %s', async (status) => {
  await createListing('room', { status });
  await runOnDays(30, 37);
  expect((await getListing('room')).status).toBe(status);
  expect(await listNotificationKinds()).toEqual([]);
});

test('a failed mail does not stop other listings, and the next run sends it', async () => {
  await createListing('second');
  mailer.send.mockRejectedValueOnce(new Error('SMTP timeout'));
  await expect(runOnDays(30)).rejects.toThrow('1 stale listing');
  expect(mails).toHaveLength(1);

  await runOnDays(31, 32);
  expect(mails).toHaveLength(2);
  expect(await listNotificationKinds()).toHaveLength(2);
});

test('an undeliverable reminder does not keep the listing open', async () => {
  mailer.send.mockRejectedValueOnce(new Error('Unknown mailbox'));
  await expect(runOnDays(30)).rejects.toThrow();
  await runOnDays(37);
  expect((await getListing('room')).status).toBe('taken');
});

test('an answer that arrives after the job has read the listing prevents its closing', async () => {
  await runOnDays(30);
  await createListing('older', { createdAt: Date.now() - DAY_MS });
  mailer.send.mockImplementationOnce(() => updateAsOwner('room'));
  await runOnDays(37);
  expect((await getListing('room')).status).toBe('active');
  expect(await listNotificationKinds()).not.toContain('listingClosed');
});
