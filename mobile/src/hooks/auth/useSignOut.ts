import { useTranslation } from 'react-i18next';
import { signOutUser } from '../../services/auth/authService';
import { loadOutboxEntries } from '../../storage/chat/outboxStorage';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showErrorToast } from '../../utils/toast';

export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    const { userId } = useSessionStore.getState();
    const count = userId ? (await loadOutboxEntries(userId)).length : 0;
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await signOutUser().catch(showErrorToast);
  };
}
