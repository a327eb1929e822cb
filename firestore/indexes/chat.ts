import { defineIndex, type IndexDefinition } from './defineIndex';

export const chatIndexes: IndexDefinition[] = [
  defineIndex('conversations', [
    ['visibleToIds', 'contains'],
    ['lastMessageAt', 'desc'],
  ]),
  defineIndex('conversations', [
    ['unreadByIds', 'contains'],
    ['lastMessageAt', 'desc'],
  ]),
  defineIndex('conversations', [['visibleToIds', 'contains'], 'meeting.startsAt']),
  defineIndex('messages', ['type', ['createdAt', 'desc']]),
  defineIndex('messages', ['senderId', 'createdAt']),
];
