export const ISBN_PATTERN = /^(?:97[89]\d{10}|\d{9}[\dX])$/;

const LABEL_PATTERN = /\bisbn(?:-1[03]\b)?:?/gi;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
// An ISBN-13 is recognized from its prefix, while it is being typed; an ISBN-10 only when complete.
const TYPED_ISBN_PATTERN =
  /\b(?:97[89](?:[\s\u2010-\u2015-]?\d){1,10}|(?:\d[\s\u2010-\u2015-]?){9}[\dx])\b/gi;

export function normalizeIsbn(text: string): string {
  return text.replace(LABEL_PATTERN, '').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Rewrites each ISBN in `text` as one word, without its label and separators. */
export function compactIsbns(text: string): string {
  return text.replace(LABEL_PATTERN, ' ').replace(TYPED_ISBN_PATTERN, normalizeIsbn);
}

/** Checks the format and the check digit of a normalized ISBN-10 or ISBN-13. */
export function isValidIsbn(isbn: string): boolean {
  if (!ISBN_PATTERN.test(isbn)) return false;
  const digits = [...isbn].map((character) => (character === 'X' ? 10 : Number(character)));
  return digits.length === 13
    ? digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0) % 10 === 0
    : digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
}
