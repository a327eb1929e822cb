import type { Firestore } from 'firebase-admin/firestore';
import universities from '../../data/universities.json';

/** Writes the data that every deployment needs. Safe to repeat. */
export async function seedReferenceData(db: Firestore): Promise<void> {
  const batch = db.batch();
  for (const { id, ...university } of universities) {
    batch.set(db.doc(`universities/${id}`), university);
  }
  await batch.commit();
}
