/**
 * A concept is a list of phrases, English then Italian, separated by commas or line breaks and
 * spelled as `tokenizeText` outputs them ("can not", "all estero", "_iban"). A phrase is a sequence
 * of slots, of which the first is required.
 *
 *   pay|send   either word             spedi*    any word with this prefix
 *   the|a?     an optional word        <money>   any phrase of another concept
 *   !if|when   not followed by these   ...       up to four words, none a negation
 *   #          a number                #0, #00   a multiple of 10, of 100
 */
import * as lexicon from './concepts';

export type Concept = keyof typeof lexicon;

export interface Slot {
  kind: 'required' | 'optional' | 'forbidden' | 'gap';
  terms: string[];
  concepts: Concept[];
}

export type Phrase = [Slot, ...Slot[]];

const phrasesByConcept: Partial<Record<Concept, Phrase[]>> = {};

function getSlotKind(source: string): Slot['kind'] {
  if (source === '...') return 'gap';
  if (source.startsWith('!')) return 'forbidden';
  return source.endsWith('?') ? 'optional' : 'required';
}

function parseSlot(source: string): Slot {
  const slot: Slot = { kind: getSlotKind(source), terms: [], concepts: [] };
  for (const alternative of source.replace(/[!?]/, '').split('|')) {
    if (alternative.startsWith('<')) slot.concepts.push(alternative.slice(1, -1) as Concept);
    else slot.terms.push(alternative);
  }
  return slot;
}

/** Parses `concept` on first use, because the app loads this module at start-up. */
export function getPhrases(concept: Concept): Phrase[] {
  return (phrasesByConcept[concept] ??= lexicon[concept]
    .trim()
    .split(/[,\n]\s*/)
    .map((phrase) => phrase.split(' ').map(parseSlot) as Phrase));
}
