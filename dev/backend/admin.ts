import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../ports';
import { LOCAL_ENVIRONMENT } from './environment';

// Set before the SDK starts, so that dev tooling can never reach a real project.
Object.assign(process.env, LOCAL_ENVIRONMENT);

const app = initializeApp({ projectId: PROJECT_ID }, 'dev-tooling');

export const auth = getAuth(app);
export const db = getFirestore(app);
