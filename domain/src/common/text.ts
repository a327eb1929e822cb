/** Composes accents, collapses runs of spaces and trims. Line breaks inside the text are kept. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Removes the differences that search ignores: case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True when every word of `query` is a prefix of some word of `text`, in any order. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Cuts to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

const MAX_SEARCH_TOKEN_COUNT = 250;
const MAX_SEARCH_TOKEN_LENGTH = 20;

/** The distinct prefixes of the words of `text`, which let an equality query match a prefix. */
export function buildSearchTokens(text: string): string[] {
  const prefixes = splitSearchWords(text).flatMap((word) => {
    const characters = [...truncateText(word, MAX_SEARCH_TOKEN_LENGTH)];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)].slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/** The token of the longest word of `query`, which tends to match the fewest records. */
export function selectSearchToken(query: string): string | null {
  const [word] = splitSearchWords(query).sort((first, second) => second.length - first.length);
  return word ? truncateText(word, MAX_SEARCH_TOKEN_LENGTH) : null;
}
