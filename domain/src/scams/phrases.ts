import * as lexicon from './lexicon';
import type { Token } from './tokenize';

export type Concept = keyof typeof lexicon;

/** Maps the index of each match's first token to the indexes that follow its possible last tokens. */
export type Matches = Map<number, Set<number>>;

export type PhraseFinder = (concept: Concept) => Matches;

interface Slot {
  terms: string[];
  isOptional: boolean;
  isForbidden: boolean;
}

const MAX_GAP_TOKENS = 4;
const MAX_PREFIX_LENGTH = 12;
const GAP_BLOCKER = /^(?:not|no|never|non|mai)$/;

const phrasesByConcept: Partial<Record<Concept, Slot[][]>> = {};

function parseSlot(source: string): Slot {
  return {
    terms: source.replace(/[!?]/, '').split('|'),
    isOptional: source === '...' || source.endsWith('?'),
    isForbidden: source.startsWith('!'),
  };
}

/** Parses `concept` on first use, because the app loads this module at start-up. */
export function getPhrases(concept: Concept): Slot[][] {
  return (phrasesByConcept[concept] ??= lexicon[concept]
    .trim()
    .split(/[,\n]\s*/)
    .map((phrase) => phrase.split(' ').map(parseSlot)));
}

/** Returns every lexicon term that matches `word`. */
function listTerms(word: string): string[] {
  if (/^\d/.test(word)) return word.endsWith('0') ? [word, '#', '#0'] : [word, '#'];
  const length = Math.min(word.length, MAX_PREFIX_LENGTH);
  return [word, ...Array.from({ length }, (_, index) => `${word.slice(0, index + 1)}*`)];
}

function indexTerms(tokens: readonly Token[]): Map<string, Matches> {
  const gaps: Matches = new Map();
  const matchesByTerm = new Map([['...', gaps]]);
  tokens.forEach(({ word }, index) => {
    const ends = new Set([index + 1]);
    for (const term of listTerms(word)) {
      const matches: Matches = matchesByTerm.get(term) ?? new Map<number, Set<number>>();
      matchesByTerm.set(term, matches.set(index, ends));
    }

    const gapEnds = new Set<number>();
    for (const token of tokens.slice(index, index + MAX_GAP_TOKENS)) {
      if (GAP_BLOCKER.test(token.word)) break;
      gapEnds.add(index + gapEnds.size + 1);
    }
    gaps.set(index, gapEnds);
  });
  return matchesByTerm;
}

/**
 * Each concept is searched at most once, and a phrase spans a bounded number of tokens within one
 * sentence, so the total work is linear in `tokens.length`.
 */
export function createPhraseFinder(tokens: readonly Token[]): PhraseFinder {
  const matchesByTerm = indexTerms(tokens);
  const matchesByConcept: Partial<Record<Concept, Matches>> = {};

  function findTerm(term: string): Matches | undefined {
    if (term.startsWith('<') && !matchesByTerm.has(term)) {
      matchesByTerm.set(term, findPhrases(term.slice(1, -1) as Concept));
    }
    return matchesByTerm.get(term);
  }

  /** Returns the indexes at which `slot` can end when it begins at one of `starts`. */
  function matchSlot(starts: Set<number>, slot: Slot): Set<number> {
    if (starts.size === 0) return starts;
    const ends = new Set(slot.isOptional || slot.isForbidden ? starts : null);
    for (const term of slot.terms) {
      const matches = findTerm(term);
      if (!matches) continue;
      for (const start of starts) {
        matches
          .get(start)
          ?.forEach((end) => (slot.isForbidden ? ends.delete(start) : ends.add(end)));
      }
    }
    return ends;
  }

  function searchConcept(concept: Concept): Matches {
    const matches: Matches = new Map();
    for (const phrase of getPhrases(concept)) {
      for (const term of phrase[0]?.terms ?? []) {
        findTerm(term)?.forEach((_, start) => {
          for (const end of phrase.reduce(matchSlot, new Set([start]))) {
            if (tokens[end - 1]?.sentenceIndex !== tokens[start]?.sentenceIndex) continue;
            matches.set(start, (matches.get(start) ?? new Set<number>()).add(end));
          }
        });
      }
    }
    return matches;
  }

  function findPhrases(concept: Concept): Matches {
    return (matchesByConcept[concept] ??= searchConcept(concept));
  }

  return findPhrases;
}
