import path from 'node:path';
import { getOrigin, getPorts, HOST, PROJECT_ID } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_PORT_OFFSET = 50_000;

export const portOffset = Number(process.env.CORTILE_PORT_OFFSET ?? 0);
// Checked on import, because other modules build URLs from the ports as they load.
if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
  console.error(`CORTILE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}.`);
  process.exit(1);
}

export const ports = getPorts(portOffset);
export const appOrigin = getOrigin(ports.app);
export const devServerOrigin = getOrigin(ports.devServer);

/** Points the Admin SDK at the emulators and keeps the tools from calling their vendors. */
export const LOCAL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
