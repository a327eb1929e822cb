import {
  buildCaseId,
  reportFormSchema,
  type ReportContent,
  type ReportTarget,
} from '@cortile/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createReport, fetchOwnReport } from '../../services/moderation/reportService';
import { closeReportSheet, useReportStore } from '../../stores/moderation/reportStore';
import { useUserId } from '../auth/useUserId';
import { useProfile } from '../profile/useProfile';
import { useSchemaForm } from '../useSchemaForm';
import { useBlock } from './useSafetyActions';

const EMPTY_DRAFT = { reason: '', note: '' };

export function useOwnReport(caseId: string) {
  const userId = useUserId();
  return useQuery({
    queryKey: ['ownReport', caseId],
    queryFn: () => fetchOwnReport(userId, caseId),
    staleTime: 0,
  });
}

/** `outcome` is null until the user has reported `target`. */
export function useReportForm(target: ReportTarget) {
  const userId = useUserId();
  const caseId = buildCaseId(target);
  const draft = useReportStore((state) => state.draftsByCaseId[caseId]);
  const form = useSchemaForm(reportFormSchema, draft ?? EMPTY_DRAFT);
  const earlierReport = useOwnReport(caseId).data;
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (content: ReportContent) => createReport(userId, target, content),
    meta: { isSilent: true },
  });
  return {
    form,
    error,
    outcome: data ?? (earlierReport ? ('duplicate' as const) : null),
    reportStatus: earlierReport?.status ?? 'open',
    isSending: isPending,
    sendReport: form.handleSubmit((content) => mutate(content)),
    closeSheet: () => closeReportSheet(caseId, form.getValues()),
  };
}

/** Blocks without a dialog, which iOS cannot present from beneath the sheet. */
export function useBlockAfterReport(ownerId: string, onBlocked: () => void) {
  const { applyBlock, isBlocked, name } = useBlock(ownerId);
  const canBlock = useProfile(ownerId) !== null && !isBlocked;
  const { mutate, error, isPending } = useMutation({
    mutationFn: applyBlock,
    onSuccess: onBlocked,
    meta: { isSilent: true },
  });
  return { name, canBlock, error, isBlocking: isPending, blockOwner: () => mutate() };
}
