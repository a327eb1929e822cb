import * as v from 'valibot';
import { emailSchema } from '../auth';
import { encodeIssue } from '../common';

export function formatEmailDomains(emailDomains: readonly string[]): string {
  return emailDomains.map((domain) => `@${domain}`).join(', ');
}

export function createUniversityEmailSchema(emailDomains: readonly string[]) {
  return v.pipe(
    emailSchema,
    v.check(
      (email) => emailDomains.some((domain) => email.endsWith(`@${domain}`)),
      encodeIssue('hub.validation.domain', { domains: formatEmailDomains(emailDomains) }),
    ),
    // Subaddresses (`name+tag@`) would let one mailbox verify any number of accounts, and `%` is a
    // routing operator on some mail servers.
    v.check((email) => !/[+%]/.test(email), encodeIssue('hub.validation.alias')),
  );
}
