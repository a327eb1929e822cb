import { appealFormSchema } from '@cortile/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchOwnCase, submitAppeal } from '../../services/moderation/caseService';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

const getOwnCaseKey = (caseId: string) => ['ownCase', caseId];

export function useOwnCase(caseId: string) {
  return useQuery({
    queryKey: getOwnCaseKey(caseId),
    queryFn: () => fetchOwnCase(caseId),
    staleTime: 0,
  });
}

export function useAppealForm(caseId: string) {
  const queryClient = useQueryClient();
  const form = useSchemaForm(appealFormSchema, { text: '' });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: submitAppeal,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getOwnCaseKey(caseId) }),
  });
  useLeaveGuard(form.formState.isDirty && !isSuccess);
  return {
    form,
    isSending: isPending,
    sendAppeal: form.handleSubmit(({ text }) => mutate({ caseId, text })),
  };
}
