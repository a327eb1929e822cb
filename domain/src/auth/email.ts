import * as v from 'valibot';
import { encodeIssue } from '../common';

const EMAIL_ISSUE = encodeIssue('auth.validation.email');
// One mailbox only: no display name, comment, quote or list separator can reach the mail header.
const EMAIL_PATTERN = /^[\w%+'-]+(?:\.[\w%+'-]+)*@(?:[a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/;

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

export const emailSchema = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.check((email) => email.length <= 254 && EMAIL_PATTERN.test(email), EMAIL_ISSUE),
);
