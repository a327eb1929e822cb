import type { MarketItem } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useItemOffers, useOffer } from '../../hooks/market/useOffers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { OfferCard } from './OfferCard';

/** The seller's view. The accepted offer is read by itself, because it can be on any page. */
export function ItemOfferList({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  const offers = useItemOffers(item.id);
  const acceptedOffer = useOffer(item.id, item.reservedForId);

  if (offers.data?.length === 0) {
    return (
      item.status === 'available' && (
        <Notice
          variant="neutral"
          icon="pricetag-outline"
          title={t('market.noOffers')}
          message={t('market.noItemOffersMessage')}
        />
      )
    );
  }
  return (
    <Column gap={8}>
      <AppText role="heading" variant="cardTitle">
        {t('market.offers')}
      </AppText>
      {acceptedOffer && <OfferCard item={item} offer={acceptedOffer} />}
      {!offers.data && <QueryFallback query={offers} skeletonHeights={[64]} />}
      {offers.data
        ?.filter(({ id }) => id !== acceptedOffer?.id)
        .map((offer) => (
          <OfferCard key={offer.id} item={item} offer={offer} />
        ))}
      {offers.hasNextPage && (
        <Button variant="text" label={t('common.loadMore')} onPress={offers.fetchNextPage} />
      )}
    </Column>
  );
}
