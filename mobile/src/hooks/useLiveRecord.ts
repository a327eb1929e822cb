import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { QueryState, Subscribe } from '../types/data';
import { findListRow, replaceListRow } from './listCache';
import { useLiveQuery } from './useLiveQuery';
import { useVisibilityFilter, type OwnedRow } from './useVisibilityFilter';

/**
 * A detail screen's record. It starts from the row that the lists under `listKey` already hold, and
 * writes each change back to them. `data` is null when the record is gone.
 */
export function useLiveRecord<Row extends OwnedRow>(
  listKey: QueryKey,
  recordId: string,
  subscribe: Subscribe<Row | null>,
): QueryState<Row | null> {
  const queryClient = useQueryClient();
  const isVisible = useVisibilityFilter();
  const query = useLiveQuery<Row | null>(['record', ...listKey, recordId], (observer) =>
    subscribe({
      ...observer,
      next(record) {
        replaceListRow(queryClient, listKey, recordId, record);
        observer.next(record);
      },
    }),
  );
  const data =
    query.data === undefined ? findListRow<Row>(queryClient, listKey, recordId) : query.data;
  return { ...query, data: data && (isVisible(data) ? data : null) };
}
