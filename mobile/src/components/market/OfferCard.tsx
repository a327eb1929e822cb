import { buildConversationId, type MarketItem, type Offer } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { useMarketActions } from '../../hooks/market/useMarketActions';
import { UserSummary } from '../profile/UserSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { OfferHeadline } from './OfferHeadline';

const OFFER_ACTIONS = [
  'withdrawOffer',
  'withdrawReservation',
  'unreserveItem',
  'declineOffer',
  'acceptOffer',
] as const;

function openOfferConversation({ itemId, buyerId, sellerId }: Offer) {
  const memberIds: [string, string] = [buyerId, sellerId];
  const conversationId = buildConversationId({ memberIds, contextType: 'item', contextId: itemId });
  router.push(`/chats/${conversationId}`);
}

/** One offer, with the buttons that its state gives the seller or the buyer. */
export function OfferCard({ item, offer }: Readonly<{ item: MarketItem; offer: Offer }>) {
  const { t } = useTranslation();
  const isSeller = offer.sellerId === useUserId();
  const { isAllowed, getButtonProps } = useMarketActions(item, offer);
  const actions = OFFER_ACTIONS.filter(isAllowed);
  const canMessageBuyer = isSeller && offer.status === 'accepted';
  return (
    <Card>
      <Column role="article" gap={8} padding={12}>
        {isSeller ? (
          <UserSummary userId={offer.buyerId} />
        ) : (
          <AppText variant="label" color="textMuted">
            {t(isAllowed('withdrawReservation') ? 'market.reservedForYou' : 'market.yourOffer')}
          </AppText>
        )}
        <OfferHeadline offer={offer} />
        {offer.note !== null && <AppText selectable>{offer.note}</AppText>}
        {(actions.length > 0 || canMessageBuyer) && (
          <Row gap={8}>
            {actions.map((action) => (
              <Button
                key={action}
                variant={action === 'acceptOffer' ? 'filled' : 'outlined'}
                {...getButtonProps(action)}
                grow
              />
            ))}
            {canMessageBuyer && (
              <Button
                label={t('market.message')}
                onPress={() => openOfferConversation(offer)}
                grow
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}
