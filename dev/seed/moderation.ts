import type { Firestore } from 'firebase-admin/firestore';

export const seedModeration: (db: Firestore) => Promise<void> = () => Promise.resolve();
