import { defineIndex, type IndexDefinition } from './defineIndex';

export const chatIndexes: IndexDefinition[] = [
  defineIndex('conversations', [
    ['visibleToIds', 'contains'],
    ['lastMessageAt', 'desc'],
  ]),
  defineIndex('messages', ['senderId', 'createdAt']),
];
