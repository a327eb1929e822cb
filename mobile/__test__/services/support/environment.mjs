import { TestEnvironment } from 'jest-environment-node';
import { JSDOM } from 'jsdom';

/** Adds the streaming `XMLHttpRequest` that Firestore's React Native build needs. */
export function addXmlHttpRequest(Environment) {
  return class extends Environment {
    window = new JSDOM('', { url: `http://${process.env.FIRESTORE_EMULATOR_HOST}` }).window;

    async setup() {
      await super.setup();
      this.global.XMLHttpRequest = this.window.XMLHttpRequest;
    }

    async teardown() {
      this.window.close();
      await super.teardown();
    }
  };
}

export default addXmlHttpRequest(TestEnvironment);
