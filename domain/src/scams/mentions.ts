import { createPhraseFinder, type Concept, type PhraseFinder } from './phrases';
import type { Token } from './tokenize';

/** An occurrence of a concept that is neither negated nor overridden. */
export interface Mention {
  sentenceIndex: number;
  /** True inside a question that requests no action: "do I pay?", but not "can you pay?". */
  isInquiry: boolean;
}

export type MentionFinder = (concept: Concept) => Mention[];

/** Bounds a negation in text without punctuation, where a clause has no detectable end. */
const MAX_NEGATED_TOKENS = 8;

/**
 * A concept is not mentioned inside a phrase of its overriding concepts, where its words have
 * another sense: "pay" is no request in "I can pay", and "scam" no warning in "not a scam".
 */
const OVERRIDING_CONCEPTS: Partial<Record<Concept, readonly Concept[]>> = {
  afterViewing: ['deferredBalance', 'identityProof', 'remoteDeal'],
  beforeViewing: ['afterViewing', 'seekerVoice', 'viewingOffer'],
  code: ['publicCode'],
  inPerson: ['deferredBalance', 'noViewing', 'secrecy'],
  institution: ['identityProof', 'ownerStory', 'prize'],
  noViewing: ['seekerVoice'],
  paymentRequest: ['payerVoice'],
  prepayment: ['afterViewing'],
  routinePayment: ['viewingFee'],
  scamWarning: ['fraudPretext', 'ignoredWarning', 'staffClaim'],
  sendRequest: ['ownTransmission'],
  smallTalk: ['competition'],
  viewingOffer: ['noViewing', 'viewingFee'],
};

/** Maps the index of each token inside a phrase of `concepts` to the end of that phrase. */
function findPhraseEnds(
  concepts: readonly Concept[],
  findPhrases: PhraseFinder,
): Map<number, number> {
  const phraseEnds = new Map<number, number>();
  for (const [start, ends] of concepts.flatMap((concept) => [...findPhrases(concept)])) {
    const end = Math.max(...ends);
    for (let index = start; index < end; index++) phraseEnds.set(index, end);
  }
  return phraseEnds;
}

/**
 * A negation covers the rest of its clause, up to a `conjunction`. A `closedNegation` covers only
 * its own phrase, and a `listNegation` continues across commas.
 */
function findNegatedIndexes(tokens: readonly Token[], findPhrases: PhraseFinder): Set<number> {
  const negatedIndexes = new Set<number>();
  let closedEnds: Map<number, number> | undefined;

  for (const start of findPhrases('negation').keys()) {
    closedEnds ??= findPhraseEnds(['closedNegation'], findPhrases);
    const scope = findPhrases('listNegation').has(start) ? 'sentenceIndex' : 'clauseIndex';
    const end = closedEnds.get(start) ?? start + 1 + MAX_NEGATED_TOKENS;
    for (let index = start + 1; index < end; index++) {
      if (tokens[index]?.[scope] !== tokens[start]?.[scope]) break;
      if (findPhrases('conjunction').has(index)) break;
      negatedIndexes.add(index);
    }
  }
  return negatedIndexes;
}

export function createMentionFinder(tokens: readonly Token[]): MentionFinder {
  const findPhrases = createPhraseFinder(tokens);
  const negatedIndexes = findNegatedIndexes(tokens, findPhrases);
  const findStarts = (concept: Concept) => [...findPhrases(concept).keys()];
  const requestSentences = new Set(
    findStarts('politeRequest').map((start) => tokens[start]?.sentenceIndex),
  );

  function searchMentions(concept: Concept): Mention[] {
    const starts = findStarts(concept).filter((start) => !negatedIndexes.has(start));
    if (starts.length === 0) return [];

    const overridingEnds = findPhraseEnds(OVERRIDING_CONCEPTS[concept] ?? [], findPhrases);
    return starts
      .filter((start) => !overridingEnds.has(start))
      .flatMap((start) => tokens[start] ?? [])
      .map(({ sentenceIndex, isQuestion }) => ({
        sentenceIndex,
        isInquiry: isQuestion && !requestSentences.has(sentenceIndex),
      }));
  }

  const mentionsByConcept: Partial<Record<Concept, Mention[]>> = {};
  return (concept) => (mentionsByConcept[concept] ??= searchMentions(concept));
}
