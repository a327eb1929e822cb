import { OFFER_LIFETIME_MS } from '@cortile/domain';
import { getOutcome, setUpFunctions } from '../support/functionsHarness';
import { BUYER_IDS, setUpMarket } from './marketHarness';

const backend = setUpFunctions();
const { callFunction, clock, db, getData } = backend;
const { createOffer, fetchItem } = setUpMarket(backend);

const callForOutcome = (...parameters) => getOutcome(callFunction(...parameters));

describe('acceptOffer', () => {
  test('reserves the item, declines the rest and opens a chat; a repeat changes nothing', async () => {
    const target = await createOffer('anna');
    await createOffer('bruno');
    await createOffer('carla', { status: 'withdrawn' });
    const { conversationId } = await callFunction('acceptOffer', 'seller', target);
    const item = await fetchItem();
    const conversation = await getData(`conversations/${conversationId}`);
    expect(item).toMatchObject({ status: 'reserved', reservedForId: 'anna' });
    expect(item.statuses).toEqual({ anna: 'accepted', bruno: 'declined', carla: 'withdrawn' });
    expect(conversation).toMatchObject({
      visibleToIds: ['seller', 'anna'],
      contextId: 'lamp',
      context: { title: 'Desk lamp' },
    });

    expect(await callFunction('acceptOffer', 'seller', target)).toEqual({ conversationId });
    expect(await fetchItem()).toEqual(item);
    expect(await getData(`conversations/${conversationId}`)).toEqual(conversation);
  });

  test('concurrent accepts give exactly one winner', async () => {
    const targets = await Promise.all(BUYER_IDS.map((buyerId) => createOffer(buyerId)));
    const outcomes = await Promise.all(
      targets.map((target) => callForOutcome('acceptOffer', 'seller', target)),
    );
    expect([...outcomes].sort()).toEqual(['conflict', 'conflict', 'ok']);
    const { reservedForId, statuses } = await fetchItem();
    expect(reservedForId).toBe(BUYER_IDS[outcomes.indexOf('ok')]);
    expect(statuses).toEqual({
      anna: 'declined',
      bruno: 'declined',
      carla: 'declined',
      [reservedForId]: 'accepted',
    });
  });

  test.each([
    [
      'was replaced',
      () => createOffer('anna', { amount: 1, createdAt: Date.now() + 1 }),
      'conflict',
    ],
    [
      'was withdrawn',
      () => db.doc('marketItems/lamp/offers/anna').update({ status: 'withdrawn' }),
      'conflict',
    ],
    ['is 7 days old', () => (clock.offsetMs = OFFER_LIFETIME_MS), 'expired'],
    [
      'is on a hidden item',
      () => db.doc('marketItems/lamp').update({ status: 'hidden' }),
      'conflict',
    ],
    [
      'is on a deleted item',
      () => db.doc('marketItems/lamp').update({ status: 'deleted' }),
      'not_found',
    ],
    [
      'has a suspended buyer',
      () => db.doc('users/anna').update({ status: 'suspended' }),
      'not_found',
    ],
    [
      'has a blocking buyer',
      () => db.doc('users/anna').update({ blockedIds: ['seller'] }),
      'blocked',
    ],
  ])('refuses an offer that %s', async (_name, changeState, expected) => {
    const target = await createOffer('anna');
    await changeState();
    const item = await fetchItem();
    expect(await callForOutcome('acceptOffer', 'seller', target)).toBe(expected);
    expect(await fetchItem()).toEqual(item);
  });
});

test.each([
  ['acceptOffer', 'anna'],
  ['acceptOffer', 'bruno'],
  ['declineOffer', 'bruno'],
  ['releaseReservation', 'bruno'],
])('%s refuses the caller %s', async (name, callerId) => {
  expect(await callForOutcome(name, callerId, await createOffer('anna'))).toBe('not_allowed');
});

test('declineOffer closes one offer and leaves the rest', async () => {
  await createOffer('bruno');
  await callFunction('declineOffer', 'seller', await createOffer('anna'));
  expect(await fetchItem()).toMatchObject({
    status: 'available',
    statuses: { anna: 'declined', bruno: 'pending' },
  });
});

test.each([
  ['seller', 'declined'],
  ['anna', 'withdrawn'],
])('releaseReservation by %s leaves the offer %s', async (callerId, expectedStatus) => {
  const target = await createOffer('anna');
  await callFunction('acceptOffer', 'seller', target);
  await callFunction('releaseReservation', callerId, target);
  expect(await fetchItem()).toMatchObject({
    status: 'available',
    reservedForId: null,
    statuses: { anna: expectedStatus },
  });

  await callFunction('acceptOffer', 'seller', await createOffer('bruno'));
  await callFunction('releaseReservation', callerId, target);
  expect(await fetchItem()).toMatchObject({ status: 'reserved', reservedForId: 'bruno' });
});

describe('markItemSold', () => {
  test('is for the seller, and declines pending offers', async () => {
    await createOffer('anna');
    expect(await callForOutcome('markItemSold', 'anna', { itemId: 'lamp' })).toBe('not_allowed');
    await callFunction('markItemSold', 'seller', { itemId: 'lamp' });
    expect(await fetchItem()).toMatchObject({ status: 'sold', statuses: { anna: 'declined' } });
  });

  test('makes a reservation final', async () => {
    const target = await createOffer('anna');
    await callFunction('acceptOffer', 'seller', target);
    await callFunction('markItemSold', 'seller', { itemId: 'lamp' });
    expect(await callForOutcome('releaseReservation', 'anna', target)).toBe('conflict');
    expect(await fetchItem()).toMatchObject({
      status: 'sold',
      reservedForId: 'anna',
      statuses: { anna: 'accepted' },
    });
  });

  test('does not lift the hidden status', async () => {
    await db.doc('marketItems/lamp').update({ status: 'hidden' });
    expect(await callForOutcome('markItemSold', 'seller', { itemId: 'lamp' })).toBe('conflict');
  });
});
