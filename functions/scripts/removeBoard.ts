import { DEFAULT_BOARD_KINDS, getDefaultBoard } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { forEachPage } from '../src/common/paging';
import { deriveBoardId } from '../src/hub/ensureBoard';

/** Deletes a study board and moves its posts to General. Resolves to the number of posts moved. */
export async function removeBoard(db: Firestore, universityId: string, name: string) {
  const boardId = deriveBoardId(universityId, name);
  if (DEFAULT_BOARD_KINDS.some((kind) => getDefaultBoard(universityId, kind).id === boardId)) {
    throw new Error(`The default board ${boardId} cannot be removed.`);
  }
  // The board goes first, so that the rules refuse new posts. A repeated run moves any that remain.
  const board = await db.doc(`boards/${boardId}`).get();
  await board.ref.delete();

  const fields = { boardId: getDefaultBoard(universityId, 'general').id };
  let postCount = 0;
  await forEachPage(db.collection('posts').where('boardId', '==', boardId), (posts) => {
    postCount += posts.length;
    return Promise.all(posts.map(({ ref }) => ref.update(fields)));
  });
  if (!board.exists && postCount === 0) {
    throw new Error(`University ${universityId} has no board named "${name}".`);
  }
  return postCount;
}
