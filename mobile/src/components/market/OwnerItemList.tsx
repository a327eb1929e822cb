import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { useOwnerItems } from '../../hooks/market/useItems';
import type { OwnerListProps } from '../../types/ui';
import { PagedList } from '../ui/PagedList';
import { ITEM_CARD_HEIGHT, renderItemCard } from './ItemCard';

export function OwnerItemList({ ownerId, header }: OwnerListProps) {
  const { t } = useTranslation();
  const items = useOwnerItems(ownerId);
  const isSelf = ownerId === useUserId();
  const sellAction = { label: t('market.sell'), onPress: () => router.push('/items/new') };
  return (
    <PagedList
      list={items}
      renderRow={renderItemCard}
      rowHeight={ITEM_CARD_HEIGHT}
      gridColumnCount={2}
      header={header}
      emptyState={{
        icon: 'pricetags-outline',
        title: t('market.noItems'),
        message: t(isSelf ? 'market.noOwnItemsMessage' : 'market.noItemsMessage'),
        action: isSelf ? sellAction : undefined,
      }}
    />
  );
}
