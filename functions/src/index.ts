import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createFunctions } from './createFunctions';
import { createReleaseDependencies, SECRET_NAMES } from './releaseDependencies';

setGlobalOptions({ secrets: SECRET_NAMES, maxInstances: 20 });

export const functions = createFunctions(() => createReleaseDependencies(process.env));
