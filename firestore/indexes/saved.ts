import type { IndexDefinition } from './defineIndex';

export const savedIndexes: IndexDefinition[] = [];
