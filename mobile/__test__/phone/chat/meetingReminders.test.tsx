import { DAY_MS, HOUR_MS, MINUTE_MS, toMeeting } from '@cortile/domain';
import notifee, { TriggerType } from '@notifee/react-native';
import { act, renderHook } from '@testing-library/react-native';
import { buildProposal } from '../../../../dev/seed/builders/proposal';
import { useMeetingReminders } from '../../../src/hooks/chat/useMeetingReminders';
import { useCurrentUser } from '../../../src/hooks/profile/useCurrentUser';
import { useLiveQuery } from '../../../src/hooks/useLiveQuery';
import { cancelAllNotifications } from '../../../src/services/notifications/localNotifications';

jest.mock('../../../src/services/chat/conversationService', () => ({
  observeUpcomingMeetings: () => null,
}));
jest.mock('../../../src/hooks/notifications/useVisiblePath', () => ({ useVisiblePath: () => '/' }));
jest.mock('../../../src/hooks/profile/useCurrentUser', () => ({ useCurrentUser: jest.fn() }));
jest.mock('../../../src/hooks/useLiveQuery', () => ({ useLiveQuery: jest.fn() }));

const NOW = new Date(2027, 2, 10, 17, 30).getTime();
const USER = { id: 'anna', blockedIds: [], blockedByIds: [], disabledNotifications: [] };
const triggersById = new Map();

const buildMeeting = (proposalId, startsAt = NOW + DAY_MS) =>
  toMeeting(proposalId, buildProposal({ startsAt, place: 'Via Roma 1' }));

function setState(meeting, userFields = {}) {
  useCurrentUser.mockReturnValue({ ...USER, ...userFields });
  const conversation = { id: 'thread', memberIds: ['anna', 'bruno'], context: null, meeting };
  useLiveQuery.mockReturnValue({ data: meeting ? [conversation] : [] });
}

const flushTasks = () => act(() => jest.advanceTimersByTimeAsync(0));

async function renderReminders() {
  setState(buildMeeting('first'));
  const hook = renderHook(useMeetingReminders);
  // The first flush delivers the permission, and the second the schedule.
  await flushTasks();
  await flushTasks();
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  triggersById.clear();
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggersById.keys()]);
  notifee.cancelNotification.mockImplementation(async (id) => triggersById.delete(id));
  notifee.cancelAllNotifications.mockImplementation(async () => triggersById.clear());
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    triggersById.set(notification.id, { notification, trigger }),
  );
});
afterEach(() => jest.useRealTimers());

test('an agreed meeting has a default trigger one hour ahead, which opens its thread', async () => {
  await renderReminders();
  const { notification, trigger } = triggersById.get('meeting/thread/first');
  expect(trigger).toEqual({ type: TriggerType.TIMESTAMP, timestamp: NOW + DAY_MS - HOUR_MS });
  expect(notification).toMatchObject({
    title: expect.stringMatching(/^Viewing · Thu,? 11 Mar, 17:30$/),
    body: 'Via Roma 1',
    data: { userId: 'anna', path: '/chats/thread' },
  });
});

test.each([
  ['a cancellation', null, {}, []],
  ['another agreement', buildMeeting('second'), {}, ['meeting/thread/second']],
  ['an agreement for the next hour', buildMeeting('second', NOW + 30 * MINUTE_MS), {}, []],
  ['a block', buildMeeting('first'), { blockedByIds: ['bruno'] }, []],
  ['disabling the category', buildMeeting('first'), { disabledNotifications: ['messages'] }, []],
])('%s removes the reminder', async (_name, meeting, userFields, expectedIds) => {
  const { rerender } = await renderReminders();
  expect(triggersById.size).toBe(1);
  setState(meeting, userFields);
  rerender();
  await flushTasks();
  expect([...triggersById.keys()]).toEqual(expectedIds);
});

test('cancelling all at sign-out includes a reminder that is being scheduled', async () => {
  const { rerender } = await renderReminders();
  setState(buildMeeting('second'));
  rerender();
  await cancelAllNotifications();
  await flushTasks();
  expect(triggersById.size).toBe(0);
});
