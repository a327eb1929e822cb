import type { IndexDefinition } from './defineIndex';

export const feedIndexes: IndexDefinition[] = [];
