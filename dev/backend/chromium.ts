import which from 'which';
import { HOST } from '../ports';

/**
 * Playwright's launch options: a fake microphone and camera, and no host but loopback.
 * `portMappings` redirects connections from one loopback port to another.
 */
export function getChromiumOptions(portMappings: Record<number, number> = {}) {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      '`chromium` is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  const hostRules = [
    ...Object.entries(portMappings).map(
      ([source, target]) => `MAP ${HOST}:${source} ${HOST}:${target}`,
    ),
    // The first matching rule applies. An EXCLUDE rule would override the mappings above.
    `MAP ${HOST} ${HOST}`,
    'MAP * ~NOTFOUND',
  ];
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', `--host-resolver-rules=${hostRules.join(', ')}`],
  };
}
