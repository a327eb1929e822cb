import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runCommand } from '../backend/processes';
import { checkInitialScripts, checkReleaseSources } from '../checks/bundleContents';
import { checkFunctionsInstall } from '../checks/functionsInstall';
import { checkNativeProjects } from '../checks/nativeProjects';

/** Gets an empty directory outside the checkout. Returns what it proved, or throws. */
type ReleaseCheck = (temporaryDirectory: string) => string | Promise<string>;

const CHECKS: ReleaseCheck[] = [
  checkReleaseSources,
  checkInitialScripts,
  checkFunctionsInstall,
  checkNativeProjects,
];

runCommand(async () => {
  let failureCount = 0;
  for (const runCheck of CHECKS) {
    const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'cortile-release-'));
    try {
      console.log(`PASS ${await runCheck(temporaryDirectory)}`);
    } catch (error) {
      failureCount++;
      console.error(`FAIL ${runCheck.name}: ${(error as Error).message}`);
    }
    await rm(temporaryDirectory, { recursive: true });
  }
  if (failureCount > 0)
    throw new Error(`${failureCount} of ${CHECKS.length} release checks failed.`);
});
