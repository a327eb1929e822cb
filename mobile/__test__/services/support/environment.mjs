import { TestEnvironment } from 'jest-environment-node';
import { JSDOM } from 'jsdom';

/** Adds the streaming `XMLHttpRequest` that Firestore's React Native build needs. */
export function createClientEnvironment(BaseEnvironment) {
  return class extends BaseEnvironment {
    window = new JSDOM('', { url: `http://${process.env.FIRESTORE_EMULATOR_HOST}` }).window;
    timers = [];

    /** Firestore's timeouts and the query cache's evictions would keep the worker alive. */
    trackTimers(startTimer) {
      return (...args) => {
        this.timers.push(startTimer(...args));
        return this.timers.at(-1);
      };
    }

    async setup() {
      await super.setup();
      Object.assign(this.global, {
        setInterval: this.trackTimers(setInterval),
        setTimeout: this.trackTimers(setTimeout),
        XMLHttpRequest: this.window.XMLHttpRequest,
      });
    }

    async teardown() {
      this.window.close();
      this.timers.forEach(clearTimeout);
      await super.teardown();
    }
  };
}

export default createClientEnvironment(TestEnvironment);
