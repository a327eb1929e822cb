import { backend, launchApp, setUpApp, waitForData, waitForRecords } from './support/app';
import { createThread } from './support/chat';
import { pressBack } from './support/device';
import {
  answerDialog,
  fillField,
  findControl,
  findLabelledElement,
  findText,
  pressControl,
  pressControls,
} from './support/user';

setUpApp();

describe('a student', () => {
  test('reports a listing, blocks its owner and unblocks them in Settings', async () => {
    await backend.createListing('room', 'bruno');
    await launchApp('anna');
    await pressControls(/^Bright single room/, 'Report', 'Send report');
    await findText('Choose a reason.');
    await fillField('Note (optional)', 'Asked for money first');
    await pressControls('Scam', 'Send report', 'Block Bruno');
    await waitForRecords('reports', [{ reason: 'scam', note: 'Asked for money first' }]);
    await pressControl('Go back');
    await findText('No places match');

    await pressControls('Profile', 'Settings', 'Blocked users', 'Unblock');
    await findText('You haven’t blocked anyone');
    await waitForData('users/bruno', { blockedByIds: [] });
  });

  test('finds their note again after closing the report sheet', async () => {
    await backend.createListing('room', 'bruno');
    await launchApp('anna', '/listings/room');
    await pressControl('Report');
    await fillField('Note (optional)', 'Asked for money first');
    await pressBack();
    await pressControl('Report');
    expect(await findLabelledElement('Note (optional)')).toHaveDisplayValue(
      'Asked for money first',
    );
  });

  test('blocks from a profile, which makes the chat read-only', async () => {
    const conversationId = await createThread([['bruno', 'Ciao']]);
    await launchApp('anna', `/chats/${conversationId}`);
    await pressControl('Bruno');
    await findText('Listings');
    await pressControl('Block');
    await answerDialog('Block Bruno?', 'Block');
    await findText('You blocked Bruno');
    await pressBack();
    await findText('This chat is read-only');
  });

  test('cannot open the moderation queue', async () => {
    await launchApp('anna', '/moderation');
    await findText('Only moderators can open the queue.');
  });
});

describe('a moderator', () => {
  beforeEach(async () => {
    await backend.createUser('elena', { displayName: 'Elena', role: 'moderator' });
    await backend.createListing('room', 'bruno');
    const caseId = await backend.createReport('anna', 'listing', 'room', 'bruno');
    await waitForData(`moderationCases/${caseId}`, { status: 'open' });
    await launchApp('elena', '/profile');
    await pressControls('Moderation queue', /^Bright single room/);
  });

  test('hides a listing, and restores it after its owner appeals', async () => {
    await pressControls('Open photo', 'Close', 'Hide target', 'Wrong info', 'Hide target');
    await findControl('Restore target');

    await launchApp('bruno', '/listings/room');
    await pressControl('See why or appeal');
    await findText('Reason: Wrong info');
    await fillField('Why is this a mistake?', 'The price is real');
    await pressControl('Send appeal');
    await findText('A moderator will read it and decide.');

    await launchApp('elena', '/moderation/listing_room');
    await findText('The price is real');
    await pressControls('Restore target', 'Restore target');
    await findText('Appeal accepted');
    await waitForData('housingListings/room', { status: 'active' });
  });

  test('suspends a user, who then sees only the reason and the appeal form', async () => {
    await pressControls('Suspend user', 'Suspend user');
    await findControl('Unsuspend');
    await pressBack();
    await pressControl('Suspensions');
    await findText('Suspended');

    await launchApp('bruno', '/market');
    await findText('Your account is suspended');
    await findText('Reason: Scam');
    await fillField('Why is this a mistake?', 'I own this flat');
    await pressControl('Send appeal');
    await findText('A moderator will read it and decide.');
  });
});
