import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { db } from '../../dev/backend/admin';
import { clearFirestore } from '../../dev/backend/emulators';
import { setClockOffset } from '../../dev/fakes/offsetClock';
import { setMediaFaults } from '../../dev/fakes/remoteObjectStore';
import { HOST, PROJECT_ID } from '../../dev/ports';
import { createAccount } from '../../dev/seed/accounts';
import { seedReferenceData } from '../../functions/src/profile/referenceData';
import { signIn } from './auth';

export { db, expect };

// Chromium logs every refused request, including those that a test causes on purpose.
const NETWORK_LOG_PATTERN = /Failed to load resource|Could not reach Cloud Firestore backend/;
// In a browser, the Firestore SDK tries this image when its connection drops.
const FIRESTORE_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

/** Creates an account with a unique id and address. */
export function createStudent(displayName, fields = {}) {
  return createAccount(db, { id: `user-${randomUUID().slice(0, 8)}`, displayName, ...fields });
}

export const test = base.extend({
  /**
   * Opens a page in a new browser context, as on a device of its own. The test fails if the page
   * logs an error or contacts another host.
   */
  openDevice: async ({ browser }, provideFixture) => {
    await clearFirestore(PROJECT_ID);
    await seedReferenceData(db);
    await setMediaFaults({});
    setClockOffset(0);

    const contexts = [];
    const problems = [];
    await provideFixture(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(webError.error()));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          problems.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (
          protocol.startsWith('http') &&
          hostname !== HOST &&
          !request.url().startsWith(FIRESTORE_PROBE_URL)
        )
          problems.push(`Request to ${request.url()}`);
      });
      return context.newPage();
    });
    const problemsBeforeClose = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    expect(problemsBeforeClose).toEqual([]);
  },

  /** Creates an account and signs it in on a new device. Resolves to the user, with its `page`. */
  openStudent: async ({ openDevice }, provideFixture) => {
    await provideFixture(async (displayName, fields = {}, deviceOptions = {}) => {
      const user = await createStudent(displayName, fields);
      const page = await openDevice(deviceOptions);
      await signIn(page, user.email);
      await expect(page.getByRole('tablist')).toBeVisible();
      return { ...user, page };
    });
  },
});
