import { AppError } from '@cortile/domain';
import fc from 'fast-check';
import { writeMessage } from '../../../src/services/chat/messageService';
import { buildPhoto, buildText, setUpOutbox, uploadFile, waitUntil } from './outboxHarness';

const SEED = 20270107;
const MESSAGE_COUNT = 1000;
const THREAD_COUNT = 5;
const MAX_BACKLOG = 25;
const TIMEOUT_MS = 600_000;

const { createThread, fetchMessageIds, launchOutbox } = setUpOutbox();

const generateFlag = (period) => fc.nat(period - 1).map((value) => value === 0);

// Faults are planned per message, so the seed fixes them however the deliveries interleave.
const planArbitrary = fc.record({
  clientId: fc.uuid(),
  threadIndex: fc.nat(THREAD_COUNT - 1),
  isPhoto: generateFlag(4),
  uploadFailureCount: fc.nat(5),
  dropsRequest: generateFlag(8),
  dropsAcknowledgement: generateFlag(8),
  disconnects: generateFlag(20),
  restarts: generateFlag(25),
});

test(
  '1,000 messages survive disconnects, lost acknowledgements, upload failures and restarts',
  async () => {
    const plans = fc.sample(planArbitrary, { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true });
    const plansById = new Map(plans.map((plan) => [plan.clientId, plan]));
    const threadIds = await Promise.all(
      Array.from({ length: THREAD_COUNT }, (_, index) => createThread(`recipient${index}`)),
    );
    const faultCounts = { upload: 0, request: 0, acknowledgement: 0, disconnect: 0, restart: 0 };

    function injectFault(name, code) {
      faultCounts[name]++;
      throw new AppError(code, `Injected ${name} fault.`);
    }

    const faultyTransport = {
      async uploadFile(file, envelope) {
        if (plansById.get(file.id).uploadFailureCount-- > 0) injectFault('upload', 'upload_failed');
        return uploadFile(file, envelope);
      },
      async writeMessage(message) {
        const plan = plansById.get(message.clientId);
        if (plan.dropsRequest) {
          plan.dropsRequest = false;
          injectFault('request', 'unavailable');
        }
        await writeMessage(message);
        if (plan.dropsAcknowledgement) {
          plan.dropsAcknowledgement = false;
          injectFault('acknowledgement', 'unavailable');
        }
      },
    };
    let outbox = await launchOutbox(faultyTransport);

    /** Reconnects, again after each failed message, until at most `maxCount` are unsent. */
    async function drainOutbox(maxCount) {
      let isDrained = false;
      while (!isDrained) {
        await outbox.startDelivery();
        const failureCodes = outbox.store.getState().entries.map(({ failure }) => failure?.code);
        expect(failureCodes).not.toContain('not_allowed');
        await waitUntil(outbox, (statuses) => {
          isDrained = statuses.filter((status) => status !== 'sent').length <= maxCount;
          return isDrained || statuses.includes('failed');
        });
      }
    }

    for (const [index, plan] of plans.entries()) {
      if (index % MAX_BACKLOG === 0) await drainOutbox(MAX_BACKLOG / 2);
      const buildMessage = plan.isPhoto ? buildPhoto : buildText;
      await outbox.enqueueMessage(buildMessage(threadIds[plan.threadIndex], plan.clientId));
      if (plan.disconnects) {
        faultCounts.disconnect++;
        outbox.stopDelivery();
      }
      if (plan.restarts) {
        faultCounts.restart++;
        outbox.kill();
        outbox = await launchOutbox(faultyTransport);
      }
    }
    await drainOutbox(0);

    expect(plansById.size).toBe(MESSAGE_COUNT);
    expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(20);
    for (const [index, threadId] of threadIds.entries()) {
      const expectedIds = plans
        .filter((plan) => plan.threadIndex === index)
        .map((plan) => plan.clientId);
      expect(await fetchMessageIds(threadId)).toEqual(expectedIds);
    }
  },
  TIMEOUT_MS,
);
