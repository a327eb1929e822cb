import { LISTING_SORT_FIELDS } from '@cortile/domain';
import { defineIndex, listSubsets, type IndexDefinition } from './defineIndex';

export const housingIndexes: IndexDefinition[] = [
  ...listSubsets(['type', 'area', 'billsIncluded', 'furnished']).flatMap((filterFields) =>
    Object.values(LISTING_SORT_FIELDS).map((sortFields) =>
      defineIndex('housingListings', ['status', 'city', ...filterFields, ...sortFields]),
    ),
  ),
  defineIndex('housingListings', ['ownerId', 'status', ['createdAt', 'desc']]),
  defineIndex('housingListings', ['status', 'updatedAt']),
  defineIndex('housingListings', ['status', 'city', 'type']),
];
