import { parseArgs } from 'node:util';
import { db } from '../backend/admin';
import { appOrigin, devServerOrigin, ports } from '../backend/environment';
import { assertPrerequisites } from '../backend/prerequisites';
import { runCommand, runProcess } from '../backend/processes';
import { startBackend } from '../backend/startBackend';
import { DEV_PROJECT_DIRECTORY } from '../backend/webBuild';
import { seedCampus, seedReferenceData } from '../seed';
import { TEST_LOGINS } from '../testLogins';

function printSummary(): void {
  const logins = TEST_LOGINS.map(({ label, account }) => `  ${label.padEnd(20)}${account.email}`);
  console.log(`
Cortile is running at ${appOrigin}

Test logins, one tap each on the Welcome screen:
${logins.join('\n')}

Any other address works too: its code is printed here and kept at ${devServerOrigin}/mailbox
Press Ctrl-C to stop.
`);
}

runCommand(async () => {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  await assertPrerequisites();
  console.log('Starting the emulators and Expo…');

  const runBackend = async () => {
    const { exited } = await startBackend({
      withFunctions: true,
      shouldWatch: true,
      onMail: ({ to, subject }) => console.log(`[mail] ${to}: ${subject}`),
    });
    await seedReferenceData(db);
    if (!values.empty) await seedCampus(db);
    printSummary();
    await exited;
  };
  await Promise.race([
    runBackend(),
    runProcess('expo', ['start', '--localhost', '--port', String(ports.app)], {
      cwd: DEV_PROJECT_DIRECTORY,
      // Makes `localhost` bind 127.0.0.1 rather than ::1.
      env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
    }),
  ]);
});
