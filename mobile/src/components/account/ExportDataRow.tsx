import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/account/useDataExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListRow } from '../ui/ListRow';

export function ExportDataRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useDataExport();
  const description = t(isPending ? 'account.export.preparing' : 'account.export.description');
  return (
    <ListRow
      icon="download-outline"
      label={t('account.export.title')}
      description={isOnline ? description : t('common.needsConnection')}
      trailingIcon={null}
      aria-busy={isPending}
      disabled={isPending || !isOnline}
      onPress={mutate}
    />
  );
}
