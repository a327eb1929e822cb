import { buildReportTarget, DAY_MS, HOUR_MS, toRecord } from '@cortile/domain';
import type { Report, ReportReason, ReportTarget } from '@cortile/domain';
import { addReportToCase } from '@cortile/functions/src/moderation/onReportCreated';
import type { Firestore } from 'firebase-admin/firestore';
import { remoteObjectStore } from '../fakes/remoteObjectStore';
import { DEV_HMAC_SECRET } from '../functions-entry/hmacSecret';
import { createAccount } from './accounts';
import { createConversation } from './builders/conversation';
import { buildListingDocument } from './builders/listing';
import { buildPostDocument } from './builders/post';
import { createReport } from './builders/report';
import { drawKitchen, drawLivingRoom } from './illustrations/rooms';
import { drawBlackboard } from './illustrations/studentLife';
import { uploadIllustration } from './illustrations/uploadIllustration';

type SampleReport = [reporterId: string, reason: ReportReason, note?: string];

/** Opens the case directly, so that the seed does not depend on a trigger. */
async function seedCase(db: Firestore, target: ReportTarget, reports: SampleReport[]) {
  const services = { db, clock: Date, hmacSecret: DEV_HMAC_SECRET, objectStore: remoteObjectStore };
  for (const [reporterId, reason, note = null] of reports) {
    const path = await createReport(db, reporterId, target, { reason, note });
    await addReportToCase(services, toRecord<Report>(await db.doc(path).get()));
  }
}

/** Two reports leave the listing visible: it shows the scam warning, and one more report hides it. */
async function seedRentalScam(db: Firestore) {
  const ownerId = 'robert';
  const listingId = 'listing-scam';
  await createAccount(db, {
    id: ownerId,
    displayName: 'Robert W.',
    universityId: null,
    createdAt: Date.now() - 2 * DAY_MS,
  });
  const photos = await Promise.all(
    [drawLivingRoom, drawKitchen].map((drawRoom, index) =>
      uploadIllustration(`public/${ownerId}/studio-${index}.jpg`, drawRoom(3)),
    ),
  );
  await db.doc(`housingListings/${listingId}`).set(
    buildListingDocument(ownerId, {
      type: 'flat',
      title: 'Renovated studio, everything included',
      description:
        'I live abroad, so I cannot show it. Send the deposit and I will ship the keys by courier.',
      priceMonthly: 320,
      deposit: 640,
      photos,
      createdAt: Date.now() - 26 * HOUR_MS,
    }),
  );
  await seedCase(db, buildReportTarget('listing', listingId, ownerId), [
    ['luca', 'scam', 'Le stesse foto sono in un annuncio di Milano.'],
    ['yasmin', 'wrongInfo'],
  ]);
  const conversationId = await createConversation(
    db,
    'ines',
    { contextType: 'listing', contextId: listingId },
    [
      ['ines', 'Hi! Could I see the studio on Friday?'],
      [ownerId, 'I am in London for work, and many students are asking.'],
      ['ines', 'Can a neighbour show it to me?'],
      [ownerId, 'No. Send €640 by Western Union today and I will post you the keys.'],
    ],
  );
  await seedCase(db, buildReportTarget('message', 'message-3', ownerId, conversationId), [
    ['ines', 'scam', 'He wants money before any visit.'],
  ]);
}

async function seedSpamPost(db: Firestore) {
  const authorId = 'tesi-express';
  await createAccount(db, { id: authorId, displayName: 'Tesi Express', universityId: null });
  const photos = [await uploadIllustration(`public/${authorId}/offer.jpg`, drawBlackboard())];
  const text = 'Scriviamo la tua tesi in 48 ore! Sconto del 30% solo oggi, scrivici in privato.';
  await db.doc('posts/post-spam').set(buildPostDocument(authorId, { text, photos }));
  await seedCase(db, buildReportTarget('post', 'post-spam', authorId), [
    ['sofia', 'spam', 'Terza volta questa settimana.'],
    ['arjun', 'spam'],
    ['chiara', 'other', 'Vendere tesi è vietato.'],
  ]);
}

export async function seedModeration(db: Firestore): Promise<void> {
  await Promise.all([seedRentalScam(db), seedSpamPost(db)]);
}
