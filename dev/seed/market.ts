import type { Firestore } from 'firebase-admin/firestore';

export const seedMarket: (db: Firestore) => Promise<void> = () => Promise.resolve();
