import { hasBlockWith } from '@cortile/domain';
import { useCallback } from 'react';
import { useCurrentUser } from './profile/useCurrentUser';

const OWNER_FIELDS = ['ownerId', 'authorId', 'buyerId', 'actorId'] as const;

export type OwnedRow = { id: string } & Partial<
  Record<(typeof OWNER_FIELDS)[number], string | null>
>;

/** Rules cannot filter a list, so every list and detail, cached or not, applies this predicate. */
export function useVisibilityFilter() {
  const { blockedIds, blockedByIds } = useCurrentUser();
  return useCallback(
    (row: OwnedRow) =>
      !OWNER_FIELDS.some((field) => hasBlockWith({ blockedIds, blockedByIds }, row[field] ?? '')),
    [blockedIds, blockedByIds],
  );
}
