import { EXPORT_LINK_LIFETIME_HOURS } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchAccountData } from '../../services/account/accountService';
import { shareTextFile } from '../../services/media/shareTextFile';
import { useSessionStore } from '../../stores/sessionStore';
import { useUserId } from '../auth/useUserId';

export function useDataExport() {
  const { t } = useTranslation();
  const userId = useUserId();
  return useMutation({
    async mutationFn() {
      const content = {
        about: t('account.export.about', { hours: EXPORT_LINK_LIFETIME_HOURS }),
        exportedAt: new Date().toISOString(),
        ...(await fetchAccountData()),
      };
      // A response that arrives after sign-out must not reach the device's next user.
      if (useSessionStore.getState().userId !== userId) return;
      await shareTextFile(
        'cortile-data.json',
        'application/json',
        JSON.stringify(content, null, 2),
      );
    },
  });
}
