import { getMarketRole, isMarketActionAllowed } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { ItemEditor } from '../../components/market/ItemEditor';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { useUserId } from '../../hooks/auth/useUserId';
import { useItem } from '../../hooks/market/useItems';
import { useMountTime } from '../../hooks/market/useMountTime';
import { useRouteId } from '../../hooks/useRouteId';

export function EditItemScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  const now = useMountTime();
  const query = useItem(useRouteId());
  const item = query.data;
  const canEdit =
    item &&
    isMarketActionAllowed('editItem', getMarketRole(item, userId), { item, offer: null, now });
  if (!canEdit) {
    return (
      <RecordFallback query={query} title={t('market.edit')} goneTitle={t('market.notEditable')} />
    );
  }
  return <ItemEditor item={item} />;
}
