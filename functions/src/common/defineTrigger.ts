import { FUNCTIONS_REGION, toRecord, toRecordOrNull } from '@cortile/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { Services } from './services';

// Events arrive at least once and in any order, so every handler must be idempotent.
const TRIGGER_OPTIONS = { region: FUNCTIONS_REGION, retry: true, timeoutSeconds: 540 };

export type RecordChange<Fields> = {
  reference: DocumentReference;
  before: Fields | null;
  after: Fields | null;
};

export function defineWriteTrigger<Fields extends { id: string }>(
  document: string,
  handler: (services: Services, change: RecordChange<Fields>) => Promise<unknown>,
) {
  return (getServices: () => Services) =>
    onDocumentWritten({ ...TRIGGER_OPTIONS, document }, async ({ data }) => {
      if (!data) return;
      const services = getServices();
      await handler(services, {
        reference: services.db.doc(data.after.ref.path),
        before: toRecordOrNull<Fields>(data.before),
        after: toRecordOrNull<Fields>(data.after),
      });
    });
}

export function defineCreateTrigger<Fields extends { id: string }>(
  document: string,
  handler: (services: Services, record: Fields, reference: DocumentReference) => Promise<unknown>,
) {
  return (getServices: () => Services) =>
    onDocumentCreated({ ...TRIGGER_OPTIONS, document }, async ({ data }) => {
      if (!data) return;
      const services = getServices();
      await handler(services, toRecord<Fields>(data), services.db.doc(data.ref.path));
    });
}

export function defineScheduledJob(
  schedule: string,
  handler: (services: Services) => Promise<void>,
) {
  return (getServices: () => Services) =>
    onSchedule(
      { region: FUNCTIONS_REGION, schedule, timeZone: 'Europe/Rome', timeoutSeconds: 1800 },
      () => handler(getServices()),
    );
}
