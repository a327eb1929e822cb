import type { DraftPhoto } from '@cortile/domain';

export function getChangedFields<Values extends object>(values: Values, baseValues: Values) {
  const names = Object.keys(values) as (keyof Values)[];
  return Object.fromEntries(
    names
      .filter((name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]))
      .map((name) => [name, values[name]]),
  ) as Partial<Values>;
}

/** Omits each saved photo that `baseValues` no longer has, because its file has been removed. */
export function applyChangedFields<Values extends { photos: DraftPhoto[] }>(
  changes: Partial<Values>,
  baseValues: Values,
): Values {
  const photos = (changes.photos ?? baseValues.photos).filter(
    (photo) => photo.source === 'local' || baseValues.photos.some(({ id }) => id === photo.id),
  );
  return { ...baseValues, ...changes, photos };
}
