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
  /** Rebuilds functions and rules when their sources change. */
  shouldWatch?: boolean;
  onMail?: (mail: ReceivedMail) => void;
};

async function bundleDevFunctions(shouldWatch: boolean): Promise<void> {
  const bundler = await context(
    await prepareBundle(
      path.join(ROOT_DIRECTORY, 'dev/functions-entry/index.ts'),
      path.join(ROOT_DIRECTORY, 'dev/dist/functions'),
    ),
  );
  await bundler.rebuild();
  await (shouldWatch ? bundler.watch() : bundler.dispose());
}

export async function startBackend({ withFunctions, shouldWatch = false, onMail }: BackendOptions) {
  setClockOffset(0);
  writeFirestoreConfiguration();
  if (shouldWatch) watch(RULES_DIRECTORY, writeFirestoreConfiguration);
  if (withFunctions) await bundleDevFunctions(shouldWatch);
  await startDevServer(onMail);
  return startEmulators(withFunctions);
}
