type Snapshot = { id: string; data: () => object | undefined };

function isTimestamp(value: object): value is { toMillis: () => number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/**
 * Converts an existing document, from either Firestore SDK, to plain JSON: its fields, its `id`,
 * and epoch milliseconds in place of timestamps. The rules guarantee the shape.
 */
export function toRecord<Fields extends { id: string }>(snapshot: Snapshot): Fields {
  return convertTimestamps({ ...snapshot.data(), id: snapshot.id }) as Fields;
}

export function toRecordOrNull<Fields extends { id: string }>(snapshot: Snapshot): Fields | null {
  return snapshot.data() ? toRecord<Fields>(snapshot) : null;
}
