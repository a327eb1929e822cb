import type { IndexDefinition } from './defineIndex';

export const marketIndexes: IndexDefinition[] = [];
