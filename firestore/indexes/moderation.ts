import { defineIndex, type IndexDefinition } from './defineIndex';

export const moderationIndexes: IndexDefinition[] = [
  defineIndex('moderationCases', ['status', 'statusChangedAt']),
  defineIndex('moderationCases', ['status', ['statusChangedAt', 'desc']]),
  defineIndex('moderationCases', ['hasSuspension', ['statusChangedAt', 'desc']]),
  defineIndex('reports', ['caseId', 'status']),
  defineIndex('reports', ['caseId', 'targetOwnerId', ['createdAt', 'desc']]),
];
