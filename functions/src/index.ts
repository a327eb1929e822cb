import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createFunctions } from './createFunctions';
import { createReleaseDependencies, SECRET_NAMES } from './releaseDependencies';

// A new project's Cloud Run quota can refuse to deploy a function with more than 10 instances.
setGlobalOptions({ secrets: SECRET_NAMES, maxInstances: 10 });

export const functions = createFunctions(() => createReleaseDependencies(process.env));
