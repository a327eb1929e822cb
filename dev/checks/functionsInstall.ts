import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { FUNCTIONS_REGION } from '@cortile/domain';
import { runQuietProcess } from '../backend/processes';
import { assertEmpty } from './assertEmpty';
import { getOutputDirectory } from './buildOutput';

// The Firebase CLI discovers a function through its `__endpoint` property.
const PRINT_REGIONS_SCRIPT = `
for (const [name, { __endpoint }] of Object.entries(require('.'))) {
  console.log(name, String(__endpoint?.region));
}`;

/** Does what a deploy does with the bundle: installs its dependencies and loads it without secrets. */
export async function checkFunctionsInstall(temporaryDirectory: string): Promise<string> {
  const options = { cwd: temporaryDirectory };
  await cp(getOutputDirectory('functions'), temporaryDirectory, { recursive: true });
  await runQuietProcess('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund'], options);
  const output = execFileSync('node', ['--eval', PRINT_REGIONS_SCRIPT], options);
  const lines = output.toString().split('\n').filter(Boolean);

  assert(lines.length > 0, 'The functions bundle exports nothing.');
  assertEmpty(
    lines.filter((line) => !line.endsWith(` ${FUNCTIONS_REGION}`)),
    `These exports are not functions in ${FUNCTIONS_REGION}`,
  );
  return `The functions bundle installs outside the checkout and loads ${lines.length} functions in ${FUNCTIONS_REGION}.`;
}
