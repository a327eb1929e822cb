import type { Firestore } from 'firebase-admin/firestore';

export const seedFeed: (db: Firestore) => Promise<void> = () => Promise.resolve();
