import { isInPostAudience, toRecordOrNull } from '@cortile/domain';
import type { Like, Post, PostComment, User } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { deleteIfOverLimit } from '../common/writeLimit';
import type { Services } from '../common/services';
import { syncPhotoRecord } from '../media/recordMedia';
import { createNotification } from '../notifications/createNotification';
import { syncCommentCount, syncLikeCount } from './postCounts';

async function notifyPostAuthor(services: Services, comment: PostComment): Promise<void> {
  const post = toRecordOrNull<Post>(await services.db.doc(`posts/${comment.postId}`).get());
  if (post?.status !== 'visible') return;
  // An author who has left the hub must not learn who comments in it.
  const author = toRecordOrNull<User>(await services.db.doc(`users/${post.authorId}`).get());
  if (!author || !isInPostAudience(author, post)) return;
  await createNotification(services, post.authorId, {
    id: `comment_${post.id}_${comment.id}`,
    kind: 'commentAdded',
    actorId: comment.authorId,
    targetType: 'post',
    targetId: post.id,
    // An inbox entry outlives a Flash and a deleted comment, so it quotes neither.
    subject: post.kind === 'flash' ? '' : post.text,
  });
}

export const onPostWritten = defineWriteTrigger<Post>(
  'posts/{postId}',
  async (services, change) => {
    await deleteIfOverLimit(services, 'posts', change);
    await syncPhotoRecord(services, change);
  },
);

export const onLikeWritten = defineWriteTrigger<Like>(
  'posts/{postId}/likes/{userId}',
  async (_services, { reference }) => {
    if (reference.parent.parent) await syncLikeCount(reference.parent.parent);
  },
);

export const onCommentWritten = defineWriteTrigger<PostComment>(
  'posts/{postId}/comments/{commentId}',
  async (services, change) => {
    if (await deleteIfOverLimit(services, 'comments', change)) return;
    const { reference, before, after } = change;
    if (reference.parent.parent) await syncCommentCount(reference.parent.parent);
    if (after?.status === 'deleted') await reference.delete();
    else if (after && !before) await notifyPostAuthor(services, after);
  },
);
