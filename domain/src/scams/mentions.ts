import { createPhraseFinder, type Concept, type PhraseFinder } from './phrases';
import type { Token } from './tokenize';

/** An occurrence of a concept that is not negated. */
export interface Mention {
  sentenceIndex: number;
  /** True inside a question that requests no action: "do I pay?", but not "can you pay?". */
  isInquiry: boolean;
}

export type MentionFinder = (concept: Concept) => Mention[];

/** Bounds a negation in text without punctuation, where a clause has no detectable end. */
const MAX_NEGATED_TOKENS = 8;

/** Maps the index of each token inside a `closedNegation` to the end of that phrase. */
function findClosedEnds(findPhrases: PhraseFinder): Map<number, number> {
  const closedEnds = new Map<number, number>();
  for (const [start, ends] of findPhrases('closedNegation')) {
    const end = Math.max(...ends);
    for (let index = start; index < end; index++) closedEnds.set(index, end);
  }
  return closedEnds;
}

/**
 * A negation covers the rest of its clause, up to a `conjunction`. A `closedNegation` covers only
 * its own phrase, and a `listNegation` continues across commas.
 */
function findNegatedIndexes(tokens: readonly Token[], findPhrases: PhraseFinder): Set<number> {
  const negatedIndexes = new Set<number>();
  let closedEnds: Map<number, number> | undefined;

  for (const start of findPhrases('negation').keys()) {
    closedEnds ??= findClosedEnds(findPhrases);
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

  const mentionsByConcept: Partial<Record<Concept, Mention[]>> = {};
  return (concept) =>
    (mentionsByConcept[concept] ??= findStarts(concept)
      .filter((start) => !negatedIndexes.has(start))
      .flatMap((start) => tokens[start] ?? [])
      .map(({ sentenceIndex, isQuestion }) => ({
        sentenceIndex,
        isInquiry: isQuestion && !requestSentences.has(sentenceIndex),
      })));
}
