import { buildReportTarget, DAY_MS } from '@cortile/domain';
import { createConversation } from '../../../dev/seed/builders/conversation';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import { BUYER_IDS } from '../market/marketHarness';
import { getOutcome } from '../support/functionsHarness';
import { ITEM, setUpModeration } from './moderationHarness';

const backend = setUpModeration();
const { db, functions, callFunction, getData, createItem, fetchItem } = backend;
const { reportTarget, decideCase, submitAppeal, fetchCase, listNotificationKinds } = backend;

test('two reports open a case, hide nothing and stay unknown to the owner', async () => {
  await reportTarget(ITEM, ['anna', 'bruno']);
  expect(await fetchCase(ITEM)).toMatchObject({ status: 'open', reasonCounts: { scam: 2 } });
  expect((await fetchItem()).status).toBe('available');
  expect(await listNotificationKinds('seller')).toEqual([]);
  expect(await getOutcome(callFunction('getOwnCase', 'seller', { caseId: 'item_lamp' }))).toBe(
    'not_found',
  );
});

test('three concurrent reports hide the target once', async () => {
  const target = buildReportTarget('listing', 'room', 'seller');
  await db.doc('housingListings/room').set(buildListingDocument('seller'));
  const events = await Promise.all(BUYER_IDS.map((id) => backend.createReportEvent(id, target)));
  await backend.deliverEvents(() =>
    Promise.all(events.map((event) => functions.onReportCreated.run(event))),
  );
  const listing = await db.doc('housingListings/room').get();
  await backend.deliverEvents(() => functions.onReportCreated.run(events[0]));

  expect(listing.data()).toMatchObject({
    status: 'hidden',
    statusBeforeHiding: 'active',
    hiddenReasons: ['reports'],
  });
  expect((await listing.ref.get()).updateTime).toEqual(listing.updateTime);
  expect(await fetchCase(target)).toMatchObject({ reasonCounts: { scam: 3 }, snapshots: [{}] });
  expect(await listNotificationKinds('seller')).toEqual(['contentUnderReview']);
});

test.each([
  { status: 'available', reservedForId: null },
  { status: 'reserved', reservedForId: 'anna' },
  { status: 'sold', reservedForId: 'anna' },
])('Dismiss restores a $status item and tells everyone', async (fields) => {
  await createItem('lamp', fields);
  const item = await fetchItem();
  await reportTarget(ITEM);
  expect((await fetchItem()).status).toBe('hidden');
  await decideCase(ITEM, 'dismiss');

  expect(await fetchItem()).toEqual(item);
  expect((await getData('reports/carla_item_lamp')).status).toBe('dismissed');
  expect(await listNotificationKinds('carla')).toEqual(['reportDismissed']);
  expect(await listNotificationKinds('seller')).toEqual(['contentUnderReview', 'contentRestored']);
});

test('Dismiss restores a taken listing without its stale reminder', async () => {
  const target = buildReportTarget('listing', 'room', 'seller');
  await db.doc('housingListings/room').set(buildListingDocument('seller', { status: 'taken' }));
  const listing = await getData('housingListings/room');
  await db.doc('housingListings/room').update({ staleReminder: { isSent: true } });
  await reportTarget(target);
  await decideCase(target, 'dismiss');
  expect(await getData('housingListings/room')).toEqual(listing);
});

test('after Dismiss a late event changes nothing, and a new report counts from one', async () => {
  const event = await backend.createReportEvent('anna', ITEM);
  await reportTarget(ITEM, ['bruno']);
  await decideCase(ITEM, 'dismiss');
  await functions.onReportCreated.run(event);
  expect((await fetchCase(ITEM)).status).toBe('closed');
  await reportTarget(ITEM, ['carla']);
  expect(await fetchCase(ITEM)).toMatchObject({
    status: 'open',
    reasonCounts: { scam: 1 },
    hiddenBy: null,
    purgeAt: null,
  });
});

test('the event of a deleted report opens no case and copies no file', async () => {
  await backend.uploadFile('seller', 'public/seller/item.jpg');
  const event = await backend.createReportEvent('anna', ITEM);
  await db.doc('reports/anna_item_lamp').delete();
  await functions.onReportCreated.run(event);
  expect(await fetchCase(ITEM)).toBeUndefined();
  expect(backend.listEvidenceKeys()).toEqual([]);
});

test('the id of a reported and deleted Flash cannot be reused', async () => {
  const createFlash = (userId) =>
    getOutcome(callFunction('createFlash', userId, { postId: 'flash', text: 'Hi', photos: [] }));
  expect(await createFlash('seller')).toBe('ok');
  await reportTarget(buildReportTarget('post', 'flash', 'seller'));
  await db.doc('posts/flash').delete();
  expect([await createFlash('seller'), await createFlash('anna')]).toEqual([
    'conflict',
    'conflict',
  ]);
});

test('an owner appeals once, and each decision is recorded', async () => {
  await reportTarget(ITEM, ['anna']);
  await decideCase(ITEM, 'hide');
  expect(await getOutcome(submitAppeal(ITEM, undefined, 'anna'))).toBe('not_found');
  await submitAppeal(ITEM);
  await submitAppeal(ITEM);
  expect(await getOutcome(decideCase(ITEM, 'dismiss'))).toBe('conflict');
  await decideCase(ITEM, 'rejectAppeal');
  expect(await getOutcome(submitAppeal(ITEM))).toBe('conflict');
  expect(await callFunction('getOwnCase', 'seller', { caseId: 'item_lamp' })).toEqual({
    targetType: 'item',
    excerpt: 'Desk lamp',
    reason: 'spam',
    hiddenBy: 'moderator',
    appealStatus: 'rejected',
  });

  await decideCase(ITEM, 'restore');
  expect((await fetchItem()).status).toBe('available');
  expect((await fetchCase(ITEM)).decisions).toMatchObject(
    ['hide', 'rejectAppeal', 'restore'].map((action) => ({ action, moderatorId: 'moderator' })),
  );
  expect(await listNotificationKinds('seller')).toEqual([
    'contentHidden',
    'appealRejected',
    'contentRestored',
  ]);
  expect(await listNotificationKinds('anna')).toEqual(['reportActioned']);
});

