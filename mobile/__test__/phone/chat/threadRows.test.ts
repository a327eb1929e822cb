import { buildResponseId, MINUTE_MS } from '@cortile/domain';
import { buildThreadRows } from '../../../src/utils/chat/threadRows';

// Two minutes after local midnight, so a clock that is five minutes slow is on the day before.
const NOW = new Date(2027, 2, 10, 0, 2).getTime();

const buildMessage = (id, senderId, createdAt) => ({
  id,
  senderId,
  createdAt,
  type: 'text',
  text: id,
});
const buildEntry = (clientId, status = 'sending') => ({
  clientId,
  status,
  senderId: 'self',
  queuedAt: NOW - 5 * MINUTE_MS,
  content: { type: 'text', text: clientId },
});

test.each([0, 1, 2, 3])(
  'a slow clock keeps the order with %i of 3 messages stored',
  (storedCount) => {
    const ids = ['1', '2', '3'];
    const stored = ids
      .slice(0, storedCount)
      .map((id) => buildMessage(id, 'self', NOW + Number(id)));
    const rows = buildThreadRows(
      [buildMessage('received', 'other', NOW), ...stored].reverse(),
      ids.map((id) => buildEntry(id)),
      { userId: 'self', otherMemberReadAt: 0 },
    );
    expect(rows.map(({ content }) => content.text)).toEqual(['received', '1', '2', '3']);
    expect(rows.filter(({ startsDay }) => startsDay)).toHaveLength(1);
  },
);

test('each message has its status, and each day one separator', () => {
  const rows = buildThreadRows(
    [
      buildMessage('c', 'self', NOW + 1),
      buildMessage('b', 'self', NOW),
      buildMessage('a', 'other', NOW - 3 * MINUTE_MS),
    ],
    [buildEntry('d', 'failed'), buildEntry('e')],
    { userId: 'self', otherMemberReadAt: NOW },
  );
  expect(rows.map(({ status }) => status).join(' ')).toBe('received seen sent failed waiting');
  expect(rows.filter(({ startsDay }) => startsDay)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

const buildProposal = (id) => ({ id, createdAt: NOW, type: 'proposal' });
const buildResponse = (proposalId, decision) => ({
  id: buildResponseId({ proposalId, decision }),
  createdAt: NOW,
  type: 'response',
  proposalId,
  decision,
});

test.each([
  ['no answer', [buildProposal('a')], 'pending'],
  ['a proposal on an older page', [buildResponse('a', 'accepted')], 'accepted'],
  [
    'a cancellation',
    [buildProposal('a'), buildResponse('a', 'accepted'), buildResponse('a', 'cancelled')],
    'cancelled cancelled cancelled',
  ],
  [
    'a refusal and a new proposal',
    [buildProposal('a'), buildResponse('a', 'declined'), buildProposal('b')],
    'declined declined pending',
  ],
  [
    'an acceptance that arrives after a new proposal',
    [buildProposal('a'), buildProposal('b'), buildResponse('a', 'accepted')],
    'superseded pending superseded',
  ],
])('meeting statuses with %s', (_name, messages, expected) => {
  const rows = buildThreadRows(messages.reverse(), [], { userId: 'self', otherMemberReadAt: 0 });
  expect(rows.map(({ meetingStatus }) => meetingStatus).join(' ')).toBe(expected);
});
