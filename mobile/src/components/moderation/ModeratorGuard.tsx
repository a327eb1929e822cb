import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from '../ui/EmptyState';

export function ModeratorGuard({ children }: Readonly<{ children: ReactNode }>) {
  const { t } = useTranslation();
  if (useCurrentUser().role === 'moderator') return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('errors.not_allowed')}
      message={t('moderation.queue.moderatorsOnly')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}
