import { defineGroupField, defineIndex } from '../../../firestore/indexes/defineIndex';
import { findMissingIndexes } from '../../checks/findMissingIndexes';

const GROUP = 'COLLECTION_GROUP';
const NEWEST = ['createdAt', 'desc'];
const ID_ASC = '__name__';
const ID_DESC = ['__name__', 'desc'];
const TOKENS = ['tokens', 'contains'];

const buildIndex = (fields, scope = 'COLLECTION') => defineIndex('items', fields, scope);

function findMissing(reportedIndex, indexes = [], fieldOverrides = []) {
  const orderedFieldPaths = new Set(['createdAt', 'price']);
  return findMissingIndexes([reportedIndex], { indexes, fieldOverrides }, orderedFieldPaths);
}

test('names a missing index with its collection, scope and fields', () => {
  expect(findMissing(buildIndex(['city', TOKENS, NEWEST, ID_DESC]))).toEqual([
    'items (COLLECTION): city, tokens contains, createdAt desc, __name__ desc',
  ]);
});

test.each([
  [
    'equality fields in another order',
    ['city', 'status', NEWEST, ID_DESC],
    [['status', 'city', NEWEST]],
  ],
  [
    'merged indexes',
    ['city', TOKENS, NEWEST, ID_DESC],
    [
      ['city', NEWEST],
      [TOKENS, NEWEST],
    ],
  ],
  ['an ascending range', ['city', 'kind', 'price', ID_ASC], [['kind', 'city', 'price']]],
  ['only equality filters', ['city', 'status', TOKENS, ID_ASC], []],
  ['an equality filter in descending id order', ['city', ID_DESC], []],
  ['an explicit id direction', [NEWEST, ID_ASC], [[NEWEST, ID_ASC]]],
])('accepts %s', (_name, reportedFields, definitions) => {
  const indexes = definitions.map((fields) => buildIndex(fields));
  expect(findMissing(buildIndex(reportedFields), indexes)).toEqual([]);
});

test.each([
  ['a range that looks like an equality filter', ['city', 'price', ID_ASC], []],
  ['a range field before the equality field', ['city', 'price', ID_ASC], [['price', 'city']]],
  ['the opposite direction', ['city', NEWEST, ID_DESC], [['city', 'createdAt']]],
  ['an extra field', ['city', NEWEST, ID_DESC], [['city', 'status', NEWEST]]],
  ['a missing field', ['city', 'status', NEWEST, ID_DESC], [['city', NEWEST]]],
  ['swapped sort fields', ['city', 'createdAt', 'price', ID_ASC], [['city', 'price', 'createdAt']]],
  ['an array indexed as a value', [TOKENS, NEWEST, ID_DESC], [['tokens', NEWEST]]],
  ['an id order against the last field', [NEWEST, ID_ASC], []],
])('reports %s', (_name, reportedFields, definitions) => {
  const indexes = definitions.map((fields) => buildIndex(fields));
  expect(findMissing(buildIndex(reportedFields), indexes)).toHaveLength(1);
});

test('ignores indexes of another collection or scope', () => {
  const indexes = [defineIndex('posts', ['city', NEWEST]), buildIndex(['city', NEWEST], GROUP)];
  expect(findMissing(buildIndex(['city', NEWEST, ID_DESC]), indexes)).toHaveLength(1);
});

test('requires an override for each field of a collection-group query', () => {
  const ownerOverride = defineGroupField('items', 'ownerId');
  const ownerQuery = buildIndex(['ownerId', ID_ASC], GROUP);
  const statusQuery = buildIndex(['ownerId', 'status', ID_ASC], GROUP);

  expect(findMissing(ownerQuery)).toEqual(['items (COLLECTION_GROUP): ownerId, __name__']);
  expect(findMissing(ownerQuery, [], [ownerOverride])).toEqual([]);
  expect(findMissing(statusQuery, [], [ownerOverride])).toHaveLength(1);
  expect(
    findMissing(statusQuery, [], [ownerOverride, defineGroupField('items', 'status')]),
  ).toEqual([]);
});
