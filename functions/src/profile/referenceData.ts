import { DEFAULT_BOARD_KINDS, getDefaultBoard } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import universities from '../../data/universities.json';
import { toBoardFields } from '../hub/boardFields';

/** Writes the data that every deployment needs. Safe to repeat. */
export async function seedReferenceData(db: Firestore): Promise<void> {
  const batch = db.batch();
  for (const { id, ...university } of universities) {
    batch.set(db.doc(`universities/${id}`), university);
    for (const kind of DEFAULT_BOARD_KINDS) {
      const board = getDefaultBoard(id, kind);
      batch.set(db.doc(`boards/${board.id}`), toBoardFields(board));
    }
  }
  await batch.commit();
}
