import { ITEM_SORT_FIELDS } from '@cortile/domain';
import { defineIndex, listSubsets, type IndexDefinition, type IndexField } from './defineIndex';

const OFFER_INDEX_FIELDS: IndexField[][] = [
  ['buyerId', ['createdAt', 'desc']],
  ['buyerId', 'status'],
  ['sellerId', 'status'],
  ['buyerId', 'sellerId', 'status'],
  ['status', 'createdAt'],
];

export const marketIndexes: IndexDefinition[] = [
  ...listSubsets([['searchTokens', 'contains'], 'category']).flatMap((filterFields) =>
    Object.values(ITEM_SORT_FIELDS).map((sortFields) =>
      defineIndex('marketItems', [...filterFields, 'status', 'city', ...sortFields]),
    ),
  ),
  defineIndex('marketItems', ['ownerId', 'status', ['createdAt', 'desc']]),
  ...OFFER_INDEX_FIELDS.map((fields) => defineIndex('offers', fields, 'COLLECTION_GROUP')),
];
