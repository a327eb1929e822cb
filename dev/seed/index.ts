import type { Firestore } from 'firebase-admin/firestore';
import { seedChat } from './chat';
import { seedFeed } from './feed';
import { seedHousing } from './housing';
import { seedMarket } from './market';
import { seedModeration } from './moderation';
import { seedSaved } from './saved';
import { seedStudents } from './students';

export { seedReferenceData } from '@cortile/functions/src/profile/referenceData';

export async function seedCampus(db: Firestore): Promise<void> {
  await seedStudents(db);
  await Promise.all([seedHousing(db), seedMarket(db), seedFeed(db)]);
  await Promise.all([seedChat(db), seedModeration(db), seedSaved(db)]);
}
