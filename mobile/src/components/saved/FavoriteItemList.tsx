import type { MarketItem } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../../hooks/saved/useFavorites';
import { ITEM_CARD_HEIGHT, renderItemCard } from '../market/ItemCard';
import { PagedList } from '../ui/PagedList';

export function FavoriteItemList() {
  const { t } = useTranslation();
  const items = useFavorites<MarketItem>('item');
  return (
    <PagedList
      list={items}
      renderRow={renderItemCard}
      rowHeight={ITEM_CARD_HEIGHT}
      gridColumnCount={2}
      emptyState={{
        icon: 'heart-outline',
        title: t('saved.noItems'),
        message: t('saved.noItemsMessage'),
        action: { label: t('market.browse'), onPress: () => router.dismissTo('/market') },
      }}
    />
  );
}
