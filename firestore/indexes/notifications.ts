import { defineGroupField, defineIndex, type IndexDefinition } from './defineIndex';

export const notificationIndexes: IndexDefinition[] = [
  defineIndex('notifications', ['isRead', ['createdAt', 'desc']]),
  defineIndex('notifications', ['isRead', 'kind', 'createdAt']),
  defineGroupField('notifications', 'createdAt'),
  defineGroupField('mailReminders', 'dueAt'),
];
