import { createHash } from 'node:crypto';
import {
  DEFAULT_BOARD_KINDS,
  DEFAULT_BOARD_NAMES,
  getBoardKey,
  getDefaultBoard,
  toRecordOrNull,
  type Board,
} from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { toBoardFields } from './boardFields';

/** Derived from the name's key, so two spellings of one name cannot make two boards. */
export function deriveBoardId(universityId: string, name: string): string {
  const key = getBoardKey(name);
  const defaultKind = DEFAULT_BOARD_KINDS.find((kind) =>
    Object.values(DEFAULT_BOARD_NAMES[kind]).map(getBoardKey).includes(key),
  );
  if (defaultKind) return getDefaultBoard(universityId, defaultKind).id;
  return `${universityId}_${createHash('sha256').update(key).digest('hex').slice(0, 24)}`;
}

export function ensureBoard(db: Firestore, universityId: string, name: string): Promise<Board> {
  const reference = db.doc(`boards/${deriveBoardId(universityId, name)}`);
  return db.runTransaction(async (transaction) => {
    const stored = toRecordOrNull<Board>(await transaction.get(reference));
    if (stored) return stored;
    const board = { id: reference.id, universityId, name, isAnnouncements: false };
    transaction.create(reference, toBoardFields(board));
    return board;
  });
}
