import type { DocumentReference, Query } from 'firebase-admin/firestore';

/**
 * Recounts instead of incrementing, so repeated and reordered events change nothing. It takes no
 * lock: every write is followed by another comparison, so the last writer corrects a stale count.
 */
async function syncCount(postReference: DocumentReference, field: string, countedQuery: Query) {
  for (;;) {
    const [post, aggregate] = await Promise.all([postReference.get(), countedQuery.count().get()]);
    const { count } = aggregate.data();
    if (!post.exists || post.get('status') === 'deleted' || post.get(field) === count) return;
    await postReference.update({ [field]: count });
  }
}

export function syncLikeCount(postReference: DocumentReference): Promise<void> {
  return syncCount(postReference, 'likeCount', postReference.collection('likes'));
}

export function syncCommentCount(postReference: DocumentReference): Promise<void> {
  const visibleComments = postReference.collection('comments').where('status', '==', 'visible');
  return syncCount(postReference, 'commentCount', visibleComments);
}
