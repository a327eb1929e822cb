import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ObjectStore } from '../media/objectStore';

/** Plain text only, so that users' text needs no escaping. */
export type Mail = { to: string; subject: string; text: string; headers?: Record<string, string> };

export type Mailer = { send: (mail: Mail) => Promise<void> };

/** What an entry point hands in. */
export type Dependencies = {
  /** Epoch milliseconds. Functions read the time from here and nowhere else. */
  clock: { now: () => number };
  hmacSecret: string;
  mailer: Mailer;
  objectStore: ObjectStore;
  webUrl: string;
};

export type Services = Dependencies & { auth: Auth; db: Firestore };

/** A step of `runDailyCleanup`. */
export type DailyTask = (services: Services) => Promise<void>;

export function createServices(dependencies: Dependencies): Services {
  const app = initializeApp();
  return { ...dependencies, auth: getAuth(app), db: getFirestore(app) };
}
