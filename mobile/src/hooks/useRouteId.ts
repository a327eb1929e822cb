import { idSchema } from '@cortile/domain';
import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

// Valid in a Firestore path, but never a record's id.
const UNMATCHED_ID = '-';

/** The route's `[id]`. A malformed link resolves to a missing record, never to another path. */
export function useRouteId(): string {
  const { id } = useLocalSearchParams();
  return v.is(idSchema, id) ? id : UNMATCHED_ID;
}
