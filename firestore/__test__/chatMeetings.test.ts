import {
  buildResponse,
  buildResponseId,
  DAY_MS,
  listSuggestedPresets,
  MAX_MEETING_LEAD_DAYS,
  MEETING_KINDS,
  MEETING_PLACE_LENGTH,
  toMeeting,
} from '@cortile/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { buildUser } from '../../dev/seed/accounts';
import { buildMessageDocument } from '../../dev/seed/builders/conversation';
import { buildProposal } from '../../dev/seed/builders/proposal';
import { isAllowed, setUpRules } from './support/rulesHarness';

const MESSAGES_PATH = 'conversations/thread/messages';
const PROPOSAL = buildProposal();

const { getDatabase, listAllowedCallers, seedDocuments } = setUpRules(() => ({
  'users/proposer': buildUser({ id: 'proposer' }),
  'conversations/thread': { memberIds: ['owner', 'proposer'] },
  [`${MESSAGES_PATH}/proposal`]: buildMessageDocument('thread', 'proposal', 'proposer', PROPOSAL),
  [`${MESSAGES_PATH}/text`]: buildMessageDocument('thread', 'text', 'proposer', 'Hello'),
}));

function createMessage(db, senderId, clientId, content) {
  return setDoc(doc(db, MESSAGES_PATH, clientId), {
    ...buildMessageDocument('thread', clientId, senderId, content),
    createdAt: serverTimestamp(),
  });
}

const canSend = (senderId, clientId, content) =>
  isAllowed(createMessage(getDatabase(senderId), senderId, clientId, content));

const buildDecision = (decision) => buildResponse(toMeeting('proposal', PROPOSAL), decision);

const canRespond = (senderId, decision) =>
  canSend(senderId, buildResponseId(buildDecision(decision)), buildDecision(decision));

const questions = listSuggestedPresets('listing', false, []);
const presetIds = [...questions, ...listSuggestedPresets('listing', true, questions)];

test('allows every preset and every kind of proposal', async () => {
  for (const presetId of presetIds) {
    expect(await canSend('owner', presetId, { type: 'preset', presetId })).toBe(true);
  }
  for (const kind of MEETING_KINDS) {
    expect(await canSend('owner', kind, buildProposal({ kind }))).toBe(true);
  }
});

const getTimeAfterLimit = (dayCount) => Date.now() + (MAX_MEETING_LEAD_DAYS + dayCount) * DAY_MS;

test.each([
  ['the longest place', true, { place: 'a'.repeat(MEETING_PLACE_LENGTH.max) }],
  ['the latest start', true, { startsAt: getTimeAfterLimit(1) }],
  ['a start that passed in the outbox', true, { startsAt: Date.now() - DAY_MS }],
  ['a longer place', false, { place: 'a'.repeat(MEETING_PLACE_LENGTH.max + 1) }],
  ['a blank place', false, { place: ' ' }],
  ['a later start', false, { startsAt: getTimeAfterLimit(3) }],
  ['a start as text', false, { startsAt: '17:30' }],
  ['an unknown kind', false, { kind: 'dinner' }],
  ['its own decision', false, { decision: 'accepted' }],
])('a proposal with %s is allowed: %s', async (_name, expected, fields) => {
  expect(await canSend('owner', 'new', buildProposal(fields))).toBe(expected);
});

const ACCEPTANCE = buildDecision('accepted');

test.each([
  ['an unknown preset', 'new', { type: 'preset', presetId: 'payNow' }],
  ['a preset with text', 'new', { type: 'preset', presetId: 'visit', text: 'Pay now' }],
  ['the hidden type', 'new', { type: 'hidden' }],
  ['the removed type', 'new', { type: 'removed' }],
  ['text under the id of an answer', 'proposal-answer', 'Hello'],
  ['text under the id of a cancellation', 'proposal-cancellation', 'Hello'],
  ['an answer under a free id', 'new', ACCEPTANCE],
  ['an answer under the id of a cancellation', 'proposal-cancellation', ACCEPTANCE],
  ['an answer to a text', 'text-answer', { ...ACCEPTANCE, proposalId: 'text' }],
  ['an answer to no message', 'missing-answer', { ...ACCEPTANCE, proposalId: 'missing' }],
  ['an answer with another time', 'proposal-answer', { ...ACCEPTANCE, startsAt: 1 }],
  ['an answer with another kind', 'proposal-answer', { ...ACCEPTANCE, kind: 'handover' }],
  ['an unknown decision', 'proposal-answer', buildDecision('maybe')],
])('denies %s', async (_name, clientId, content) => {
  expect(await canSend('owner', clientId, content)).toBe(false);
});

test('only the other member answers a proposal, once', async () => {
  expect(await canRespond('proposer', 'accepted')).toBe(false);
  expect(await canRespond('owner', 'declined')).toBe(true);
  expect(await canRespond('owner', 'accepted')).toBe(false);
});

test('only an active member accepts', async () => {
  const acceptProposal = (db, id) => createMessage(db, id, 'proposal-answer', ACCEPTANCE);
  expect(await listAllowedCallers(acceptProposal)).toEqual(['owner']);
});

test('a blocked member cannot accept', async () => {
  await seedDocuments({ 'users/owner': buildUser({ id: 'owner', blockedByIds: ['proposer'] }) });
  expect(await canRespond('owner', 'accepted')).toBe(false);
});

test.each([
  ['owner', 'proposer'],
  ['proposer', 'owner'],
])('%s cancels an accepted proposal, and %s cannot repeat that', async (firstId, secondId) => {
  expect(await canRespond('owner', 'accepted')).toBe(true);
  expect(await canRespond(firstId, 'cancelled')).toBe(true);
  expect(await canRespond(secondId, 'cancelled')).toBe(false);
});
