import { createHttpMediaStore } from '@cortile/mobile/src/services/media/httpMediaStore';
import { createMediaUrlResolver } from '@cortile/mobile/src/services/media/mediaUrls';
import { createFirebaseClient } from '@cortile/mobile/src/services/firebase/client';
import { registerApp } from '@cortile/mobile/src/registerApp';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getOrigin, HOST, PROJECT_ID } from '../ports';
import { ports } from './ports';
import { TestLoginPanel } from './TestLoginPanel';

const firebase = createFirebaseClient(
  { projectId: PROJECT_ID, apiKey: 'emulator' },
  { host: `${HOST}:${ports.firestore}`, ssl: false },
);
connectAuthEmulator(firebase.auth, getOrigin(ports.auth), { disableWarnings: true });
connectFunctionsEmulator(firebase.functions, HOST, ports.functions);

registerApp({
  firebase,
  mediaStore: createHttpMediaStore('memory'),
  operator: { name: 'Associazione Cortile', email: 'hello@cortile.test' },
  resolveMediaUrl: createMediaUrlResolver(`${getOrigin(ports.devServer)}/media/objects`),
  webUrl: getOrigin(ports.app),
  WelcomeAccessory: TestLoginPanel,
});
