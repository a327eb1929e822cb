import { createHash } from 'node:crypto';
import {
  DEFAULT_BOARD_KINDS,
  DEFAULT_BOARD_NAMES,
  getBoardKey,
  getDefaultBoard,
} from '@cortile/domain';

/** Derived from the name's key, so two spellings of one name cannot make two boards. */
export function deriveBoardId(universityId: string, name: string): string {
  const key = getBoardKey(name);
  const defaultKind = DEFAULT_BOARD_KINDS.find((kind) =>
    Object.values(DEFAULT_BOARD_NAMES[kind]).map(getBoardKey).includes(key),
  );
  if (defaultKind) return getDefaultBoard(universityId, defaultKind).id;
  return `${universityId}_${createHash('sha256').update(key).digest('hex').slice(0, 24)}`;
}
