import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { buildProposal } from '../../../dev/seed/builders/proposal';
import { backend, launchApp, setUpApp, waitForData, waitForRecords } from './support/app';
import { createThread, openThread } from './support/chat';
import {
  pressBack,
  pressNotification,
  setAppState,
  setConnectivity,
  setKeyboardVisibility,
} from './support/device';
import {
  answerDialog,
  fillField,
  findControl,
  findText,
  getForeground,
  pressControl,
  pressControls,
  waitForTextRemoval,
  waitUntil,
} from './support/user';

setUpApp();

async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

describe('a thread', () => {
  test('starts from a listing, and shows replies and read receipts live', async () => {
    await backend.createListing('room', 'bruno');
    await launchApp('anna', '/chats');
    await pressControls('Browse places', /^Bright single room/, 'Message poster');
    await sendText('Is it still free?');
    await findText(/Sent$/);
    const [{ id }] = await waitForRecords('conversations', [{ unread: { bruno: 1 } }]);

    await launchApp('bruno');
    await pressControls('Chats, 1 unread', 'Is it still free?');
    await waitForData(`conversations/${id}`, { unread: { bruno: 0 } });
    await pressControls('Message options', 'Copy');
    await waitUntil(() => expect(setStringAsync).toHaveBeenCalledWith('Is it still free?'));

    await launchApp('anna', `/chats/${id}`);
    await findText(/Seen$/);
    await backend.createMessage(id, 'reply', 'bruno', 'It is!');
    await findText('It is!');
    await pressControl('What are the bills?');
    await findText('They read it in their language');
    await pressControl(/^Bright single room/);
    await findText('Never pay before seeing the place');
  });

  test('queues offline across a restart, and sends each remaining message once', async () => {
    const { conversationId, messagesPath } = await openThread();
    await findText('No messages yet');
    setConnectivity(false);
    await sendText('First');
    await sendText('Second');
    await pressControl('Message options', { index: 1 });
    await pressControl('Discard');
    await answerDialog('Discard this message?', 'Discard');
    await waitForTextRemoval('Second');
    await findText(/Sending…/);
    expect(await backend.listRecords(messagesPath)).toEqual([]);

    await launchApp('anna', `/chats/${conversationId}`);
    setConnectivity(true);
    await findText(/Sent$/);
    await waitForRecords(messagesPath, [{ text: 'First' }]);
  });

  test('shows a refused message as failed, and sends it on Retry', async () => {
    const { messagesPath } = await openThread();
    await findText('No messages yet');
    setConnectivity(false);
    await sendText('Ciao');
    await backend.callFunction('blockUser', 'bruno', { userId: 'anna' });
    setConnectivity(true);
    await findText('This message wasn’t sent');

    await backend.callFunction('unblockUser', 'bruno', { userId: 'anna' });
    await pressControl('Retry');
    await waitForRecords(messagesPath, [{ text: 'Ciao' }]);
  });

  test('warns of a scam, and reports the message', async () => {
    await openThread([['bruno', 'Send the deposit by Western Union.']]);
    await findText('This looks like a common scam');
    await pressControls('Message options', 'Report', 'Scam', 'Send report', 'Done');
    await waitForRecords('moderationCases', [{ targetType: 'message', targetOwnerId: 'bruno' }]);
  });

  test('loads earlier messages on request', async () => {
    await openThread(Array.from({ length: 32 }, (_, index) => ['anna', `Line ${index}`]));
    await findText('Line 31');
    await pressControl('Earlier messages');
    await waitForTextRemoval('Earlier messages');
  });
});

describe('a meeting', () => {
  test('once accepted schedules a reminder and shares a calendar file, until called off', async () => {
    const proposal = buildProposal();
    const { conversationId } = await openThread([['bruno', proposal]]);
    await pressControl('Accept');
    await waitUntil(() => expect(notifee.createTriggerNotification).toHaveBeenCalled());
    const [, { timestamp }] = notifee.createTriggerNotification.mock.lastCall;
    expect(timestamp).toBeLessThan(proposal.startsAt);

    await findControl('Meeting options');
    setKeyboardVisibility(true);
    expect(getForeground().queryAllByLabelText('Meeting options').length).toBe(0);
    setKeyboardVisibility(false);
    await pressControls('Meeting options', 'Add to calendar');
    await waitUntil(() => expect(shareAsync).toHaveBeenCalled());
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('LOCATION:Via dei Volsci');

    await pressControls('Meeting options', 'Call it off');
    await answerDialog('Call off this meeting?', 'Call it off');
    await findText('Meeting called off');
    await waitForData(`conversations/${conversationId}`, { meeting: null });
  });

  test('can be answered with another time', async () => {
    await openThread([['bruno', buildProposal()]]);
    await pressControl('Propose another time');
    await fillField('Time', '6.30');
    await pressControl('Send proposal');
    await findText(/^Morning or afternoon/);
    await fillField('Time', '18.30');
    await pressControl('Send proposal');
    await findText('Replaced');
    await findControl('Call it off');
  });
});

describe('notifications', () => {
  test('a message in the background raises an alert that opens its thread', async () => {
    const conversationId = await createThread([['bruno', 'Ciao']]);
    await waitForData(`conversations/${conversationId}`, { unread: { anna: 1 } });
    await launchApp('anna');
    await findControl('Chats, 1 unread');
    setAppState('background');
    await backend.createMessage(conversationId, 'reply', 'bruno', 'Come at five');
    await waitUntil(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(notification).toMatchObject({
      title: expect.stringContaining('Bruno'),
      body: 'Come at five',
    });

    setAppState('active');
    pressNotification(notification);
    await findText('Come at five');
    await waitUntil(() => expect(notifee.cancelNotification).toHaveBeenCalledWith(notification.id));
  });

  test('the inbox opens an entry’s target, and marks the rest as read', async () => {
    await backend.createItem('bike', 'anna', { title: 'City bike' });
    await backend.createNotification('anna');
    const staleFields = { kind: 'listingStale', targetType: 'listing', actorId: null };
    await backend.createNotification('anna', { id: 'stale', ...staleFields });
    await launchApp('anna');
    await pressControls('Notifications, 2 unread', 'Bruno made you an offer');
    await findControl('Mark sold');
    await waitForRecords('users/anna/notifications', [{ isRead: true }, { isRead: false }]);
    await pressBack();
    await pressControl('Mark all as read');
    await waitForRecords('users/anna/notifications', [{ isRead: true }, { isRead: true }]);
  });

  test('a refused permission links to system settings, and a switch is saved', async () => {
    const getDeniedSettings = async () => ({ authorizationStatus: AuthorizationStatus.DENIED });
    notifee.requestPermission.mockImplementationOnce(getDeniedSettings);
    await notifee.getNotificationSettings.withImplementation(getDeniedSettings, async () => {
      await launchApp('anna', '/settings');
      await pressControls('Notifications', 'Turn on alerts', 'Open settings');
    });
    expect(Linking.openSettings).toHaveBeenCalled();
    setAppState('background');
    setAppState('active');
    await waitForTextRemoval('Alerts are off on this device');

    await pressControl('Messages', { checked: true });
    await waitForData('users/anna', { disabledNotifications: ['messages'] });
  });

  test('the link in an e-mail unsubscribes without signing in', async () => {
    await launchApp(null, backend.getUnsubscribePath('anna'));
    await pressControl('Unsubscribe');
    await findText('You’re unsubscribed');
    await waitForData('users/anna', { disabledNotifications: ['email'] });
  });
});
