import { defineIndex, type IndexDefinition } from './defineIndex';

export const feedIndexes: IndexDefinition[] = [
  defineIndex('posts', ['kind', 'status', ['createdAt', 'desc']]),
  defineIndex('posts', ['kind', 'status', ['expiresAt', 'desc']]),
  // One for each disjunct of an author's list.
  defineIndex('posts', ['authorId', 'kind', 'status', ['createdAt', 'desc']]),
  defineIndex('posts', ['authorId', 'kind', 'status', 'universityId', ['createdAt', 'desc']]),
  defineIndex('posts', ['authorId', 'isAnnouncement', 'kind', 'status', ['createdAt', 'desc']]),
  defineIndex('comments', ['status', ['createdAt', 'desc']]),
  defineIndex('likes', ['userId', 'postId'], 'COLLECTION_GROUP'),
];
