import type { IndexDefinition } from './defineIndex';

export const moderationIndexes: IndexDefinition[] = [];
