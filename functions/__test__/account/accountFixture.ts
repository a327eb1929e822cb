import { buildReportId, buildReportTarget, toNewReportFields } from '@cortile/domain';
import { buildMessageDocument, createConversation } from '../../../dev/seed/builders/conversation';
import { buildItemDocument, buildOfferDocument } from '../../../dev/seed/builders/item';
import { buildListingDocument } from '../../../dev/seed/builders/listing';
import {
  buildCommentDocument,
  buildLikeDocument,
  buildPostDocument,
} from '../../../dev/seed/builders/post';
import {
  buildMarketCriteria,
  buildSavedSearchDocument,
} from '../../../dev/seed/builders/savedSearch';
import { listAllDocuments } from '../support/databaseScan';
import { deliverEvent } from '../support/triggerEvents';

export const USER_ID = 'uid7f3a';
export const EMAIL = 'ludovica@cortile.test';
/** Her name is in both addresses, and in every text of hers that deletion must remove. */
export const NAME_PATTERN = /ludovica/i;

function buildContentDocuments(photos, hubPhotos) {
  const title = 'Posted by Ludovica';
  const text = 'Written by Ludovica';
  const buildTrade = (itemId, sellerId, buyerId, status) => ({
    [`marketItems/${itemId}`]: buildItemDocument(sellerId, {
      ...(sellerId === USER_ID && { title, photos }),
      status,
      reservedForId: status === 'available' ? null : buyerId,
    }),
    [`marketItems/${itemId}/offers/${buyerId}`]: buildOfferDocument({
      itemId,
      sellerId,
      buyerId,
      note: text,
      status: status === 'available' ? 'pending' : 'accepted',
    }),
  });
  return {
    'housingListings/own': buildListingDocument(USER_ID, { title, photos }),
    'housingListings/other': buildListingDocument('bruno'),
    ...buildTrade('own', USER_ID, 'bruno', 'available'),
    ...buildTrade('ownReserved', USER_ID, 'bruno', 'reserved'),
    ...buildTrade('available', 'bruno', USER_ID, 'available'),
    ...buildTrade('reserved', 'bruno', USER_ID, 'reserved'),
    ...buildTrade('sold', 'bruno', USER_ID, 'sold'),
    'posts/own': buildPostDocument(USER_ID, { text, photos }),
    'posts/own/comments/reply': buildCommentDocument('own', 'bruno'),
    'posts/own/likes/bruno': buildLikeDocument('own', 'bruno'),
    'posts/ownFlash': buildPostDocument(USER_ID, { kind: 'flash', text }),
    'posts/ownHub': buildPostDocument(USER_ID, { kind: 'hub', text, photos: hubPhotos }),
    'posts/other': buildPostDocument('bruno'),
    'posts/other/comments/own': buildCommentDocument('other', USER_ID, { text }),
    'posts/other/comments/reply': buildCommentDocument('other', 'bruno'),
    [`posts/other/likes/${USER_ID}`]: buildLikeDocument('other', USER_ID),
    'posts/other/likes/bruno': buildLikeDocument('other', 'bruno'),
    [`users/${USER_ID}/favorites/listing`]: { targetIds: ['other'] },
    [`users/${USER_ID}/savedSearches/0`]: buildSavedSearchDocument(buildMarketCriteria({ text })),
    'users/bruno/savedSearches/0': buildSavedSearchDocument(buildMarketCriteria(), 0),
  };
}

/** Creates Ludovica, who has used every feature, and the users that she dealt with. */
export async function seedFullAccount(backend) {
  const { db, functions, callFunction, createUser, uploadFile } = backend;

  async function createReport(reporterId, ...targetArguments) {
    const fields = toNewReportFields(reporterId, buildReportTarget(...targetArguments), {
      reason: 'spam',
      note: reporterId === USER_ID ? 'Reported by Ludovica' : 'Confidential note',
    });
    const reference = db.doc(`reports/${buildReportId(reporterId, fields.caseId)}`);
    await reference.set({ ...fields, createdAt: new Date() });
  }

  await Promise.all([
    createUser(USER_ID, {
      displayName: 'Ludovica',
      email: EMAIL,
      verified: true,
      verifiedEmail: 'ludovica@studenti.uniroma1.it',
      avatarUrl: `memory://public/${USER_ID}/avatar.jpg`,
    }),
    createUser('moderator', { role: 'moderator' }),
    ...['bruno', 'carla', 'dario', 'elena'].map((id) => createUser(id)),
  ]);
  await callFunction('requestSignInCode', null, { email: EMAIL });
  await callFunction('requestUniversityCode', USER_ID, {
    email: 'ludovica.2@studenti.uniroma1.it',
  });
  await uploadFile('bruno', 'public/bruno/room.jpg');
  await uploadFile(USER_ID, `public/${USER_ID}/avatar.jpg`);
  await uploadFile(USER_ID, `public/${USER_ID}/unused.jpg`);
  const documents = buildContentDocuments(
    [await uploadFile(USER_ID, `public/${USER_ID}/photo.jpg`)],
    [await uploadFile(USER_ID, `hubs/${USER_ID}/sapienza/notes.jpg`)],
  );
  await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));

  const conversationId = await createConversation(
    db,
    'bruno',
    { contextType: 'listing', contextId: 'own' },
    [
      ['bruno', 'Confidential question'],
      [USER_ID, 'Come on Friday'],
    ],
  );
  const mediaUrl = await uploadFile(USER_ID, `conversations/${USER_ID}/${conversationId}/a.jpg`);
  const photo = { type: 'photo', aspectRatio: 1, mediaUrl };
  await db
    .doc(`conversations/${conversationId}/messages/photo`)
    .set(buildMessageDocument(conversationId, 'photo', USER_ID, photo));
  await createConversation(db, USER_ID, { contextType: 'listing', contextId: 'other' });

  await callFunction('blockUser', USER_ID, { userId: 'carla' });
  await callFunction('blockUser', 'dario', { userId: USER_ID });
  await createReport(USER_ID, 'listing', 'other', 'bruno');
  await createReport('elena', 'post', 'ownHub', USER_ID);
  await createReport('elena', 'listing', 'own', USER_ID);
  for (const document of await listAllDocuments(db)) await deliverEvent(functions, null, document);
  await callFunction('decideCase', 'moderator', {
    caseId: 'post_ownHub',
    action: 'hide',
    reason: 'spam',
  });
  return { conversationId };
}
