import type { Offer } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useItem } from '../../hooks/market/useItems';
import { useStyles } from '../../styles/market/OwnOfferRow.styles';
import { formatItemPrice } from '../../utils/market/itemText';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { OfferHeadline } from './OfferHeadline';

export function OwnOfferRow({ offer }: Readonly<{ offer: Offer }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useItem(offer.itemId).data;
  const coverUrl = item?.photos[0];
  return (
    <Card onPress={() => router.push(`/items/${offer.itemId}`)}>
      <Row gap={12} padding={12}>
        {coverUrl ? (
          <MediaImage url={coverUrl} style={styles.photo} />
        ) : (
          <View style={[styles.photo, styles.missingPhoto]}>
            <Icon name="pricetag-outline" color="textMuted" />
          </View>
        )}
        <Column gap={2} grow>
          <OfferHeadline offer={offer} />
          <AppText variant="bodyBold" numberOfLines={1}>
            {item === null ? t('market.gone') : (item?.title ?? '…')}
          </AppText>
          {item && (
            <AppText variant="caption" color="textMuted">
              {t('market.listedPrice', { price: formatItemPrice(item.price) })}
              {item.status !== 'available' && ` · ${t(`market.statuses.${item.status}`)}`}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}