test('neither a student nor the moderator who owns the target decides its case', async () => {
  await db.doc('users/seller').update({ role: 'moderator' });
  await reportTarget(ITEM);
  expect(await getOutcome(decideCase(ITEM, 'dismiss', 'anna'))).toBe('not_allowed');
  expect(await getOutcome(decideCase(ITEM, 'dismiss', 'seller'))).toBe('not_allowed');
});

test('three reports hide a name and avatar, even after an edit, and do not suspend', async () => {
  const target = buildReportTarget('user', 'seller', 'seller');
  await reportTarget(target);
  const avatarUrl = await backend.uploadFile('seller', 'public/seller/avatar.jpg');
  const profile = { displayName: 'Sara', avatarUrl, universityId: 'sapienza' };
  await callFunction('saveProfile', 'seller', { ...profile, city: 'rome', locale: 'en' });
  expect(await getData('profiles/seller')).toMatchObject({ displayName: '', avatarUrl: null });
  expect(JSON.stringify(await fetchCase(target))).not.toContain('@');
  await decideCase(target, 'dismiss');
  expect(await getData('profiles/seller')).toMatchObject(profile);
});

test('a message is reported with the five before it, and hiding moves its content into the case', async () => {
  const messages = [...'abcdefgh'].map((text, index) => [index % 2 ? 'seller' : 'anna', text]);
  const conversationId = await createConversation(
    db,
    'anna',
    { contextType: 'none', recipientId: 'seller' },
    messages,
  );
  const target = buildReportTarget('message', 'message-7', 'seller', conversationId);
  const path = `conversations/${conversationId}/messages/message-7`;
  const { text, ...envelope } = await getData(path);
  await reportTarget(target, ['anna']);
  expect((await fetchCase(target)).snapshots).toMatchObject([
    {
      text,
      contextMessages: [...'cdefg'].map((letter, index) => ({
        text: letter,
        isFromOwner: index % 2 === 1,
      })),
    },
  ]);

  await decideCase(target, 'hide');
  expect(await getData(path)).toEqual({ ...envelope, type: 'hidden' });
  expect((await getData(`conversations/${conversationId}`)).lastMessage).toMatchObject({
    type: 'hidden',
    text: '',
  });
  await decideCase(target, 'restore');
  expect(await getData(path)).toEqual({ ...envelope, text });
  expect((await getData(`conversations/${conversationId}`)).lastMessage.text).toBe(text);
});

test('evidence keeps what a preset or a meeting response said', async () => {
  const conversationId = await createConversation(
    db,
    'anna',
    { contextType: 'none', recipientId: 'seller' },
    [
      ['anna', { type: 'preset', presetId: 'visit' }],
      [
        'seller',
        {
          type: 'response',
          proposalId: 'proposal',
          kind: 'viewing',
          startsAt: 0,
          decision: 'declined',
        },
      ],
    ],
  );
  const target = buildReportTarget('message', 'message-1', 'seller', conversationId);
  await reportTarget(target, ['anna']);
  expect((await fetchCase(target)).snapshots).toMatchObject([
    { decision: 'declined', contextMessages: [{ presetId: 'visit', isFromOwner: false }] },
  ]);
});

test('evidence outlives an edit and a deletion, for moderators only, until 30 days after closing', async () => {
  const photos = [await backend.uploadFile('seller', 'public/seller/lamp.jpg')];
  await createItem('lamp', { photos });
  await reportTarget(ITEM, ['anna'], { note: 'Asked for a gift card' });
  await createItem('lamp', { photos, title: 'Edited lamp' });
  await reportTarget(ITEM, ['bruno']);
  await functions.onItemWritten.run(
    await backend.captureWriteEvent('marketItems/lamp', (item) =>
      item.update({ status: 'deleted' }),
    ),
  );

  expect((await fetchCase(ITEM)).snapshots).toMatchObject([
    { title: 'Edited lamp' },
    { title: 'Desk lamp' },
  ]);
  const keys = backend.listEvidenceKeys().sort();
  const { urlsByKey } = await callFunction('getEvidenceUrls', 'moderator', { caseId: 'item_lamp' });
  expect(Object.keys(urlsByKey).sort()).toEqual(keys);
  expect(await getOutcome(callFunction('getEvidenceUrls', 'anna', { caseId: 'item_lamp' }))).toBe(
    'not_allowed',
  );
  expect(
    await getOutcome(
      callFunction('getMediaDownloadUrls', 'anna', { urls: [`memory://${keys[0]}`] }),
    ),
  ).toBe('invalid_input');

  await decideCase(ITEM, 'hide');
  backend.clock.offsetMs = 29 * DAY_MS;
  await functions.runDailyCleanup.run({});
  expect(backend.listEvidenceKeys()).toHaveLength(4);
  backend.clock.offsetMs = 30 * DAY_MS;
  await functions.runDailyCleanup.run({});
  expect(backend.listEvidenceKeys()).toEqual([]);
  expect(await fetchCase(ITEM)).toMatchObject({ snapshots: [], decisions: [{ action: 'hide' }] });
  expect(await getData('reports/anna_item_lamp')).toMatchObject({ status: 'actioned', note: null });
});
