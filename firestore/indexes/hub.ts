import type { IndexDefinition } from './defineIndex';

export const hubIndexes: IndexDefinition[] = [];
