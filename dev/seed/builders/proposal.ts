import { DAY_MS, type MeetingTerms, type ProposalContent } from '@cortile/domain';

/** By default, a viewing in two days at 17:00 local time. */
export function buildProposal(overrides: Partial<MeetingTerms> = {}): ProposalContent {
  return {
    type: 'proposal',
    kind: 'viewing',
    startsAt: new Date(Date.now() + 2 * DAY_MS).setHours(17, 0, 0, 0),
    place: 'Via dei Volsci 12, bell marked Conti',
    ...overrides,
  };
}
