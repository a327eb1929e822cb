import { randomUUID } from 'node:crypto';
import { buildCaseId, buildReportTarget } from '@cortile/domain';
import { buildPostDocument } from '../../dev/seed/builders/post';
import { createReport } from '../../dev/seed/builders/report';
import { createThread } from '../support/chat';
import { createStudent, db } from '../support/fixtures';

async function fetchPost(authorId, kind) {
  const posts = db.collection('posts').where('authorId', '==', authorId).where('kind', '==', kind);
  return (await posts.get()).docs[0];
}

async function createReportedPost(authorId, reporterIds) {
  const document = buildPostDocument(authorId, {
    text: 'Essays written overnight.',
    photos: [],
    createdAt: 0,
  });
  const target = buildReportTarget(
    'post',
    (await db.collection('posts').add(document)).id,
    authorId,
  );
  for (const reporterId of reporterIds)
    await createReport(db, reporterId, target, { reason: 'spam' });
  return buildCaseId(target);
}

async function createReportedPreset(sender, reporter) {
  const conversationId = await createThread(reporter, sender, [
    [reporter.id, { type: 'preset', presetId: 'contract' }],
    [sender.id, { type: 'preset', presetId: 'contractUnregistered' }],
  ]);
  const target = buildReportTarget('message', 'message-1', sender.id, conversationId);
  await createReport(db, reporter.id, target, { reason: 'scam' });
  return buildCaseId(target);
}

/** Adds one variant's own accounts to the seeded campus, and looks up the generated ids. */
export async function seedVariant() {
  const newStudent = await createStudent('Maria Vittoria Santangelo', {
    blockedIds: ['tesi-express'],
  });
  const suspended = await createStudent('Bruno', {
    status: 'suspended',
    suspension: { caseId: 'user_bruno', reason: 'scam', appealStatus: null },
  });
  const recipient = await createStudent('Anna');
  const hubPost = await fetchPost('luca', 'hub');
  return {
    emails: {
      visitor: `visitor-${randomUUID().slice(0, 8)}@cortile.test`,
      newStudent: newStudent.email,
      suspended: suspended.email,
    },
    ids: {
      $vibeId: (await fetchPost('sofia', 'vibe')).id,
      $flashId: (await fetchPost('yasmin', 'flash')).id,
      $boardId: hubPost.get('boardId'),
      $hubPostId: hubPost.id,
      $caseId: await createReportedPost(newStudent.id, ['luca', 'sofia', 'yasmin']),
      $presetCaseId: await createReportedPreset(recipient, await createStudent('Carla')),
      $reportId: await createReportedPost(recipient.id, [newStudent.id]),
      $conversationId: await createThread(newStudent, recipient),
    },
  };
}
