import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** The whole screen that an unverified user gets in place of any hub screen. */
export function LockedHub({ header }: Readonly<{ header?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={header ?? <ScreenHeader title={t('hub.title')} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('hub.lockedTitle')}
        message={t('hub.lockedMessage')}
        action={{ label: t('hub.verify'), onPress: () => router.push('/settings/verify-email') }}
      />
    </Screen>
  );
}
