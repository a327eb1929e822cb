import { callables } from '@cortile/domain';
import { dumpDatabase } from './support/databaseScan';
import { getOutcome, setUpFunctions } from './support/functionsHarness';

const { db, functions, mails, callFunction, createUser } = setUpFunctions();

// Each name is also that caller's uid. `newcomer` has signed in, but not finished Profile setup.
const MODERATORS = ['moderator'];
const ACTIVE = ['student', ...MODERATORS];
const ACTIVE_OR_NEW = [...ACTIVE, 'newcomer'];
const ACTIVE_OR_SUSPENDED = [...ACTIVE, 'suspended'];
const EVERYONE = [...ACTIVE, 'newcomer', 'suspended', 'deleted', 'signedOut'];

const OFFER_TARGET = { itemId: 'missing', buyerId: 'buyer', expectedCreatedAt: 1 };
const PROFILE = { displayName: 'Ada', city: 'rome', universityId: null, avatarUrl: null };
const getEmail = (caller) => `${caller}.new@studenti.uniroma1.it`;

/** A row is the allowed callers, a caller's well-formed request, and the outcome when allowed. */
const ROWS = {
  acceptOffer: [ACTIVE, () => OFFER_TARGET, 'not_found'],
  blockUser: [ACTIVE, () => ({ userId: 'other' }), 'ok'],
  createAnnouncement: [
    MODERATORS,
    () => ({ postId: 'a', universityId: 'sapienza', text: 'Hi' }),
    'ok',
  ],
  createFlash: [ACTIVE, (caller) => ({ postId: caller, text: 'Hi', photos: [] }), 'ok'],
  createMediaUpload: [
    ACTIVE_OR_NEW,
    (caller) => ({ key: `public/${caller}/a.jpg`, size: 1 }),
    'ok',
  ],
  decideCase: [
    MODERATORS,
    () => ({ caseId: 'missing', action: 'hide', reason: 'spam' }),
    'not_found',
  ],
  declineOffer: [ACTIVE, () => OFFER_TARGET, 'not_found'],
  deleteAccount: [ACTIVE_OR_SUSPENDED, () => ({ confirmation: 'DELETE' }), 'ok'],
  deleteMedia: [ACTIVE_OR_NEW, (caller) => ({ url: `memory://public/${caller}/a.jpg` }), 'ok'],
  exportAccountData: [ACTIVE_OR_SUSPENDED, () => ({ cursor: null }), 'ok'],
  getEvidenceUrls: [MODERATORS, () => ({ caseId: 'missing' }), 'not_found'],
  getMediaDownloadUrls: [ACTIVE, () => ({ urls: ['memory://hubs/other/sapienza/a.jpg'] }), 'ok'],
  getOrCreateBoard: [ACTIVE, () => ({ name: 'Analisi 1' }), 'ok'],
  getOrCreateConversation: [ACTIVE, () => ({ contextType: 'none', recipientId: 'other' }), 'ok'],
  getOwnCase: [ACTIVE, () => ({ caseId: 'missing' }), 'not_found'],
  getServerTime: [ACTIVE, () => ({}), 'ok'],
  markConversationRead: [
    ACTIVE,
    (caller) => ({ conversationId: caller, messageId: 'missing' }),
    'not_found',
  ],
  markItemSold: [ACTIVE, () => ({ itemId: 'missing' }), 'not_found'],
  releaseReservation: [ACTIVE, () => OFFER_TARGET, 'not_found'],
  requestSignInCode: [EVERYONE, (caller) => ({ email: getEmail(caller) }), 'ok'],
  requestUniversityCode: [ACTIVE, (caller) => ({ email: getEmail(caller) }), 'ok'],
  saveProfile: [ACTIVE_OR_NEW, () => ({ ...PROFILE, locale: 'en' }), 'ok'],
  submitAppeal: [
    ACTIVE_OR_SUSPENDED,
    () => ({ caseId: 'missing', text: 'It is my own room.' }),
    'not_found',
  ],
  unblockUser: [ACTIVE, () => ({ userId: 'other' }), 'ok'],
  unsubscribeFromEmails: [
    EVERYONE,
    () => ({ userId: 'other', token: '0'.repeat(64) }),
    'not_allowed',
  ],
  verifySignInCode: [
    EVERYONE,
    (caller) => ({ email: getEmail(caller), code: '123456' }),
    'expired',
  ],
  verifyUniversityEmail: [
    ACTIVE,
    (caller) => ({ email: getEmail(caller), code: '123456' }),
    'expired',
  ],
};

/** Non-objects, and `request` with each field in turn of a type that no field accepts. */
function listMalformedRequests(request) {
  const fieldVariants = Object.keys(request).map((field) => ({ ...request, [field]: [[true]] }));
  return [undefined, null, 'text', 7, ...fieldVariants];
}

beforeEach(() =>
  Promise.all([
    createUser('student', { verified: true }),
    createUser('moderator', { verified: true, role: 'moderator' }),
    // The role must grant nothing during a suspension.
    createUser('suspended', { verified: true, role: 'moderator', status: 'suspended' }),
    createUser('other'),
    db.doc('users/deleted').set({ status: 'deleted' }),
    db
      .doc('emailIndex/new')
      .set({ purpose: 'signIn', email: 'n@cortile.test', userId: 'newcomer' }),
    ...EVERYONE.map((id) => db.doc(`conversations/${id}`).set({ memberIds: [id, 'other'] })),
  ]),
);

test('every deployed callable has a contract and a row', () => {
  const names = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
  expect(Object.keys(ROWS).sort()).toEqual(names.sort());
  expect(Object.keys(callables).sort()).toEqual(names);
});

test.each(Object.entries(ROWS))(
  '%s admits only its callers and well-formed input, and a refusal writes nothing',
  async (name, [allowedCallers, buildRequest, expectedOutcome]) => {
    async function expectOutcome(caller, request, outcome) {
      const call = callFunction(name, caller === 'signedOut' ? null : caller, request);
      expect([caller, request, await getOutcome(call)]).toEqual([caller, request, outcome]);
    }

    const initialDump = await dumpDatabase(db);
    for (const caller of EVERYONE) {
      const request = buildRequest(caller);
      if (allowedCallers.includes(caller)) {
        for (const malformedRequest of listMalformedRequests(request)) {
          await expectOutcome(caller, malformedRequest, 'invalid_input');
        }
      } else {
        const refusal = caller === 'signedOut' ? 'unauthenticated' : 'not_allowed';
        await expectOutcome(caller, request, refusal);
      }
    }
    expect(await dumpDatabase(db)).toEqual(initialDump);
    expect(mails).toEqual([]);

    for (const caller of allowedCallers) {
      await expectOutcome(caller, buildRequest(caller), expectedOutcome);
    }
  },
);
