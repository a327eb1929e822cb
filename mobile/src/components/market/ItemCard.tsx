import type { MarketItem } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/market/ItemCard.styles';
import { formatItemPrice } from '../../utils/market/itemText';
import { MediaImage } from '../media/MediaImage';
import { FavoriteButton } from '../saved/FavoriteButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export const ITEM_CARD_HEIGHT = 232;

export function ItemCard({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [coverUrl] = item.photos;
  const isReserved = item.status === 'reserved';
  return (
    <View>
      <Card onPress={() => router.push(`/items/${item.id}`)}>
        {!!coverUrl && <MediaImage url={coverUrl} style={styles.photo} />}
        {item.status !== 'available' && (
          <View style={[styles.ribbon, isReserved && styles.reservedRibbon]}>
            <AppText variant="captionBold" color={isReserved ? 'onHighlight' : 'onPrimary'}>
              {t(`market.statuses.${item.status}`)}
            </AppText>
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="cardTitle" color="accentText">
            {formatItemPrice(item.price)}
          </AppText>
          <AppText numberOfLines={1}>{item.title}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {t(`market.conditions.${item.condition}`)}
            {item.swapAccepted && ` · ${t('market.swapBadge')}`}
          </AppText>
        </View>
      </Card>
      <FavoriteButton targetType="item" target={item} style={styles.favoriteButton} />
    </View>
  );
}

export function renderItemCard(item: MarketItem) {
  return <ItemCard item={item} />;
}
