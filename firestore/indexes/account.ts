import { defineGroupField, type IndexDefinition } from './defineIndex';

export const accountIndexes: IndexDefinition[] = [
  defineGroupField('comments', 'authorId'),
  defineGroupField('likes', 'userId'),
  defineGroupField('messages', 'senderId'),
  defineGroupField('notifications', 'actorId'),
  defineGroupField('offers', 'buyerId'),
];
