import { SECOND_MS, type ErrorCode } from '@cortile/domain';

export const MAX_ATTEMPT_COUNT = 4;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const PERMANENT_CODES: ErrorCode[] = ['invalid_input', 'not_allowed', 'unreadable_file'];

export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** (failureCount - 1));
}

/** An unreachable server is retried without limit, so that failure does not count as an attempt. */
export function canRetry(failureCodes: ErrorCode[]): boolean {
  return (
    !failureCodes.some((code) => PERMANENT_CODES.includes(code)) &&
    failureCodes.filter((code) => code !== 'unavailable').length < MAX_ATTEMPT_COUNT
  );
}
