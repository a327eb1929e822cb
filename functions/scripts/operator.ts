import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseSettings, requiredSettingSchema } from '@cortile/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runOperatorCommand } from './runOperatorCommand';

const settingsFile = path.resolve(__dirname, '../.env');

/** The project must be named: the SDK would otherwise write to the credentials' default project. */
function getDb() {
  const settings = parseSettings({ GOOGLE_CLOUD_PROJECT: requiredSettingSchema }, process.env);
  return getFirestore(initializeApp({ projectId: settings.GOOGLE_CLOUD_PROJECT }));
}

if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

runOperatorCommand(process.argv.slice(2), { getDb, environment: process.env }).then(
  console.log,
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
