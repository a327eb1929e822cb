import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/messages';
import { EmptyState } from './EmptyState';

type Props = Readonly<{ error: unknown; onRetry: () => unknown }>;

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(isOnline ? 'common.loadFailed' : 'common.noConnection')}
      message={isOnline ? getErrorMessage(error) : t('common.notCached')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
