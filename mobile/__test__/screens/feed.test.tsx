import { HOUR_MS } from '@cortile/domain';
import { setStringAsync } from 'expo-clipboard';
import {
  backend,
  getMailedCode,
  launchApp,
  setUpApp,
  waitForData,
  waitForRecords,
} from './support/app';
import { pressBack } from './support/device';
import { setPickerResult } from './support/fakes/imagePicker';
import {
  answerDialog,
  fillField,
  findControl,
  findText,
  pressControl,
  pressControls,
  waitForTexts,
  waitUntil,
} from './support/user';

setUpApp();

describe('the feed', () => {
  test('a Vibe is posted from the camera, and deleted from its menu', async () => {
    await launchApp('anna');
    setPickerResult('camera');
    await pressControls('Feed', 'Share a Vibe', 'Take a photo');
    await fillField('Caption (optional)', 'First day on campus');
    await findControl('Photo 1 of 1');
    await pressControls('Post Vibe', 'First day on campus');
    await findText(/^No comments yet/);
    await pressControls('Post options', 'Delete');
    await answerDialog('Delete this post?', 'Delete');
    await findText('No Vibes yet');
    await waitForRecords('posts', []);
    await waitUntil(() => expect(backend.objects.size).toBe(0));
  });

  test('likes and comments update the counts', async () => {
    await backend.createPost('vibe', 'bruno', { createdAt: Date.now() - 3 * HOUR_MS });
    await launchApp('anna', '/feed');
    await pressControl('Like, 0 likes');
    await waitForData('posts/vibe', { likeCount: 1 });
    await pressControl('Comment, 0 comments');
    await fillField('Add a comment', 'Che bello!');
    await pressControl('Send comment');
    await findControl('Comment, 1 comment');
    await waitForData('posts/vibe', { likeCount: 1, commentCount: 1 });

    await pressControls('Unlike, 1 like', 'Comment options', 'Copy text');
    await waitUntil(() => expect(setStringAsync).toHaveBeenCalledWith('Che bello!'));
    await pressControls('Comment options', 'Delete');
    await answerDialog('Delete this comment?', 'Delete');
    await findText(/^No comments yet/);
    await waitForData('posts/vibe', { likeCount: 0, commentCount: 0 });
  });

  test('a profile lists hub posts only for students of that hub', async () => {
    await backend.createPost('vibe', 'bruno', { text: 'Post in the feed' });
    await backend.createPost('notes', 'bruno', { kind: 'hub', text: 'Post in the hub' });
    await launchApp('bruno', '/profile');
    await pressControl('Posts');
    await waitForTexts(/^Post in/, ['Post in the feed', 'Post in the hub']);

    await launchApp('anna', '/users/bruno');
    await pressControl('Posts');
    await waitForTexts(/^Post in/, ['Post in the feed']);
    await pressControl('Message');
    await findText('No messages yet');
  });

  test('the Flash strip and viewer hold only unexpired notes', async () => {
    for (const ageHours of [2, 25]) {
      const fields = {
        text: `Note from ${ageHours} h`,
        createdAt: Date.now() - ageHours * HOUR_MS,
      };
      await backend.createPost(`flash-${ageHours}`, 'bruno', { kind: 'flash', ...fields });
    }
    await launchApp('anna', '/feed');
    await pressControl('New Flash');
    await fillField('Note', 'Note from now');
    await pressControl('Post Flash');
    await waitForTexts(/^Note from/, ['Note from now', 'Note from 2 h']);

    await pressControls('Note from now', 'Next Flash');
    await findText('2 / 2');
    await findText('Note from 2 h');
    await pressControl('Previous Flash');
    await findText('1 / 2');
    await pressControl('Close');
    await findControl('New Flash');
  });
});

describe('the hub', () => {
  test('a code sent to a university address unlocks it', async () => {
    await backend.createPost('notes', 'bruno', { kind: 'hub', text: 'Notes for Calculus 1' });
    await launchApp('anna', '/feed');
    await pressControls('University hub', 'Verify');
    await fillField('University email', 'anna@example.com');
    await pressControl('Send code');
    await findText(/^Use an address that ends in/);
    await fillField('University email', 'anna@studenti.uniroma1.it');
    await pressControl('Send code');
    await findText(/^We sent a 6-digit code/);
    await fillField('Code', getMailedCode());
    await pressControl('Open the Hub');
    await findText('Notes for Calculus 1');
    await findControl('Hub', { role: 'tab', selected: true });
  });

  test('a verified student adds a board and posts a private photo to it', async () => {
    await launchApp('bruno');
    await pressControls('Hub', 'Find or add');
    await fillField('Search a course or subject', 'Fisica 2');
    await findText('No board matches');
    await pressControls('New board', 'Add board');
    await findText('No posts yet');
    setPickerResult('library');
    await pressControls('New board post', 'Choose from library');
    await fillField('Your post', 'Who has the slides?');
    await findControl('Photo 1 of 1');
    await pressControl('Post');
    await findControl('Who has the slides?');
    await waitForRecords('posts', [
      { universityId: 'sapienza', photos: [expect.stringContaining('hubs/bruno/sapienza/')] },
    ]);
  });

  test('a moderator’s announcement reaches that university', async () => {
    await backend.createUser('elena', { role: 'moderator', universityId: null });
    await launchApp('elena', '/profile');
    await pressControls('Post an announcement', /^University:/, 'Sapienza');
    await fillField('Announcement', 'The library closes at six');
    await pressControl('Post');
    await waitForRecords('posts', [{ isAnnouncement: true }]);
    await findText('Announcement posted');

    await launchApp('bruno', '/hub');
    await pressControl('The library closes at six');
    await findText('Comments');
    await pressBack();
    await pressControl('See all');
    await findControl('Like, 0 likes');
  });
});
