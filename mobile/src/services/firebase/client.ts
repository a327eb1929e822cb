import { FUNCTIONS_REGION } from '@cortile/domain/common';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { Firestore, FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export type FirebaseClient = {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  firestoreSettings: FirestoreSettings;
  /** Created on first use, which keeps the Firestore SDK out of start-up. */
  firestore?: Firestore;
};

export function createFirebaseClient(
  options: FirebaseOptions,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestoreSettings,
  };
}
