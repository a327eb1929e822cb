import { buildMediaKey, getPostMediaAudience, HOUR_MS, MINUTE_MS } from '@cortile/domain';
import type { PostContent } from '@cortile/domain';
import { ensureBoard } from '@cortile/functions/src/hub/ensureBoard';
import type { Firestore } from 'firebase-admin/firestore';
import { buildCommentDocument, buildLikeDocument, buildPostDocument } from './builders/post';
import { FLASHES, HUB_POSTS, VIBES, type SamplePost } from './feedPosts';
import { uploadIllustration } from './illustrations/uploadIllustration';

type Destination = Pick<PostContent, 'kind' | 'board'>;

async function fetchLikerIds(db: Firestore, { board }: Destination, maxCount: number) {
  const users = db.collection('users');
  const audience = board
    ? users.where('verified', '==', true).where('universityId', '==', board.universityId)
    : users;
  return (await audience.limit(maxCount).get()).docs.map(({ id }) => id);
}

async function seedPost(db: Firestore, destination: Destination, sample: SamplePost) {
  const { authorId, text, illustrations = [], comments = [] } = sample;
  const reference = db.collection('posts').doc();
  const createdAt = Date.now() - sample.ageHours * HOUR_MS;
  const audience = getPostMediaAudience(destination.board);
  const photos = await Promise.all(
    illustrations.map((drawIllustration, index) =>
      uploadIllustration(
        buildMediaKey(audience, authorId, `${reference.id}-${index}.jpg`),
        drawIllustration(),
      ),
    ),
  );
  const likerIds = await fetchLikerIds(db, destination, 1 + (text.length % 7));
  const counts = { likeCount: likerIds.length, commentCount: comments.length };

  const batch = db.batch();
  batch.set(
    reference,
    buildPostDocument(authorId, { ...destination, ...counts, text, photos, createdAt }),
  );
  for (const userId of likerIds) {
    batch.set(reference.collection('likes').doc(userId), buildLikeDocument(reference.id, userId));
  }
  comments.forEach(([commenterId, commentText], index) => {
    const fields = { text: commentText, createdAt: createdAt + (index + 1) * 9 * MINUTE_MS };
    batch.set(
      reference.collection('comments').doc(),
      buildCommentDocument(reference.id, commenterId, fields),
    );
  });
  await batch.commit();
}

export async function seedFeed(db: Firestore): Promise<void> {
  const seedPosts = (destination: Destination, samples: SamplePost[]) =>
    Promise.all(samples.map((sample) => seedPost(db, destination, sample)));

  await seedPosts({ kind: 'vibe', board: null }, VIBES);
  await seedPosts({ kind: 'flash', board: null }, FLASHES);
  for (const [universityId, samplesByBoardName] of Object.entries(HUB_POSTS)) {
    for (const [name, samples] of Object.entries(samplesByBoardName)) {
      await seedPosts({ kind: 'hub', board: await ensureBoard(db, universityId, name) }, samples);
    }
  }
}
