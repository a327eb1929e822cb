import { createHmac } from 'node:crypto';
import type { Services } from './services';

/** `parts` are JSON-encoded, so different splits of the same characters give different digests. */
export function computeHmac(
  { hmacSecret }: Pick<Services, 'hmacSecret'>,
  ...parts: string[]
): string {
  return createHmac('sha256', hmacSecret).update(JSON.stringify(parts)).digest('hex');
}
