import type { ReportTarget } from '@cortile/domain';
import { createAccountStore } from '../sessionStore';

export type ReportDraft = { reason: string; note: string };

type ReportState = { target: ReportTarget | null; draftsByCaseId: Record<string, ReportDraft> };

export const useReportStore = createAccountStore<ReportState>(() => ({
  target: null,
  draftsByCaseId: {},
}));

export function openReportSheet(target: ReportTarget): void {
  useReportStore.setState({ target });
}

/** A stray swipe closes a sheet, so what was typed is kept for its next opening. */
export function closeReportSheet(caseId: string, draft: ReportDraft): void {
  useReportStore.setState(({ draftsByCaseId }) => ({
    target: null,
    draftsByCaseId: { ...draftsByCaseId, [caseId]: draft },
  }));
}
