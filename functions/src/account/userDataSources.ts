import { EXPORT_LINK_LIFETIME_HOURS, HOUR_MS } from '@cortile/domain';
import { FieldPath } from 'firebase-admin/firestore';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteDocuments, deleteWithSubcollections } from '../common/paging';
import type { Services } from '../common/services';
import { anonymizeConversations, anonymizeMessages } from './chatRemoval';
import { removeItems, removeOffers } from './marketRemoval';

type Fields = Record<string, unknown>;

export type UserDataSource = {
  buildQuery: (db: Firestore, userId: string) => Query;
  /** Null leaves the source out of the export. */
  exportFields: ((fields: Fields, services: Services) => Fields | Promise<Fields>) | null;
  /** Must be safe to repeat. Null leaves the source to `removeModerationTraces`. */
  removePage:
    | ((services: Services, documents: QueryDocumentSnapshot[], userId: string) => Promise<unknown>)
    | null;
};

const matchCollection = (name: string, field: string | FieldPath) => (db: Firestore, id: string) =>
  db.collection(name).where(field, '==', id);
const matchGroup = (name: string, field: string) => (db: Firestore, id: string) =>
  db.collectionGroup(name).where(field, '==', id);
const matchSubcollection = (name: string) => (db: Firestore, id: string) =>
  db.collection(`users/${id}/${name}`);

const filterFields = (isKept: (name: string) => boolean) => (fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => isKept(name)));
const omitFields = (...names: string[]) => filterFields((name) => !names.includes(name));
const pickFields = (...names: string[]) => filterFields((name) => names.includes(name));

/** By default a document is exported whole, and deleted. */
function defineSource(
  buildQuery: UserDataSource['buildQuery'],
  overrides: Partial<UserDataSource> = {},
): UserDataSource {
  return {
    buildQuery,
    exportFields: (fields) => fields,
    removePage: ({ db }, documents) => deleteDocuments(db, documents),
    ...overrides,
  };
}

/**
 * Every query that finds a user's data. The export has one section per key, and deletion runs in
 * this order, so what other users can see goes first.
 */
export const USER_DATA_SOURCES = {
  account: defineSource(matchCollection('users', FieldPath.documentId()), {
    exportFields: omitFields('blockedByIds'),
    removePage: ({ db }, _documents, id) => db.doc(`users/${id}`).set({ status: 'deleted' }),
  }),
  publicProfile: defineSource(matchCollection('profiles', FieldPath.documentId())),
  // The triggers of comments and likes correct the counts of their posts.
  comments: defineSource(matchGroup('comments', 'authorId')),
  likes: defineSource(matchGroup('likes', 'userId')),
  listings: defineSource(matchCollection('housingListings', 'ownerId')),
  items: defineSource(matchCollection('marketItems', 'ownerId'), {
    exportFields: omitFields('searchTokens'),
    removePage: removeItems,
  }),
  posts: defineSource(matchCollection('posts', 'authorId'), {
    removePage: ({ db }, documents) => deleteWithSubcollections(db, documents),
  }),
  offers: defineSource(matchGroup('offers', 'buyerId'), { removePage: removeOffers }),
  messages: defineSource(matchGroup('messages', 'senderId'), { removePage: anonymizeMessages }),
  conversations: defineSource(
    (db, id) => db.collection('conversations').where('memberIds', 'array-contains', id),
    {
      exportFields: pickFields('memberIds', 'contextType', 'contextId', 'lastMessageAt'),
      removePage: anonymizeConversations,
    },
  ),
  causedNotifications: defineSource(matchGroup('notifications', 'actorId'), { exportFields: null }),
  notifications: defineSource(matchSubcollection('notifications')),
  mailReminders: defineSource(matchSubcollection('mailReminders')),
  favorites: defineSource(matchSubcollection('favorites')),
  savedSearches: defineSource(matchSubcollection('savedSearches'), {
    exportFields: omitFields('criteriaKey', 'matchKeys', 'priceBounds'),
  }),
  reports: defineSource(matchCollection('reports', 'reporterId'), { removePage: null }),
  moderationCases: defineSource(
    // An owner does not learn of reports that hid nothing.
    (db, id) =>
      db
        .collection('moderationCases')
        .where('targetOwnerId', '==', id)
        .where('wasHidden', '==', true),
    {
      exportFields: pickFields('targetType', 'targetId', 'reason', 'hiddenBy', 'appeals'),
      removePage: null,
    },
  ),
  verificationCodes: defineSource(matchCollection('verificationCodes', 'userId'), {
    exportFields: omitFields('codeHash'),
  }),
  files: defineSource(matchCollection('uploads', 'ownerId'), {
    exportFields: async ({ key }, { objectStore }) => ({
      key,
      downloadUrl: await objectStore.signDownload(
        key as string,
        EXPORT_LINK_LIFETIME_HOURS * HOUR_MS,
      ),
    }),
  }),
};
