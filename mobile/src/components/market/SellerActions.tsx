import type { MarketItem } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMarketActions } from '../../hooks/market/useMarketActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { SubmitButton } from '../ui/SubmitButton';

export function SellerActions({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  const { isAllowed, getButtonProps } = useMarketActions(item);
  const { isLoading: isDeleting, ...deleteProps } = getButtonProps('deleteItem');

  if (!isAllowed('markSold')) {
    return <SubmitButton variant="outlined" isLoading={isDeleting} {...deleteProps} />;
  }
  return (
    <Row gap={8}>
      <IconButton icon="trash-outline" variant="muted" color="error" {...deleteProps} />
      {isAllowed('editItem') && (
        <Button
          variant="outlined"
          label={t('common.edit')}
          onPress={() => router.push(`/items/${item.id}/edit`)}
        />
      )}
      <Button {...getButtonProps('markSold')} grow />
    </Row>
  );
}
