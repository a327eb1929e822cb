import which from 'which';
import { HOST } from '../ports';

/** Playwright's launch options: a fake microphone and camera, and no host but loopback. */
export function getChromiumOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      '`chromium` is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
}
