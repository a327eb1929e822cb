import { createRequire } from 'node:module';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { register } from 'tsx/cjs/api';
import { addXmlHttpRequest } from '../../services/support/environment.mjs';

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
export default class ScreensEnvironment extends addXmlHttpRequest(ReactNativeEnvironment) {
  timers = [];

  /** The query cache schedules evictions days ahead, which would keep the worker alive. */
  trackTimers(startTimer) {
    return (...args) => {
      this.timers.push(startTimer(...args));
      return this.timers.at(-1);
    };
  }

  async setup() {
    await super.setup();
    Object.assign(this.global, {
      nodeFetch: fetch,
      setInterval: this.trackTimers(setInterval),
      setTimeout: this.trackTimers(setTimeout),
      startBackend: requireTypeScript('./backend/startBackend.ts').startBackend,
    });
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
