import { i18n } from '../locales/i18n';
import { requestConfirmation } from '../stores/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('editor.discardTitle'),
    message: i18n.t('editor.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
  });
}
