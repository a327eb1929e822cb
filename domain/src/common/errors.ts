export const ERROR_CODES = [
  'blocked',
  'conflict',
  'expired',
  'invalid_input',
  'mail_failed',
  'not_allowed',
  'not_found',
  'rate_limited',
  'too_many',
  'unauthenticated',
  'unavailable',
  'unknown',
  'unreadable_file',
  'upload_failed',
  'wrong',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export type ErrorDetails = {
  /** Narrows `code` to a cause that one feature defines and translates. */
  reason?: string;
  maxCount?: number;
  remainingAttempts?: number;
  retryAfterSeconds?: number;
};

/** An expected failure. `code` and `details` cross the network; `message` is for logs. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}
