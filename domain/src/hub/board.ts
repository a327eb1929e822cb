import * as v from 'valibot';
import {
  createTextInputSchema,
  encodeIssue,
  foldText,
  LOCALES,
  splitSearchWords,
  type Locale,
} from '../common';

export const BOARD_NAME_LENGTH = { min: 2, max: 60 } as const;

/** `boards/{universityId}_{suffix}`. The document also has `sortKey` and `searchTokens`. */
export type Board = { id: string; universityId: string; name: string; isAnnouncements: boolean };

type DefaultBoardKind = 'announcements' | 'general';

/** The boards of every university. The app shows each name in the user's language. */
export const DEFAULT_BOARD_NAMES = {
  announcements: { en: 'Announcements', it: 'Avvisi' },
  general: { en: 'General', it: 'Generale' },
} as const;

export const DEFAULT_BOARD_KINDS: readonly DefaultBoardKind[] = ['announcements', 'general'];

export function getDefaultBoard(universityId: string, kind: DefaultBoardKind): Board {
  return {
    id: `${universityId}_${kind}`,
    universityId,
    name: DEFAULT_BOARD_NAMES[kind].en,
    isAnnouncements: kind === 'announcements',
  };
}

export function getBoardName({ id, universityId, name }: Board, locale: Locale): string {
  const defaultKind = DEFAULT_BOARD_KINDS.find(
    (kind) => getDefaultBoard(universityId, kind).id === id,
  );
  return defaultKind ? DEFAULT_BOARD_NAMES[defaultKind][locale] : name;
}

export function getBoardSearchText(board: Board): string {
  return LOCALES.map((locale) => getBoardName(board, locale)).join(' ');
}

/** Equal for names that differ in case, accents, spacing or punctuation. C, C++ and C# differ. */
export function getBoardKey(name: string): string {
  return (foldText(name).match(/\p{L}+|\p{N}+|[+#]+/gu) ?? []).join(' ');
}

export const boardNameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.replace(/\s/g, ' ')),
  createTextInputSchema(BOARD_NAME_LENGTH),
  v.check((name) => splitSearchWords(name).length > 0, encodeIssue('hub.validation.boardName')),
);
