import { defineIndex, type IndexDefinition } from './defineIndex';

export const savedIndexes: IndexDefinition[] = [
  defineIndex(
    'savedSearches',
    [['matchKeys', 'contains'], 'priceBounds.max', 'priceBounds.min'],
    'COLLECTION_GROUP',
  ),
];
