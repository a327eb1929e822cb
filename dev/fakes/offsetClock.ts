import { readFileSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// A file, because the functions run in another process and read the clock synchronously. Child
// processes inherit its path.
const offsetFile = (process.env.CORTILE_CLOCK_FILE ??= path.join(
  os.tmpdir(),
  `cortile-clock-${process.env.CORTILE_PORT_OFFSET ?? 0}`,
));

/** Moves the functions' time. The rules' `request.time` stays real. */
export function setClockOffset(offsetMs: number): void {
  writeFileSync(offsetFile, String(offsetMs));
}

export const offsetClock = { now: () => Date.now() + Number(readFileSync(offsetFile, 'utf8')) };
