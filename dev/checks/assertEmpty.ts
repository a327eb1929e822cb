/** Throws `summary` followed by one line per violation. */
export function assertEmpty(violations: readonly string[], summary: string): void {
  if (violations.length > 0) throw new Error([`${summary}:`, ...new Set(violations)].join('\n  '));
}
