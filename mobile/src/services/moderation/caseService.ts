import type { CallableRequest, ModerationCase, Report } from '@cortile/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import { getCollectionReference, getDocumentReference } from '../firebase/firestore';
import { observeRecord, observeRecords } from '../firebase/queries';

const CONSTRAINTS_BY_FILTER = {
  open: [where('status', '==', 'open'), orderBy('statusChangedAt')],
  closed: [where('status', '==', 'closed'), orderBy('statusChangedAt', 'desc')],
  suspensions: [where('hasSuspension', '==', true), orderBy('statusChangedAt', 'desc')],
};

export type CaseFilter = keyof typeof CONSTRAINTS_BY_FILTER;

export function observeCases(filter: CaseFilter, maxCount: number) {
  const cases = getCollectionReference('moderationCases');
  return observeRecords<ModerationCase>(
    query(cases, ...CONSTRAINTS_BY_FILTER[filter], limit(maxCount)),
  );
}

export function observeCase(caseId: string) {
  return observeRecord<ModerationCase>(getDocumentReference('moderationCases', caseId));
}

export function observeCaseReports({ id, targetOwnerId }: ModerationCase, maxCount: number) {
  return observeRecords<Report>(
    query(
      getCollectionReference('reports'),
      where('caseId', '==', id),
      // The rules test this field.
      where('targetOwnerId', '==', targetOwnerId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export async function fetchEvidenceUrls(caseId: string) {
  return (await callFunction('getEvidenceUrls', { caseId })).urlsByKey;
}

export function decideCase(request: CallableRequest<'decideCase'>) {
  return callFunction('decideCase', request);
}

export function fetchOwnCase(caseId: string) {
  return callFunction('getOwnCase', { caseId });
}

export function submitAppeal(request: CallableRequest<'submitAppeal'>) {
  return callFunction('submitAppeal', request);
}
