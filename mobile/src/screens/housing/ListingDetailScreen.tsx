import { buildReportTarget, type Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { CostBreakdown } from '../../components/housing/CostBreakdown';
import { DepositCapNotice } from '../../components/housing/DepositCapNotice';
import { ListingFacts } from '../../components/housing/ListingFacts';
import { ListingOwnerActions } from '../../components/housing/ListingOwnerActions';
import { ListingStatusNotice } from '../../components/housing/ListingStatusNotice';
import { LowRentNotice } from '../../components/housing/LowRentNotice';
import { RentComparison } from '../../components/housing/RentComparison';
import { RentLine } from '../../components/housing/RentLine';
import { SafetyBanner } from '../../components/housing/SafetyBanner';
import { ReportButton } from '../../components/moderation/ReportButton';
import { UserCard } from '../../components/profile/UserCard';
import { FavoriteButton } from '../../components/saved/FavoriteButton';
import { ScamWarning } from '../../components/scams/ScamWarning';
import { AppText } from '../../components/ui/AppText';
import { DetailLayout } from '../../components/ui/DetailLayout';
import { Column, Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { MenuButton } from '../../components/ui/MenuButton';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useUserId } from '../../hooks/auth/useUserId';
import { useOpenConversation } from '../../hooks/chat/useConversations';
import { useListing } from '../../hooks/housing/useListings';
import { useRouteId } from '../../hooks/useRouteId';
import { useShareActions } from '../../hooks/useShareActions';
import { getAreaName } from '../../utils/housing/listingText';

function ListingDetail({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const isOwner = listing.ownerId === useUserId();
  const reportTarget = buildReportTarget('listing', listing.id, listing.ownerId);
  const shareActions = useShareActions(`/listings/${listing.id}`, listing.title);
  const { openConversation, isOpening } = useOpenConversation();

  // The safety banner is in the footer, so that no scroll position hides it.
  const footer = (
    <>
      <SafetyBanner />
      {isOwner ? (
        <ListingOwnerActions listing={listing} />
      ) : (
        <SubmitButton
          icon="chatbubble"
          label={t('housing.messagePoster')}
          isLoading={isOpening}
          onPress={() => openConversation({ contextType: 'listing', contextId: listing.id })}
        />
      )}
    </>
  );
  return (
    <DetailLayout
      photos={listing.photos}
      actions={
        <>
          <FavoriteButton targetType="listing" target={listing} />
          <MenuButton icon="share-outline" label={t('common.share')} actions={shareActions} />
          <ReportButton target={reportTarget} />
        </>
      }
      footer={footer}
    >
      <ListingStatusNotice listing={listing} isOwner={isOwner} />
      <Column gap={4}>
        <RentLine listing={listing} variant="title" />
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        <Row gap={4}>
          <Icon name="location-outline" size={16} color="textMuted" />
          <AppText color="textMuted">
            {t(`housing.types.${listing.type}`)} · {getAreaName(listing.area)},{' '}
            {t(`cities.${listing.city}`)}
          </AppText>
        </Row>
      </Column>
      {!isOwner && (
        <ScamWarning text={`${listing.title}\n${listing.description}`} target={reportTarget} />
      )}
      <LowRentNotice listing={listing} isOwner={isOwner} />
      <DepositCapNotice priceMonthly={listing.priceMonthly} deposit={listing.deposit} />
      <ListingFacts listing={listing} />
      {listing.description !== '' && <AppText selectable>{listing.description}</AppText>}
      <UserCard userId={listing.ownerId} />
      <CostBreakdown listing={listing} />
      <RentComparison listing={listing} />
    </DetailLayout>
  );
}

export function ListingDetailScreen() {
  const { t } = useTranslation();
  const query = useListing(useRouteId());
  if (!query.data)
    return (
      <RecordFallback query={query} title={t('housing.listing')} goneTitle={t('housing.gone')} />
    );
  return <ListingDetail listing={query.data} />;
}
