export const MEETING_KINDS = ['viewing', 'videoTour', 'handover'] as const;
export type MeetingKind = (typeof MEETING_KINDS)[number];

export const MEETING_PLACE_LENGTH = { min: 1, max: 200 } as const;
export const MAX_MEETING_LEAD_DAYS = 180;

/** `startsAt` is in epoch milliseconds, so each member reads it in their own time zone. */
export type MeetingTerms = { kind: MeetingKind; startsAt: number; place: string };
export type Meeting = MeetingTerms & { proposalId: string };

export type MeetingDecision = 'accepted' | 'declined' | 'cancelled';
/** The newest proposal of a conversation supersedes all earlier ones. */
export type MeetingStatus = MeetingDecision | 'pending' | 'superseded';

export type ProposalContent = { type: 'proposal' } & MeetingTerms;

/** Repeats `kind` and `startsAt`, because the proposal may be on a page that is not loaded. */
export type ResponseContent = Omit<Meeting, 'place'> & {
  type: 'response';
  decision: MeetingDecision;
};

export function toMeeting(proposalId: string, { kind, startsAt, place }: MeetingTerms): Meeting {
  return { proposalId, kind, startsAt, place };
}

export function buildResponse(meeting: Meeting, decision: MeetingDecision): ResponseContent {
  const { proposalId, kind, startsAt } = meeting;
  return { type: 'response', proposalId, kind, startsAt, decision };
}

/** Messages are create-only, so derived ids allow a proposal one answer and one cancellation. */
export function getResponseIds(proposalId: string) {
  return { answerId: `${proposalId}-answer`, cancellationId: `${proposalId}-cancellation` };
}

export function buildResponseId({ proposalId, decision }: ResponseContent): string {
  const { answerId, cancellationId } = getResponseIds(proposalId);
  return decision === 'cancelled' ? cancellationId : answerId;
}

/** The status that a proposal has from its responses alone. `contentsById` must hold them all. */
export function getResponseStatus(
  proposalId: string,
  contentsById: ReadonlyMap<string, { type: string; decision?: MeetingDecision }>,
): MeetingStatus {
  const { answerId, cancellationId } = getResponseIds(proposalId);
  if (contentsById.has(cancellationId)) return 'cancelled';
  return contentsById.get(answerId)?.decision ?? 'pending';
}
