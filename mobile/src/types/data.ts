/** Opaque to everything but the service that made it. */
export type PageCursor = object;

/** `nextCursor` is null on the last page, and on a page restored from the persisted cache. */
export type Page<Row> = { rows: Row[]; nextCursor: PageCursor | null };

export type Observer<Value> = { next: (value: Value) => void; error: (error: unknown) => void };

/** Starts a listener and returns the function that stops it. */
export type Subscribe<Value> = (observer: Observer<Value>) => () => void;

/** `data` is undefined until the first result, cached or fetched. */
export type QueryState<Value> = { data: Value | undefined; error: unknown; refetch: () => unknown };

export type ListState<Row> = QueryState<Row[]> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
};
