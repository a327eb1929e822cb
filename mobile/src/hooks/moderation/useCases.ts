import { DOWNLOAD_URL_LIFETIME_MS, type ModerationCase } from '@cortile/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  decideCase,
  fetchEvidenceUrls,
  observeCase,
  observeCaseReports,
  observeCases,
  type CaseFilter,
} from '../../services/moderation/caseService';
import { useLiveList, useLiveQuery } from '../useLiveQuery';

export type { CaseFilter };

export const CASE_FILTERS = ['open', 'closed', 'suspensions'] as const satisfies CaseFilter[];

// None of these applies `useVisibilityFilter`: a block must not keep a case from a moderator.
export function useCases(filter: CaseFilter) {
  return useLiveList(['cases', filter], (maxCount) => observeCases(filter, maxCount));
}

export function useCase(caseId: string) {
  return useLiveQuery(['case', caseId], observeCase(caseId));
}

export function useCaseReports(moderationCase: ModerationCase) {
  return useLiveList(['caseReports', moderationCase.id], (maxCount) =>
    observeCaseReports(moderationCase, maxCount),
  );
}

/** The signed address of each evidence file, by key. */
export function useEvidenceUrls({ id, snapshots }: ModerationCase) {
  const keys = snapshots.flatMap(({ mediaKeys }) => mediaKeys);
  return useQuery({
    queryKey: ['evidenceUrls', id, keys],
    queryFn: keys.length > 0 ? () => fetchEvidenceUrls(id) : skipToken,
    staleTime: DOWNLOAD_URL_LIFETIME_MS / 2,
    meta: { isTransient: true },
  }).data;
}

export function useDecideCase(onDecided: () => void) {
  return useMutation({ mutationFn: decideCase, onSuccess: onDecided, meta: { isSilent: true } });
}
