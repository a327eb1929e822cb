import { replaceIdentifiers } from './identifiers';
import { expandAbbreviation, normalizeSpelling } from './spelling';

export interface Token {
  word: string;
  sentenceIndex: number;
  clauseIndex: number;
  isQuestion: boolean;
}

const SENTENCE = /[^.!?\n]+[.!?\n]*/g;
const CLAUSE_BOUNDARY = /[,;:()–—]| - /;
// In a chat, a question often lacks its question mark.
const QUESTION_OPENING =
  /^ ?(?:(?:do|can|should) (?:i|we)|do you|does|is (?:it|there|the)|how|where|quanto|dove|sai|si puo)\b/;
const QUESTION_TAG = /\b(?:ok|okay|deal|agreed|alright|va bene|d accordo|ci stai|che ne dici) ?\?/;

/** Splits `text` into lower-case ASCII words, each with its sentence and clause. */
export function tokenizeText(text: string): Token[] {
  const sentences = replaceIdentifiers(normalizeSpelling(text)).match(SENTENCE) ?? [];
  let clauseIndex = 0;

  return sentences.flatMap((sentence, sentenceIndex) => {
    const isQuestion =
      (sentence.includes('?') || QUESTION_OPENING.test(sentence)) && !QUESTION_TAG.test(sentence);
    return sentence.split(CLAUSE_BOUNDARY).flatMap((clause) => {
      clauseIndex += 1;
      return (clause.match(/[a-z_]+|\d+/g) ?? [])
        .flatMap(expandAbbreviation)
        .map((word) => ({ word, sentenceIndex, clauseIndex, isQuestion }));
    });
  });
}
