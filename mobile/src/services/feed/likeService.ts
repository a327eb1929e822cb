import type { Like } from '@cortile/domain';
import {
  collectionGroup,
  getCountFromServer,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import {
  getCollectionReference,
  getDatabase,
  getDocumentReference,
  runWrite,
} from '../firebase/firestore';
import { fetchRecords } from '../firebase/queries';

/** One query for a page of posts. Firestore limits `postIds` to 30. */
export async function fetchLikedPostIds(userId: string, postIds: readonly string[]) {
  if (postIds.length === 0) return [];
  const likes = await fetchRecords<Like>(
    query(
      collectionGroup(getDatabase(), 'likes'),
      where('userId', '==', userId),
      where('postId', 'in', postIds),
    ),
  );
  return likes.map((like) => like.postId);
}

export async function saveLike(postId: string, userId: string, isLiked: boolean): Promise<void> {
  const reference = getDocumentReference('posts', postId, 'likes', userId);
  await runWrite((transaction) =>
    isLiked
      ? transaction.set(reference, { postId, userId, createdAt: serverTimestamp() })
      : transaction.delete(reference),
  );
}

/** Exact as soon as a like is saved, whereas the post's `likeCount` waits for a trigger. */
export async function fetchLikeCount(postId: string): Promise<number> {
  return (await getCountFromServer(getCollectionReference('posts', postId, 'likes'))).data().count;
}
