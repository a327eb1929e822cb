import type { Concept } from '../lexicon';

/** Satisfied by a mention of any one of its concepts. */
type AnyOf = readonly Concept[];

export interface Rule {
  /** Must be stated or requested: a mention in an inquiry does not count. */
  trigger: AnyOf;
  /** Must be in the same sentence as `trigger`. */
  inSentence?: AnyOf;
  /** Each entry must be somewhere in the text. */
  inText?: readonly AnyOf[];
  /** At least two of these must be somewhere in the text. */
  twoOf?: readonly Concept[];
  /** Cancels the rule from anywhere in the text. */
  unless?: AnyOf;
}
