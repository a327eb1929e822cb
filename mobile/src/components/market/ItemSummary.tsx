import type { MarketItem } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../utils/format';
import { formatItemPrice } from '../../utils/market/itemText';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

export function ItemSummary({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Row gap={8}>
        <AppText variant="title" color="accentText" grow>
          {formatItemPrice(item.price)}
        </AppText>
        {item.status !== 'available' && (
          <Tag
            variant={item.status === 'reserved' ? 'highlight' : 'neutral'}
            label={t(`market.statuses.${item.status}`)}
          />
        )}
      </Row>
      <AppText role="heading" variant="heading">
        {item.title}
      </AppText>
      <Row gap={4}>
        <Icon name="location-outline" size={16} color="textMuted" />
        <AppText color="textMuted">
          {t(`cities.${item.city}`)} · {t(`market.categories.${item.category}`)} ·{' '}
          {formatShortDate(new Date(item.createdAt))}
        </AppText>
      </Row>
    </Column>
  );
}
