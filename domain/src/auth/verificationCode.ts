import * as v from 'valibot';
import { encodeIssue, MINUTE_MS } from '../common';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 15 * MINUTE_MS;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_INTERVAL_MS = MINUTE_MS;

/** Accepts a pasted code with spaces or hyphens between the digits. */
export const codeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(
    new RegExp(`^\\d{${CODE_LENGTH}}$`),
    encodeIssue('auth.validation.code', { length: CODE_LENGTH }),
  ),
);
