import type { Firestore } from 'firebase-admin/firestore';
import { seedChat } from './chat';
import { seedHousing } from './housing';
import { seedStudents } from './students';

export { seedReferenceData } from '@cortile/functions/src/profile/referenceData';

export async function seedCampus(db: Firestore): Promise<void> {
  await seedStudents(db);
  await seedHousing(db);
  await seedChat(db);
}
