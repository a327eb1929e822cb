import { fetchConversationTarget } from '../chat/conversationTarget';
import { ensureConversation } from '../chat/ensureConversation';
import { defineCallable } from '../common/defineCallable';
import { runMarketAction } from './runMarketAction';

export const acceptOffer = defineCallable('acceptOffer', async (services, target, caller) => {
  await runMarketAction(services, 'acceptOffer', caller.id, target);
  const identity = { contextType: 'item', contextId: target.itemId } as const;
  const { context } = await fetchConversationTarget(services.db, identity);
  const memberIds: [string, string] = [caller.id, target.buyerId];
  const conversationId = await ensureConversation(services.db, {
    ...identity,
    context,
    memberIds,
    visibleToIds: memberIds,
  });
  return { conversationId };
});

export const declineOffer = defineCallable('declineOffer', async (services, target, caller) => {
  await runMarketAction(services, 'declineOffer', caller.id, target);
});

export const releaseReservation = defineCallable(
  'releaseReservation',
  async (services, target, caller) => {
    const action = caller.id === target.buyerId ? 'withdrawReservation' : 'unreserveItem';
    await runMarketAction(services, action, caller.id, target);
  },
);

export const markItemSold = defineCallable('markItemSold', async (services, target, caller) => {
  await runMarketAction(services, 'markSold', caller.id, target);
});
