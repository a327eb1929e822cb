import type { IndexDefinition } from './defineIndex';

export const notificationIndexes: IndexDefinition[] = [];
