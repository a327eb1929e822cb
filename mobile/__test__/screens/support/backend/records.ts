import { buildCaseId, buildReportTarget } from '@cortile/domain';
import { createAccount } from '../../../../../dev/seed/accounts';
import {
  buildMessageDocument,
  createConversation,
} from '../../../../../dev/seed/builders/conversation';
import { buildItemDocument, buildOfferDocument } from '../../../../../dev/seed/builders/item';
import { buildListingDocument } from '../../../../../dev/seed/builders/listing';
import { buildNotification } from '../../../../../dev/seed/builders/notification';
import { buildCommentDocument, buildPostDocument } from '../../../../../dev/seed/builders/post';
import { createReport } from '../../../../../dev/seed/builders/report';
import { createNotification } from '../../../../../functions/src/notifications/createNotification';

/** Reads and writes that bypass the rules, to arrange a test and to check its outcome. */
export function createRecordHelpers(services) {
  const { db } = services;
  return {
    createUser: (id, fields) => createAccount(db, { id, ...fields }),
    createListing: (id, ownerId, fields) =>
      db.doc(`housingListings/${id}`).set(buildListingDocument(ownerId, fields)),
    createItem: (id, ownerId, fields) =>
      db.doc(`marketItems/${id}`).set(buildItemDocument(ownerId, fields)),
    createOffer: (fields) =>
      db
        .doc(`marketItems/${fields.itemId}/offers/${fields.buyerId}`)
        .set(buildOfferDocument(fields)),
    createPost: (id, authorId, fields) =>
      db.doc(`posts/${id}`).set(buildPostDocument(authorId, fields)),
    createComment: (postId, authorId, fields) =>
      db.collection(`posts/${postId}/comments`).add(buildCommentDocument(postId, authorId, fields)),
    createConversation: (creatorId, input, messages) =>
      createConversation(db, creatorId, input, messages),
    createMessage: (conversationId, clientId, senderId, content) =>
      db
        .doc(`conversations/${conversationId}/messages/${clientId}`)
        .set(buildMessageDocument(conversationId, clientId, senderId, content)),
    createNotification: (userId, fields) =>
      createNotification(services, userId, buildNotification(fields)),
    /** Files a scam report, and returns the id of its case. */
    async createReport(reporterId, ...targetFields) {
      const target = buildReportTarget(...targetFields);
      await createReport(db, reporterId, target);
      return buildCaseId(target);
    },
    updateData: (path, fields) => db.doc(path).update(fields),
    getData: async (path) => (await db.doc(path).get()).data(),
    listRecords: async (path) =>
      (await db.collection(path).get()).docs.map((doc) => ({ id: doc.id, ...doc.data() })),
  };
}
