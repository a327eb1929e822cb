import type { Firestore } from 'firebase-admin/firestore';

export const seedSaved: (db: Firestore) => Promise<void> = () => Promise.resolve();
