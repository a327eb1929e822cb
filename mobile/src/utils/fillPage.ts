import { PAGE_SIZE } from '@cortile/domain';
import type { Page, PageCursor } from '../types/data';

const MAX_FETCHES_PER_PAGE = 5;

/**
 * Fetches on until `PAGE_SIZE` rows pass `isShown`, or `MAX_FETCHES_PER_PAGE` is reached. Rows that
 * fail are kept, so that they reappear without a fetch when the predicate changes.
 */
export async function fillPage<Row>(
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Row>>,
  cursor: PageCursor | null,
  isShown: (row: Row) => boolean,
): Promise<Page<Row>> {
  const rows: Row[] = [];
  let nextCursor = cursor;
  for (let fetchCount = 0; fetchCount < MAX_FETCHES_PER_PAGE; fetchCount++) {
    const page = await fetchPage(nextCursor);
    rows.push(...page.rows);
    nextCursor = page.nextCursor;
    if (!nextCursor || rows.filter(isShown).length >= PAGE_SIZE) break;
  }
  return { rows, nextCursor };
}
