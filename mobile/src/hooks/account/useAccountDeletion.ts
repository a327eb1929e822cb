import { callables } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../services/account/accountService';
import { showToast } from '../../utils/toast';
import { useSchemaForm } from '../useSchemaForm';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const form = useSchemaForm(callables.deleteAccount.schema, { confirmation: '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    // The form shows the error: its sheet would cover a toast.
    meta: { isSilent: true },
    onSuccess: () => showToast(t('account.deletion.done')),
  });
  const handleSubmit = () =>
    void form.handleSubmit(({ confirmation }) => !isPending && mutate(confirmation))();
  return { form, handleSubmit, isPending, error };
}
