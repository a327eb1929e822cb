import type { ConversationContextType } from './conversation';

/** A preset is stored as its id, which each member's app translates. */
const ANSWERS_BY_QUESTION = {
  availability: ['available', 'unavailable'],
  visit: ['visitAllowed'],
  contract: ['contractRegistered', 'contractUnregistered'],
  bills: ['billsIncluded', 'billsExcluded'],
} as const;

type PresetQuestion = keyof typeof ANSWERS_BY_QUESTION;
export type PresetId = PresetQuestion | (typeof ANSWERS_BY_QUESTION)[PresetQuestion][number];

const QUESTIONS_BY_CONTEXT: Record<ConversationContextType, PresetQuestion[]> = {
  listing: ['availability', 'visit', 'contract', 'bills'],
  item: ['availability'],
  none: [],
};

/** The questions not yet asked or, for the record's owner, the answers to the open ones. */
export function listSuggestedPresets(
  contextType: ConversationContextType,
  isOwner: boolean,
  sentPresetIds: readonly PresetId[],
): PresetId[] {
  const isSent = (presetId: PresetId) => sentPresetIds.includes(presetId);
  const questions = QUESTIONS_BY_CONTEXT[contextType];
  if (!isOwner) return questions.filter((question) => !isSent(question));
  return questions
    .filter(isSent)
    .map((question) => ANSWERS_BY_QUESTION[question])
    .filter((answers) => !answers.some(isSent))
    .flat();
}
