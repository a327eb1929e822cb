import { getPhrases, type Concept, type Phrase, type Slot } from './lexicon';
import type { Token } from './tokenize';

/** Maps the index of each match's first token to the indexes that follow its possible last tokens. */
export type Matches = Map<number, number[]>;

export type PhraseFinder = (concept: Concept) => Matches;

const MAX_GAP_TOKENS = 4;
const MAX_PREFIX_LENGTH = 14;
const GAP_BLOCKERS = ['not', 'no', 'never', 'non', 'mai'];

/** Returns every lexicon term that matches `word`. */
function listTerms(word: string): string[] {
  if (/^\d/.test(word)) {
    return [word, ...['#', '#0', '#00'].filter((term) => word.endsWith(term.slice(1)))];
  }
  const length = Math.min(word.length, MAX_PREFIX_LENGTH);
  return [word, ...Array.from({ length }, (_, index) => `${word.slice(0, index + 1)}*`)];
}

function indexTerms(tokens: readonly Token[]): Map<string, Matches> {
  const matchesByTerm = new Map<string, Matches>();
  tokens.forEach(({ word }, index) => {
    for (const term of listTerms(word)) {
      const matches = matchesByTerm.get(term) ?? new Map<number, number[]>();
      matchesByTerm.set(term, matches.set(index, [index + 1]));
    }
  });
  return matchesByTerm;
}

function listGapEnds(tokens: readonly Token[], start: number): number[] {
  const ends = [start];
  for (const { word } of tokens.slice(start, start + MAX_GAP_TOKENS)) {
    if (GAP_BLOCKERS.includes(word)) break;
    ends.push(start + ends.length);
  }
  return ends;
}

/**
 * Each concept is searched at most once, and a phrase spans a bounded number of tokens within one
 * sentence, so the total work is linear in `tokens.length`.
 */
export function createPhraseFinder(tokens: readonly Token[]): PhraseFinder {
  const matchesByTerm = indexTerms(tokens);
  const matchesByConcept: Partial<Record<Concept, Matches>> = {};
  const hasTerm = (term: string) => matchesByTerm.has(term);
  const hasConcept = (concept: Concept) => findPhrases(concept).size > 0;

  function findAlternatives({ terms, concepts }: Slot): Matches[] {
    const alternatives = concepts.map(findPhrases);
    for (const term of terms) {
      const matches = matchesByTerm.get(term);
      if (matches) alternatives.push(matches);
    }
    return alternatives;
  }

  /** Returns a function from a token index to the indexes at which `slot` can end. */
  function createSlotMatcher(slot: Slot): (index: number) => number[] {
    const alternatives = findAlternatives(slot);
    return (index) => {
      if (slot.kind === 'gap') return listGapEnds(tokens, index);
      const ends = alternatives.flatMap((matches) => matches.get(index) ?? []);
      if (slot.kind === 'forbidden') return ends.length > 0 ? [] : [index];
      return slot.kind === 'optional' ? [index, ...ends] : ends;
    };
  }

  function isSatisfiable({ kind, terms, concepts }: Slot): boolean {
    return kind !== 'required' || terms.some(hasTerm) || concepts.some(hasConcept);
  }

  function addPhraseMatches(phrase: Phrase, matches: Matches): void {
    const starts = findAlternatives(phrase[0]).flatMap((alternative) => [...alternative.keys()]);
    const slotMatchers = phrase.map(createSlotMatcher);
    for (const start of starts) {
      const ends = slotMatchers
        .reduce((indexes, matchSlot) => [...new Set(indexes.flatMap(matchSlot))], [start])
        .filter((end) => tokens[end - 1]?.sentenceIndex === tokens[start]?.sentenceIndex);
      if (ends.length > 0) matches.set(start, [...new Set(ends.concat(matches.get(start) ?? []))]);
    }
  }

  function searchConcept(concept: Concept): Matches {
    const matches: Matches = new Map();
    for (const phrase of getPhrases(concept)) {
      if (phrase.every(isSatisfiable)) addPhraseMatches(phrase, matches);
    }
    return matches;
  }

  function findPhrases(concept: Concept): Matches {
    return (matchesByConcept[concept] ??= searchConcept(concept));
  }

  return findPhrases;
}
