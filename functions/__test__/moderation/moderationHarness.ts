import { buildCaseId, buildReportTarget } from '@cortile/domain';
import { createReport } from '../../../dev/seed/builders/report';
import { BUYER_IDS, setUpMarket } from '../market/marketHarness';
import { setUpFunctions } from '../support/functionsHarness';

export const ITEM = buildReportTarget('item', 'lamp', 'seller');

/** The market's users and item, plus `moderator`. Each operation also delivers its events. */
export function setUpModeration() {
  const backend = setUpFunctions();
  const { db, functions, callFunction } = backend;
  const market = setUpMarket(backend);
  beforeEach(() => backend.createUser('moderator', { role: 'moderator' }));

  /** Runs `operation`, then each moderation trigger twice for every document that it changed. */
  async function deliverEvents(operation) {
    const triggers = {
      moderationCases: functions.onCaseWritten,
      reports: functions.onReportResolved,
      users: functions.onUserRestricted,
    };
    const fetchDocuments = async () => {
      const results = await Promise.all(
        Object.keys(triggers).map((name) => db.collection(name).get()),
      );
      return results.flatMap(({ docs }) => docs);
    };
    const missingDocument = await db.doc('missing/document').get();
    const earlierDocuments = await fetchDocuments();
    await operation();
    for (const after of await fetchDocuments()) {
      const before = earlierDocuments.find(({ ref }) => ref.isEqual(after.ref)) ?? missingDocument;
      if (before.updateTime?.isEqual(after.updateTime)) continue;
      await triggers[after.ref.parent.id].run({ data: { before, after } });
      await triggers[after.ref.parent.id].run({ data: { before, after } });
    }
  }

  async function createReportEvent(reporterId, target, content = {}) {
    return backend.getCreateEvent(await createReport(db, reporterId, target, content));
  }

  return {
    ...backend,
    ...market,
    deliverEvents,
    createReportEvent,
    reportTarget: (target, reporterIds = BUYER_IDS, content = {}) =>
      deliverEvents(async () => {
        for (const id of reporterIds)
          await functions.onReportCreated.run(await createReportEvent(id, target, content));
      }),
    decideCase: (target, action, moderatorId = 'moderator') =>
      deliverEvents(() =>
        callFunction('decideCase', moderatorId, {
          caseId: buildCaseId(target),
          action,
          reason: 'spam',
        }),
      ),
    submitAppeal: (target, text = 'This is a mistake.', userId = target.targetOwnerId) =>
      callFunction('submitAppeal', userId, { caseId: buildCaseId(target), text }),
    fetchCase: (target) => backend.getData(`moderationCases/${buildCaseId(target)}`),
    async listNotificationKinds(userId) {
      const { docs } = await db
        .collection(`users/${userId}/notifications`)
        .orderBy('createdAt')
        .get();
      return docs.map((notification) => notification.get('kind'));
    },
    listEvidenceKeys: () =>
      [...backend.objectStore.objects.keys()].filter((key) => key.startsWith('evidence/')),
  };
}
