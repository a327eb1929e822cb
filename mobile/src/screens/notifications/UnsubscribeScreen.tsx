import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useUnsubscribe } from '../../hooks/notifications/useUnsubscribe';

const ICON_BY_STEP = {
  confirm: 'mail-unread-outline',
  done: 'checkmark-circle-outline',
  invalid: 'unlink-outline',
} as const;

/** Unsubscribing takes a press, because mail scanners open every link in an e-mail. */
export function UnsubscribeScreen() {
  const { t } = useTranslation();
  const { status, unsubscribe } = useUnsubscribe();
  const validLinkStep = status === 'success' ? 'done' : 'confirm';
  const step = unsubscribe ? validLinkStep : 'invalid';
  const settingsAction = {
    label: t('notifications.openSettings'),
    onPress: () => router.replace('/settings/notifications'),
  };
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Cortile" />}
      footer={
        unsubscribe &&
        step === 'confirm' && (
          <SubmitButton
            label={t('notifications.unsubscribe.action')}
            isLoading={status === 'pending'}
            onPress={unsubscribe}
          />
        )
      }
    >
      <EmptyState
        icon={ICON_BY_STEP[step]}
        title={t(`notifications.unsubscribe.${step}Title`)}
        message={t(`notifications.unsubscribe.${step}Message`)}
        action={step === 'confirm' ? undefined : settingsAction}
      />
    </Screen>
  );
}
