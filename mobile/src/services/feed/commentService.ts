import type { PostComment } from '@cortile/domain';
import { limit, query, serverTimestamp, where } from 'firebase/firestore';
import {
  getCollectionReference,
  getDocumentReference,
  updateDocument,
} from '../firebase/firestore';
import { runLimitedWrite } from '../firebase/limitedWrite';
import { observeRecords } from '../firebase/queries';
import { NEWEST_FIRST } from './postQueries';

export function observeLatestComments(postId: string, maxCount: number) {
  const comments = getCollectionReference('posts', postId, 'comments');
  return observeRecords<PostComment>(
    query(comments, where('status', '==', 'visible'), NEWEST_FIRST, limit(maxCount)),
  );
}

/** Repeating it with the same `id` adds nothing. */
export function createComment({ id, ...fields }: Omit<PostComment, 'status' | 'createdAt'>) {
  const reference = getDocumentReference('posts', fields.postId, 'comments', id);
  const writer = { limitName: 'comments', userId: fields.authorId } as const;
  return runLimitedWrite(writer, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, { ...fields, status: 'visible', createdAt: serverTimestamp() });
  });
}

export function deleteComment({ id, postId }: Pick<PostComment, 'id' | 'postId'>) {
  return updateDocument(getDocumentReference('posts', postId, 'comments', id), {
    status: 'deleted',
  });
}
