type FieldMode = { order?: string; arrayConfig?: string };
type Field = FieldMode & { fieldPath: string };

export type Index = { collectionGroup: string; queryScope: string; fields: Field[] };

type IndexConfiguration = {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (FieldMode & { queryScope: string })[];
  }[];
};

const DOCUMENT_ID = '__name__';

const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** An equality filter can use an index of either direction. */
function formatFilterField({ fieldPath, arrayConfig }: Field): string {
  return arrayConfig ? `${fieldPath} contains` : fieldPath;
}

function formatFields(fields: Field[]): string {
  return fields
    .map((field) => formatFilterField(field) + (field.order === 'DESCENDING' ? ' desc' : ''))
    .join(', ');
}

/**
 * The report lists equality filters alphabetically, then the sort order, and does not mark the
 * boundary. A field that could be on either side is a sort field if it is in `orderedFieldPaths`.
 */
function countEqualityFields(fields: Field[], orderedFieldPaths: ReadonlySet<string>): number {
  const maxCount = fields.findIndex(
    ({ fieldPath, order }, index) =>
      fieldPath === DOCUMENT_ID ||
      order === 'DESCENDING' ||
      fieldPath <= (fields[index - 1]?.fieldPath ?? ''),
  );
  const lastEqualityIndex = fields
    .slice(0, maxCount)
    .findLastIndex(({ fieldPath }) => !orderedFieldPaths.has(fieldPath));
  return lastEqualityIndex + 1;
}

/** The composite and single-field indexes in the scope of `query`, each ending with the id. */
function listAvailableIndexes(query: Index, configuration: IndexConfiguration): Field[][] {
  const { collectionGroup } = query;
  const singleFieldIndexes = query.fields.flatMap(({ fieldPath }): Index[] => {
    const override = configuration.fieldOverrides.find(
      (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
    );
    return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    }));
  });
  return [...configuration.indexes, ...singleFieldIndexes]
    .filter((index) => index.collectionGroup === collectionGroup)
    .filter((index) => index.queryScope === query.queryScope)
    .map(({ fields }) =>
      fields.at(-1)?.fieldPath === DOCUMENT_ID
        ? fields
        : [...fields, { fieldPath: DOCUMENT_ID, order: fields.at(-1)?.order }],
    );
}

/** Firestore merges indexes that end with the query's sort order and together hold its filters. */
function isCovered(query: Index, availableIndexes: Field[][], equalityCount: number): boolean {
  const filters = query.fields.slice(0, equalityCount).map(formatFilterField);
  const sortFields = query.fields.slice(equalityCount);
  const usablePrefixes = availableIndexes
    .filter((fields) => formatFields(fields.slice(-sortFields.length)) === formatFields(sortFields))
    .map((fields) => fields.slice(0, -sortFields.length).map(formatFilterField))
    .filter((prefix) => prefix.every((filter) => filters.includes(filter)));
  return (
    usablePrefixes.length > 0 && filters.every((filter) => usablePrefixes.flat().includes(filter))
  );
}

/** Describes each entry of the emulator's index report that production could not serve. */
export function findMissingIndexes(
  reportedIndexes: Index[],
  configuration: IndexConfiguration,
  orderedFieldPaths: ReadonlySet<string>,
): string[] {
  return reportedIndexes
    .filter((query) => {
      const equalityCount = countEqualityFields(query.fields, orderedFieldPaths);
      return !isCovered(query, listAvailableIndexes(query, configuration), equalityCount);
    })
    .map(formatIndex);
}

export function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  return `${collectionGroup} (${queryScope}): ${formatFields(fields)}`;
}
