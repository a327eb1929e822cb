import { dehydrate, QueryClient } from '@tanstack/react-query';
import { MAX_CACHE_LENGTH, serializeCache } from '../../src/storage/queryPersister';

function persistQueries(entries) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryDefaults(['user'], { meta: { isPinned: true } });
  entries.forEach(([name, data], index) =>
    client.setQueryData([name], data, { updatedAt: index + 1 }),
  );
  const { clientState } = JSON.parse(serializeCache({ clientState: dehydrate(client) }));
  return Object.fromEntries(
    clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
  );
}

test('stores only the first page of a list, without its cursor', () => {
  const pages = [
    { rows: [1], nextCursor: { id: 1 } },
    { rows: [2], nextCursor: null },
  ];
  expect(persistQueries([['list', { pages, pageParams: [null, { id: 1 }] }]])).toEqual({
    list: { pages: [{ rows: [1], nextCursor: null }], pageParams: [null] },
  });
});

test('over the size limit, keeps pinned queries and the most recent ones', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  const stored = persistQueries(['user', 'older', 'newer'].map((name) => [name, data]));
  expect(Object.keys(stored)).toEqual(['user', 'newer']);
});
