// Points the Admin SDK at the emulators before the functions create their services.
import '../../dev/backend/admin';
import { functions } from '../../dev/functions-entry';

/**
 * The emulator ignores schedules, so the function runs in this process, on the same database,
 * mailbox, object store and clock (`setClockOffset`) as the emulated ones.
 */
export function runScheduledFunction(name) {
  return functions[name].run({});
}
