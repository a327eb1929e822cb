import { defineGroupField, defineIndex, type IndexDefinition } from './defineIndex';

export const notificationIndexes: IndexDefinition[] = [
  defineIndex('notifications', ['isRead', ['createdAt', 'desc']]),
  defineIndex('notifications', ['isRead', 'kind', 'createdAt']),
  defineIndex('conversations', [
    ['unreadByIds', 'contains'],
    ['lastMessageAt', 'desc'],
  ]),
  defineGroupField('notifications', 'createdAt'),
  defineGroupField('mailReminders', 'dueAt'),
];
