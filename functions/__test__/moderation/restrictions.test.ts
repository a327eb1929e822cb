import { buildReportTarget, DAY_MS, MAX_BLOCKED_USER_COUNT } from '@cortile/domain';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { buildCommentDocument, buildPostDocument } from '../../../dev/seed/builders/post';
import { assertEmailNotBanned } from '../../src/moderation/emailBans';
import { removeModerationTraces } from '../../src/moderation/removeModerationTraces';
import { getOutcome } from '../support/functionsHarness';
import { ITEM, setUpModeration } from './moderationHarness';

const POST = buildReportTarget('post', 'vibe', 'seller');

const backend = setUpModeration();
const { db, clock, functions, services, callFunction, getData, fetchItem } = backend;
const { reportTarget, decideCase, submitAppeal, fetchCase } = backend;

beforeEach(() => db.doc('posts/vibe').set(buildPostDocument('seller')));

async function reserveItem() {
  await backend.createItem('lamp', { status: 'reserved', reservedForId: 'anna' });
  await backend.createOffer('anna', { status: 'accepted' });
}

async function deleteUser(userId) {
  await db.doc(`users/${userId}`).set({ status: 'deleted' });
  await removeModerationTraces(services, userId);
}

describe('blocks', () => {
  test.each([
    ['anna', 'seller'],
    ['seller', 'anna'],
  ])(
    '%s blocking %s releases their reservation, and only the blocker can undo it',
    async (blockerId, userId) => {
      await reserveItem();
      await backend.deliverEvents(() => callFunction('blockUser', blockerId, { userId }));
      await callFunction('blockUser', blockerId, { userId });
      await callFunction('unblockUser', userId, { userId: blockerId });
      expect((await getData(`users/${blockerId}`)).blockedIds).toEqual([userId]);
      expect((await getData(`users/${userId}`)).blockedByIds).toEqual([blockerId]);
      expect(await fetchItem()).toMatchObject({ status: 'available', reservedForId: null });

      await callFunction('unblockUser', blockerId, { userId });
      expect((await getData(`users/${blockerId}`)).blockedIds).toEqual([]);
      expect((await getData(`users/${userId}`)).blockedByIds).toEqual([]);
    },
  );

  test('the caller, a missing or deleted user and a full list are refused', async () => {
    const blockUser = (userId) => getOutcome(callFunction('blockUser', 'anna', { userId }));
    await deleteUser('carla');
    expect(await blockUser('anna')).toBe('invalid_input');
    expect(await blockUser('nobody')).toBe('not_found');
    expect(await blockUser('carla')).toBe('not_found');
    await callFunction('unblockUser', 'anna', { userId: 'carla' });
    expect(await getData('users/carla')).toEqual({ status: 'deleted' });
    const blockedIds = Array.from({ length: MAX_BLOCKED_USER_COUNT }, (_, index) => `user${index}`);
    await db.doc('users/anna').update({ blockedIds });
    expect(await blockUser('bruno')).toBe('too_many');
  });
});

describe('suspension', () => {
  const PATHS = [
    'housingListings/room',
    'marketItems/lamp',
    'posts/vibe',
    'posts/other/comments/reply',
  ];
  const fetchStatuses = () => Promise.all(PATHS.map(async (path) => (await getData(path)).status));

  test('it hides all content and releases reservations, and lifting it restores all but the target', async () => {
    await db.doc(PATHS[0]).set(buildListingDocument('seller', { status: 'taken' }));
    await db.doc(PATHS[3]).set(buildCommentDocument('other', 'seller'));
    await reserveItem();
    await reportTarget(POST, ['anna']);
    await reportTarget(ITEM);
    const event = await backend.captureWriteEvent('users/seller', () =>
      decideCase(POST, 'suspend'),
    );
    expect(await getOutcome(decideCase(ITEM, 'suspend'))).toBe('conflict');
    await decideCase(ITEM, 'dismiss');
    expect(await fetchStatuses()).toEqual(['hidden', 'hidden', 'hidden', 'hidden']);
    expect((await getData('profiles/seller')).isSuspended).toBe(true);

    await decideCase(POST, 'unsuspend');
    await functions.onUserRestricted.run(event);
    expect(await fetchStatuses()).toEqual(['taken', 'available', 'hidden', 'visible']);
    expect(await getData('users/seller')).toEqual(event.data.before.data());
  });

  test('it is appealed once, and stays in the queue until that appeal is answered', async () => {
    await reportTarget(POST, ['anna']);
    await decideCase(POST, 'suspend');
    await submitAppeal(POST);
    await decideCase(POST, 'restore');
    expect((await fetchCase(POST)).status).toBe('open');
    expect((await getData('users/seller')).suspension.appealStatus).toBe('pending');
    await decideCase(POST, 'rejectAppeal');
    expect(await getData('users/seller')).toMatchObject({
      status: 'suspended',
      suspension: { caseId: 'post_vibe', reason: 'spam', appealStatus: 'rejected' },
    });
    expect(await getOutcome(submitAppeal(POST))).toBe('conflict');
  });
});

describe('account deletion', () => {
  test('an open case outlives it by under 30 days, and Suspend bans the address for 12 months', async () => {
    await backend.uploadFile('seller', 'public/seller/item.jpg');
    await reportTarget(ITEM, ['anna']);
    await reportTarget(POST, ['anna']);
    await decideCase(POST, 'hide');
    await deleteUser('seller');
    expect(await fetchCase(POST)).toBeUndefined();
    expect(await backend.listNotificationKinds('anna')).toEqual([]);
    await assertEmailNotBanned(services, 'seller@cortile.test');

    clock.offsetMs = 10 * DAY_MS;
    await removeModerationTraces(services, 'seller');
    await decideCase(ITEM, 'suspend');
    expect(await getData('users/seller')).toEqual({ status: 'deleted' });

    clock.offsetMs = 29 * DAY_MS;
    await functions.runDailyCleanup.run({});
    expect(await fetchCase(ITEM)).toBeUndefined();
    expect((await db.collection('reports').get()).size).toBe(0);
    expect(backend.listEvidenceKeys()).toEqual([]);
    await expect(assertEmailNotBanned(services, 'seller@cortile.test')).rejects.toMatchObject({
      code: 'not_allowed',
    });

    clock.offsetMs = 375 * DAY_MS;
    await assertEmailNotBanned(services, 'seller@cortile.test');
    await functions.runDailyCleanup.run({});
    expect((await db.collection('emailBans').get()).size).toBe(0);
  });

  test('a reporter and a moderator leave no uid in reports, cases or block lists', async () => {
    await backend.createUser('elena', { role: 'moderator' });
    await reportTarget(ITEM, ['elena']);
    await decideCase(ITEM, 'hide', 'elena');
    await callFunction('blockUser', 'elena', { userId: 'seller' });
    await callFunction('blockUser', 'seller', { userId: 'elena' });
    await deleteUser('elena');
    expect(JSON.stringify([await fetchCase(ITEM), await getData('users/seller')])).not.toContain(
      'elena',
    );
    expect((await fetchCase(ITEM)).decisions).toMatchObject([
      { action: 'hide', moderatorId: null },
    ]);
    expect((await db.collection('reports').get()).size).toBe(0);
  });
});
