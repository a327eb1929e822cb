import { buildReportTarget, type MarketItem } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { BuyerActions } from '../../components/market/BuyerActions';
import { ItemFacts } from '../../components/market/ItemFacts';
import { ItemOfferList } from '../../components/market/ItemOfferList';
import { ItemSummary } from '../../components/market/ItemSummary';
import { OfferCard } from '../../components/market/OfferCard';
import { SellerActions } from '../../components/market/SellerActions';
import { HiddenNotice } from '../../components/moderation/HiddenNotice';
import { ReportButton } from '../../components/moderation/ReportButton';
import { UserCard } from '../../components/profile/UserCard';
import { FavoriteButton } from '../../components/saved/FavoriteButton';
import { ScamWarning } from '../../components/scams/ScamWarning';
import { AppText } from '../../components/ui/AppText';
import { DetailLayout } from '../../components/ui/DetailLayout';
import { MenuButton } from '../../components/ui/MenuButton';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { useUserId } from '../../hooks/auth/useUserId';
import { useItem } from '../../hooks/market/useItems';
import { useOffer } from '../../hooks/market/useOffers';
import { useRouteId } from '../../hooks/useRouteId';
import { useShareActions } from '../../hooks/useShareActions';

function ItemDetail({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isSeller = item.ownerId === userId;
  const ownOffer = useOffer(item.id, isSeller ? null : userId);
  const reportTarget = buildReportTarget('item', item.id, item.ownerId);
  const shareActions = useShareActions(`/items/${item.id}`, item.title);
  return (
    <DetailLayout
      photos={item.photos}
      actions={
        <>
          <FavoriteButton targetType="item" target={item} />
          <MenuButton icon="share-outline" label={t('common.share')} actions={shareActions} />
          <ReportButton target={reportTarget} />
        </>
      }
      footer={
        isSeller ? <SellerActions item={item} /> : <BuyerActions item={item} offer={ownOffer} />
      }
    >
      {item.status === 'hidden' && (
        <HiddenNotice target={reportTarget} title={t('market.hiddenNotice')} />
      )}
      <ItemSummary item={item} />
      {!isSeller && (
        <ScamWarning text={`${item.title}\n${item.description}`} target={reportTarget} />
      )}
      {isSeller && <ItemOfferList item={item} />}
      {ownOffer && <OfferCard item={item} offer={ownOffer} />}
      <ItemFacts item={item} />
      {item.description !== '' && <AppText selectable>{item.description}</AppText>}
      <UserCard userId={item.ownerId} />
    </DetailLayout>
  );
}

export function ItemDetailScreen() {
  const { t } = useTranslation();
  const query = useItem(useRouteId());
  if (!query.data) {
    return <RecordFallback query={query} title={t('market.item')} goneTitle={t('market.gone')} />;
  }
  return <ItemDetail item={query.data} />;
}
