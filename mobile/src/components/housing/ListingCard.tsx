import { getUnansweredReminder, type Listing } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useStyles } from '../../styles/housing/ListingCard.styles';
import { formatAvailability, getAreaName } from '../../utils/housing/listingText';
import { MediaImage } from '../media/MediaImage';
import { FavoriteButton } from '../saved/FavoriteButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { RentLine } from './RentLine';

export const LISTING_CARD_HEIGHT = 262;

export function ListingCard({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwner = listing.ownerId === useUserId();
  const [coverUrl] = listing.photos;
  return (
    <View>
      <Card onPress={() => router.push(`/listings/${listing.id}`)}>
        {!!coverUrl && <MediaImage url={coverUrl} style={styles.photo} />}
        <Row gap={4} style={styles.tags}>
          <Tag variant="overlay" label={t(`housing.types.${listing.type}`)} />
          {listing.status !== 'active' && (
            <Tag variant="highlight" label={t(`housing.statuses.${listing.status}`)} />
          )}
          {isOwner && listing.status === 'active' && getUnansweredReminder(listing) && (
            <Tag variant="highlight" label={t('housing.stale.title')} />
          )}
        </Row>
        <View style={styles.details}>
          <RentLine listing={listing} variant="heading" />
          <AppText variant="cardTitle" numberOfLines={1}>
            {listing.title}
          </AppText>
          <Row gap={4}>
            <Icon name="location-outline" size={14} color="textMuted" />
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {getAreaName(listing.area)} · {formatAvailability(listing)}
            </AppText>
          </Row>
        </View>
      </Card>
      <FavoriteButton targetType="listing" target={listing} style={styles.favoriteButton} />
    </View>
  );
}

export function renderListingCard(listing: Listing) {
  return <ListingCard listing={listing} />;
}
