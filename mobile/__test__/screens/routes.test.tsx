import path from 'node:path';
import { buildConversationId } from '@cortile/domain';
import { getMockContext } from 'expo-router/testing-library';
import { backend, launchApp, setUpApp, waitForData } from './support/app';
import { useAudioPlayer } from './support/fakes/audio';
import { findText, getForeground, pressControl, waitUntil } from './support/user';

const ROOM_TITLE = 'Bright single room near Sapienza';
const ROOM_CONTEXT = { contextType: 'listing', contextId: 'room' };
const CONVERSATION_ID = buildConversationId({ ...ROOM_CONTEXT, memberIds: ['anna', 'bruno'] });

// A route file without groups and extension, text that it shows once loaded, and how to open it.
const ROUTES = [
  ['+not-found', 'This page doesn’t exist', { url: '/no/such/page' }],
  ['boards/[id]/index', 'Notes for Calculus 1', { parameter: 'sapienza_general' }],
  ['boards/[id]/new', 'Your post', { parameter: 'sapienza_general' }],
  ['boards/index', 'General'],
  ['chats', 'Is it still free?'],
  ['chats/[id]', 'Is it still free?', { parameter: CONVERSATION_ID }],
  ['decisions/[id]', 'Hidden by a moderator', { parameter: 'item_replica' }],
  ['feed', 'Sunset from the Pincio'],
  ['hub', 'Notes for Calculus 1'],
  ['index', ROOM_TITLE],
  ['items/[id]/edit', 'Swap accepted', { parameter: 'lamp' }],
  ['items/[id]/index', 'Pending', { parameter: 'lamp' }],
  ['items/new', 'Enter 0 to give it away.'],
  ['legal/[name]', /Associazione Cortile/, { parameter: 'privacy', userId: null }],
  ['listings/[id]/edit', 'Price per month', { parameter: 'room' }],
  ['listings/[id]/index', 'Never pay before seeing the place', { parameter: 'room' }],
  ['listings/new', 'Price per month'],
  ['market', 'Desk lamp'],
  ['moderation/[id]', 'As it was reported', { parameter: 'item_replica', userId: 'elena' }],
  ['moderation/index', 'Nothing to review', { userId: 'elena' }],
  ['notifications', 'Anna made you an offer'],
  ['offers', 'Desk lamp', { userId: 'anna' }],
  ['posts/[id]', 'Che bello!', { parameter: 'vibe' }],
  ['posts/flashes/[id]', 'Coffee at five?', { parameter: 'flash' }],
  ['posts/hub/[id]', 'Notes for Calculus 1', { parameter: 'notes' }],
  ['posts/new', 'Caption (optional)'],
  ['posts/new-announcement', /^Every verified student/, { userId: 'elena' }],
  ['profile', ROOM_TITLE],
  ['renting-guide', 'See it, sign, then pay'],
  ['reports/[id]', 'We acted on your report', { parameter: 'item_replica', userId: 'anna' }],
  ['saved', 'No saved places'],
  ['settings/blocked-users', 'You haven’t blocked anyone'],
  ['settings/delete-account', 'Type DELETE to confirm'],
  ['settings/index', 'bruno@cortile.test'],
  ['settings/notifications', 'Notify me about'],
  ['settings/profile', 'Sapienza'],
  ['settings/verify-email', 'You’re verified'],
  ['unsubscribe', 'This link doesn’t work', { userId: null }],
  ['users/[id]', ROOM_TITLE, { parameter: 'bruno', userId: 'anna' }],
  ['welcome', 'Send code', { userId: null }],
];

setUpApp({ sharesDatabase: true });

beforeAll(async () => {
  await backend.createUser('elena', { role: 'moderator' });
  await backend.createListing('room', 'bruno');
  await backend.createItem('lamp', 'bruno');
  await backend.createOffer({ itemId: 'lamp', buyerId: 'anna', sellerId: 'bruno' });
  await backend.createPost('vibe', 'bruno');
  await backend.createPost('flash', 'bruno', { kind: 'flash', text: 'Coffee at five?' });
  await backend.createPost('notes', 'bruno', { kind: 'hub', text: 'Notes for Calculus 1' });
  await backend.createComment('vibe', 'anna');
  await backend.createConversation('anna', ROOM_CONTEXT, [['anna', 'Is it still free?']]);
  await backend.createItem('replica', 'bruno', { title: 'Replica watch' });
  const caseId = await backend.createReport('anna', 'item', 'replica', 'bruno');
  await waitForData(`moderationCases/${caseId}`, { status: 'open' });
  await backend.callFunction('decideCase', 'elena', { caseId, action: 'hide', reason: 'scam' });
  await waitForData(`reports/anna_${caseId}`, { status: 'actioned' });
});

test('every route file has a render test', () => {
  const routeNames = getMockContext(path.join(__dirname, '../../app'))
    .keys()
    .map((file) => file.replace(/^\.\/|\([^)]+\)\/|\.tsx$/g, ''))
    .filter((name) => !name.endsWith('_layout'));
  expect(ROUTES.map(([name]) => name).sort()).toEqual(routeNames.sort());
});

for (const [name, expectedText, { parameter, url, userId = 'bruno' } = {}] of ROUTES) {
  test(`a link starts the app on ${name}`, async () => {
    await launchApp(
      userId,
      url ?? `/${name.replace(/\/?index$/, '').replace(/\[\w+]/, parameter)}`,
    );
    await findText(expectedText);
    await waitUntil(() => expect(getForeground().queryAllByLabelText('Loading').length).toBe(0));
  });
}

test('a native module that throws shows the error boundary, and Retry recovers', async () => {
  function throwNativeError() {
    throw new Error('The audio service is unavailable.');
  }
  await console.error.withImplementation(jest.fn(), () =>
    useAudioPlayer.withImplementation(throwNativeError, async () => {
      await launchApp('bruno', `/chats/${CONVERSATION_ID}`);
      await findText('Something went wrong. Please try again.');
    }),
  );
  await pressControl('Retry');
  await findText(ROOM_TITLE);
});
