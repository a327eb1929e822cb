import type { MarketItem, Offer } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../hooks/chat/useConversations';
import { useMarketActions } from '../../hooks/market/useMarketActions';
import { useOfferForm } from '../../hooks/market/useOfferForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { SubmitButton } from '../ui/SubmitButton';
import { OfferSheet } from './OfferSheet';

/** `offer` is the current user's. */
type Props = Readonly<{ item: MarketItem; offer: Offer | null | undefined }>;

export function BuyerActions({ item, offer }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openConversation, isOpening } = useOpenConversation();
  const offerForm = useOfferForm(item);
  const canOffer = useMarketActions(item, offer).isAllowed('makeOffer');
  return (
    <Row gap={8} align="flex-start">
      <Button
        variant={canOffer ? 'outlined' : 'filled'}
        label={t('market.message')}
        disabled={!isOnline}
        isLoading={isOpening}
        onPress={() => openConversation({ contextType: 'item', contextId: item.id })}
      />
      <SubmitButton
        variant={canOffer ? 'filled' : 'outlined'}
        label={t(item.price === 0 ? 'market.askForIt' : 'market.makeOffer')}
        disabled={!canOffer}
        onPress={offerForm.openSheet}
        grow
      />
      {offerForm.isOpen && <OfferSheet item={item} offerForm={offerForm} />}
    </Row>
  );
}
