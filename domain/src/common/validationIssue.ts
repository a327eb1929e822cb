/** `key` is a translation key, and `values` fills its placeholders. */
export type ValidationIssue = { key: string; values: Record<string, string | number> };

/** Packs an issue into a string, the only message type that schemas and forms carry. */
export function encodeIssue(key: string, values: ValidationIssue['values'] = {}): string {
  return JSON.stringify({ key, values });
}

/** Valibot's own messages, which are technical English, decode to a generic issue. */
export function decodeIssue(message: string): ValidationIssue {
  return message.startsWith('{')
    ? (JSON.parse(message) as ValidationIssue)
    : { key: 'validation.invalid', values: {} };
}
