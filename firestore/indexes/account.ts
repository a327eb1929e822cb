import type { IndexDefinition } from './defineIndex';

export const accountIndexes: IndexDefinition[] = [];
