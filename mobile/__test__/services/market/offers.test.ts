import { isMarketActionAllowed, MARKET_TRANSITIONS } from '@cortile/domain';
import fc from 'fast-check';
import { isAllowed } from '../../../../firestore/__test__/support/rulesHarness';
import { BUYER_IDS, setUpMarket } from '../../../../functions/__test__/market/marketHarness';
import { getOutcome } from '../../../../functions/__test__/support/functionsHarness';
import { observeBuyerOffers, observeItemOffers } from '../../../src/services/market/offerQueries';
import { makeOffer, withdrawOffer } from '../../../src/services/market/offerWrites';
import { setUpServices } from '../support/servicesHarness';

const backend = setUpServices();
const { callFunction, captureWriteEvent, functions, signInAs } = backend;
const { createItem, createOffer, fetchItem } = setUpMarket(backend);

const TERMS = { amount: 30_00, isSwap: false, note: null };

function readFirstValue(subscribe) {
  let unsubscribe;
  return new Promise((next, error) => (unsubscribe = subscribe({ next, error }))).finally(() =>
    unsubscribe(),
  );
}

test('a repeated offer is stored once, and both sides list it', async () => {
  await createItem('bike');
  await createOffer('anna', { itemId: 'bike', createdAt: 1 });
  await createOffer('bruno', { createdAt: 1 });
  signInAs('anna');
  await makeOffer(await fetchItem(), 'anna', TERMS);
  const item = await fetchItem();
  await makeOffer(item, 'anna', TERMS);
  expect(await fetchItem()).toEqual(item);
  expect(await readFirstValue(observeBuyerOffers('anna', 20))).toMatchObject([
    { itemId: 'lamp' },
    { itemId: 'bike' },
  ]);
  signInAs('seller');
  expect(await readFirstValue(observeItemOffers('lamp', 20))).toEqual(item.offers);
});

test('an offer that races an accept never stays pending', async () => {
  signInAs('bruno');
  for (const itemId of ['first', 'second', 'third', 'fourth']) {
    await createItem(itemId);
    const target = await createOffer('anna', { itemId });
    const item = await fetchItem(itemId);
    const event = await captureWriteEvent(`marketItems/${itemId}/offers/bruno`, () =>
      Promise.all([
        isAllowed(makeOffer(item, 'bruno', TERMS)),
        callFunction('acceptOffer', 'seller', target),
      ]),
    );
    await functions.onOfferWritten.run(event);
    const { statuses } = await fetchItem(itemId);
    expect({ bruno: 'declined', ...statuses }).toEqual({ anna: 'accepted', bruno: 'declined' });
  }
});

/** Attempts `action` through the rules or its callable, whether or not the state allows it. */
function attemptAction(action, item, buyerId, offer) {
  const target = { itemId: item.id, buyerId, expectedCreatedAt: offer?.createdAt ?? 0 };
  const call = {
    acceptOffer: ['acceptOffer', 'seller', target],
    declineOffer: ['declineOffer', 'seller', target],
    unreserveItem: ['releaseReservation', 'seller', target],
    withdrawReservation: ['releaseReservation', buyerId, target],
    markSold: ['markItemSold', 'seller', { itemId: item.id }],
  }[action];
  if (call) return getOutcome(callFunction(...call));
  signInAs(buyerId);
  return isAllowed(
    action === 'makeOffer' ? makeOffer(item, buyerId, TERMS) : withdrawOffer(target),
  );
}

test('random actions keep at most one accepted offer, whose buyer is reservedForId', async () => {
  const offerActions = Object.keys(MARKET_TRANSITIONS).filter(
    (action) => MARKET_TRANSITIONS[action].offer,
  );
  const listSteps = (item, actions) =>
    actions.flatMap((action) =>
      BUYER_IDS.map((buyerId) => {
        const offer = item.offers.find(({ id }) => id === buyerId) ?? null;
        const state = { item, offer, now: Date.now() };
        const isValid = isMarketActionAllowed(action, MARKET_TRANSITIONS[action].role, state);
        return { action, buyerId, offer, isValid };
      }),
    );
  // Most arbitrary steps are refused and a sale is final, so the choice favours valid, open steps.
  const choice = fc.noBias(fc.tuple(fc.nat(9999), fc.constantFrom(true, true, false), fc.nat(4)));
  const appliedActions = new Set();
  let runCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(choice, { minLength: 14, maxLength: 14 }), async (choices) => {
      const itemId = `item-${runCount++}`;
      await createItem(itemId);
      let item = await fetchItem(itemId);
      for (const [stepIndex, prefersValid, saleIndex] of choices) {
        const steps = listSteps(
          item,
          saleIndex === 0 ? [...offerActions, 'markSold'] : offerActions,
        );
        const candidates =
          prefersValid && item.status !== 'sold' ? steps.filter(({ isValid }) => isValid) : steps;
        const { action, buyerId, offer, isValid } = candidates[stepIndex % candidates.length];
        const previousItem = item;
        await attemptAction(action, item, buyerId, offer);
        item = await fetchItem(itemId);

        if (isValid) appliedActions.add(action);
        (isValid ? expect(item).not : expect(item)).toEqual(previousItem);
        const listBuyers = (status) => BUYER_IDS.filter((id) => item.statuses[id] === status);
        expect(listBuyers('accepted')).toEqual(item.reservedForId ? [item.reservedForId] : []);
        if (item.status !== 'sold')
          expect(item.reservedForId !== null).toBe(item.status === 'reserved');
        if (item.status !== 'available') expect(listBuyers('pending')).toEqual([]);
      }
    }),
    { seed: 11, numRuns: 15 },
  );
  expect(appliedActions).toEqual(new Set([...offerActions, 'markSold']));
});
