import {
  AppError,
  buildCaseId,
  buildReportTarget,
  FLASH_LIFETIME_MS,
  isValidPostContent,
  toNewPostFields,
  toRecordOrNull,
} from '@cortile/domain';
import type { Post, PostContent } from '@cortile/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Services } from '../common/services';
import { getCaseReference } from '../moderation/cases';

/** Repeating a call whose response was lost updates the content, and keeps counts and timestamps. */
export async function publishPost(
  { clock, db }: Services,
  postId: string,
  authorId: string,
  content: PostContent,
): Promise<void> {
  if (!isValidPostContent(content, authorId)) {
    throw new AppError('invalid_input', `The content of post ${postId} is invalid.`);
  }
  const reference = db.doc(`posts/${postId}`);
  const fields = toNewPostFields(content, authorId);
  await db.runTransaction(async (transaction) => {
    const stored = toRecordOrNull<Post>(await transaction.get(reference));
    if (!stored) {
      // The counterpart of `hasNoCase` in moderation.rules.
      const caseId = buildCaseId(buildReportTarget('post', postId, authorId));
      if ((await transaction.get(getCaseReference(db, caseId))).exists) {
        throw new AppError('conflict', `Parameter postId ${postId} belonged to a reported post.`);
      }
      const now = clock.now();
      return transaction.create(reference, {
        ...fields,
        createdAt: Timestamp.fromMillis(now),
        expiresAt: content.kind === 'flash' ? Timestamp.fromMillis(now + FLASH_LIFETIME_MS) : null,
      });
    }
    const identityKeys = ['authorId', 'kind', 'boardId', 'status'] as const;
    if (identityKeys.some((key) => stored[key] !== fields[key])) {
      throw new AppError('conflict', `Parameter postId ${postId} belongs to another post.`);
    }
    return transaction.update(reference, { text: content.text, photos: content.photos });
  });
}
