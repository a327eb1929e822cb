import type { City } from '../common';
import type { SavedTargetType } from './favorites';

/** The value of a dimension that a search does not filter. */
export const WILDCARD = '*';

/**
 * One key for each combination of the values in `dimensions`. A search lists the values that it
 * accepts, and a record its own values and `WILDCARD`. The two share a key exactly when the record
 * passes all of the search's equality filters.
 */
export function buildMatchKeys(
  targetType: SavedTargetType,
  city: City,
  dimensions: readonly (readonly (string | boolean)[])[],
): string[] {
  return dimensions.reduce<string[]>(
    (keys, values) => keys.flatMap((key) => values.map((value) => `${key}|${value}`)),
    [`${targetType}|${city}`],
  );
}
