import { createRequire } from 'node:module';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { register } from 'tsx/cjs/api';
import { createClientEnvironment } from '../../services/support/environment.mjs';

function requireTypeScript(path) {
  const unregister = register();
  try {
    return createRequire(import.meta.url)(path);
  } finally {
    unregister();
  }
}

/**
 * Runs the backend outside the test's sandbox, where React Native's globals and module resolution
 * would break the Admin SDK.
 */
export default class ScreensEnvironment extends createClientEnvironment(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    Object.assign(this.global, {
      nodeFetch: fetch,
      startBackend: requireTypeScript('./backend/startBackend.ts').startBackend,
    });
  }
}
