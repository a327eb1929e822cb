import { useTranslation } from 'react-i18next';
import { signOutUser } from '../../services/auth/authService';
import { requestConfirmation } from '../../stores/confirmationStore';
import { showErrorToast } from '../../utils/toast';

export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await signOutUser().catch(showErrorToast);
  };
}
