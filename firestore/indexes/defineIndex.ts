type FieldMode = 'asc' | 'desc' | 'contains';
type QueryScope = 'COLLECTION' | 'COLLECTION_GROUP';

/** A bare field name is ascending, which also serves equality filters. */
export type IndexField = string | readonly [fieldPath: string, mode: FieldMode];

const FIELD_MODES = {
  asc: { order: 'ASCENDING' },
  desc: { order: 'DESCENDING' },
  contains: { arrayConfig: 'CONTAINS' },
} as const;

export function defineIndex(
  collectionGroup: string,
  fields: readonly IndexField[],
  queryScope: QueryScope = 'COLLECTION',
) {
  return {
    collectionGroup,
    queryScope,
    fields: fields.map((field) => {
      const [fieldPath, mode] = typeof field === 'string' ? ([field, 'asc'] as const) : field;
      return { fieldPath, ...FIELD_MODES[mode] };
    }),
  };
}

/** Lets one field serve collection-group queries. An override replaces the defaults, so it repeats them. */
export function defineGroupField(collectionGroup: string, fieldPath: string) {
  return {
    collectionGroup,
    fieldPath,
    indexes: [
      { ...FIELD_MODES.asc, queryScope: 'COLLECTION' },
      { ...FIELD_MODES.desc, queryScope: 'COLLECTION' },
      { ...FIELD_MODES.asc, queryScope: 'COLLECTION_GROUP' },
    ],
  };
}

export type IndexDefinition = ReturnType<typeof defineIndex | typeof defineGroupField>;

/** Every combination of optional filters, each in the order of `fields`. */
export function listSubsets(fields: readonly IndexField[]): IndexField[][] {
  return fields.reduce<IndexField[][]>(
    (subsets, field) => [...subsets, ...subsets.map((subset) => [...subset, field])],
    [[]],
  );
}
