import { getMarketRole, isMarketActionAllowed } from '@cortile/domain';
import type { MarketAction, MarketItem, Offer } from '@cortile/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteItem, markItemSold } from '../../services/market/itemWrites';
import {
  acceptOffer,
  declineOffer,
  releaseReservation,
  withdrawOffer,
} from '../../services/market/offerWrites';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatOfferTerms } from '../../utils/market/itemText';
import { showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { refreshLists } from '../listCache';
import { useCloseScreen } from '../useCloseScreen';
import { useIsOnline } from '../useIsOnline';
import { ITEMS_KEY } from './useItems';
import { useMountTime } from './useMountTime';

/** The actions that need a confirmation instead of a form. */
type ConfirmedAction = Exclude<MarketAction, 'makeOffer' | 'editItem'>;

const OFFER_WRITES = {
  acceptOffer: async (offer: Offer) => router.push(`/chats/${await acceptOffer(offer)}`),
  declineOffer,
  unreserveItem: releaseReservation,
  withdrawOffer,
  withdrawReservation: releaseReservation,
};

/** What the transition table lets the current user do with `item` and `offer`. */
export function useMarketActions(item: MarketItem, offer: Offer | null = null) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const role = getMarketRole(item, useUserId());
  const closeScreen = useCloseScreen();
  const now = useMountTime();
  // The write is the variable, so it acts on the offer that was confirmed, not on its replacement.
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ write }: { action: ConfirmedAction; write: () => Promise<void> }) => write(),
    onSuccess: (_result, { action }) => showToast(t(`market.actions.${action}.done`)),
  });

  async function writeAction(action: ConfirmedAction) {
    if (action === 'markSold' || action === 'deleteItem') {
      await (action === 'markSold'
        ? markItemSold(item.id)
        : deleteItem(item.id).then(() => closeScreen()));
      void refreshLists(queryClient, ITEMS_KEY);
    } else if (offer) {
      await OFFER_WRITES[action](offer);
    }
  }

  async function confirmAction(action: ConfirmedAction) {
    const values = { title: item.title, terms: offer ? formatOfferTerms(offer) : '' };
    const isConfirmed = await requestConfirmation({
      title: t(`market.actions.${action}.title`),
      message: t(`market.actions.${action}.message`, values),
      confirmLabel: t(`market.actions.${action}.label`),
    });
    if (isConfirmed) mutate({ action, write: () => writeAction(action) });
  }

  return {
    isAllowed: (action: MarketAction) => isMarketActionAllowed(action, role, { item, offer, now }),
    getButtonProps: (action: ConfirmedAction) => ({
      label: t(`market.actions.${action}.label`),
      disabled: !isOnline || isPending,
      isLoading: isPending && variables.action === action,
      onPress: () => confirmAction(action),
    }),
  };
}
