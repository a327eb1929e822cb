import { watch } from 'node:fs';
import path from 'node:path';
import { prepareBundle } from '@cortile/functions/scripts/bundle';
import { context } from 'esbuild';
import { RULES_DIRECTORY } from '../../firestore/buildRules';
import { writeFirestoreConfiguration } from '../../firestore/writeConfiguration';
import { setClockOffset } from '../fakes/offsetClock';
import { startDevServer } from './devServer';
import { startEmulators } from './emulators';
import { ROOT_DIRECTORY } from './environment';
import type { ReceivedMail } from './mailbox';

type BackendOptions = {
  withFunctions: boolean;
  /** The module that exports `functions`, relative to the repository's root. */
  functionsEntry?: string;
  /** Rebuilds functions and rules when their sources change. */
  shouldWatch?: boolean;
  onMail?: (mail: ReceivedMail) => void;
};

async function bundleDevFunctions(entry: string, shouldWatch: boolean): Promise<void> {
  const bundler = await context(
    await prepareBundle(
      path.join(ROOT_DIRECTORY, entry),
      path.join(ROOT_DIRECTORY, 'dev/dist/functions'),
    ),
  );
  await bundler.rebuild();
  await (shouldWatch ? bundler.watch() : bundler.dispose());
}

/** Builds what the emulators load, and starts the servers that the functions use. */
export async function prepareBackend({
  withFunctions,
  functionsEntry = 'dev/functions-entry/index.ts',
  shouldWatch = false,
  onMail,
}: BackendOptions) {
  setClockOffset(0);
  writeFirestoreConfiguration();
  if (shouldWatch) watch(RULES_DIRECTORY, writeFirestoreConfiguration);
  if (withFunctions) await bundleDevFunctions(functionsEntry, shouldWatch);
  await startDevServer(onMail);
}

export async function startBackend(options: BackendOptions) {
  await prepareBackend(options);
  return startEmulators(options);
}
