import { getChromiumOptions } from '../backend/chromium';
import { ports } from '../backend/environment';
import { assertPrerequisites } from '../backend/prerequisites';
import { runCommand, runProcess } from '../backend/processes';
import { getS3ServerSettings } from '../backend/s3Server';
import { startBackend } from '../backend/startBackend';
import { exportWebBuild, serveWebBuild, WEB_BUILD_DIRECTORY } from '../backend/webBuild';
import { checkIndexCoverage } from '../checks/indexCoverage';

const JEST_PROJECTS_BY_SUITE: Record<string, string[]> = {
  unit: ['unit', 'ios', 'android'],
  screens: ['screens-ios', 'screens-android'],
};

// Usage: test.ts <suite>[,<suite>…] [arguments for the test runner]
const [suiteList = '', ...runnerArgs] = process.argv.slice(2);
const suites = suiteList.split(',');
const projectsPerSuite = suites
  .filter((suite) => suite !== 'e2e')
  .map((suite) => JEST_PROJECTS_BY_SUITE[suite] ?? [suite]);
// Jest merges coverage only within one run.
const projectsPerRun = runnerArgs.includes('--coverage')
  ? [projectsPerSuite.flat()]
  : projectsPerSuite;
const hasEndToEnd = suites.includes('e2e');
const needsEmulators = suites.some((suite) => suite !== 'unit');

runCommand(async () => {
  if (hasEndToEnd) getChromiumOptions();
  if (suites.includes('storage')) getS3ServerSettings();
  if (needsEmulators) {
    await assertPrerequisites();
    await Promise.all([
      startBackend({ withFunctions: hasEndToEnd }),
      hasEndToEnd && exportWebBuild(),
    ]);
  }

  // With several suites, a file filter may match in only one of them.
  const allowsEmptySuite = suites.length > 1 && runnerArgs.length > 0;
  for (const projects of projectsPerRun) {
    const flags = allowsEmptySuite ? ['--passWithNoTests'] : [];
    await runProcess('jest', [...runnerArgs, ...flags, '--selectProjects', ...projects]);
  }
  if (hasEndToEnd) {
    const flags = allowsEmptySuite ? ['--pass-with-no-tests'] : [];
    await serveWebBuild(WEB_BUILD_DIRECTORY, ports.app);
    await runProcess('playwright', ['test', '--config', 'e2e', ...flags, ...runnerArgs]);
  }
  if (needsEmulators) console.log(await checkIndexCoverage());
});
