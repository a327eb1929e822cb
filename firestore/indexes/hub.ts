import { defineIndex, type IndexDefinition } from './defineIndex';

export const hubIndexes: IndexDefinition[] = [
  defineIndex('posts', ['isAnnouncement', 'kind', 'status', 'universityId', ['createdAt', 'desc']]),
  defineIndex('posts', ['boardId', 'kind', 'status', 'universityId', ['createdAt', 'desc']]),
  defineIndex('boards', ['isAnnouncements', 'universityId', 'sortKey']),
  defineIndex('boards', [
    ['searchTokens', 'contains'],
    'isAnnouncements',
    'universityId',
    'sortKey',
  ]),
];
