import { MINUTE_MS } from '@cortile/domain';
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
