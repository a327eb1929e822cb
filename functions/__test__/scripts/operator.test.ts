import { buildPostDocument } from '../../../dev/seed/builders/post';
import universities from '../../data/universities.json';
import { runOperatorCommand } from '../../scripts/runOperatorCommand';
import { ensureBoard } from '../../src/hub/ensureBoard';
import { setUpFunctions } from '../support/functionsHarness';

const { db, createUser, getData, seedBulk } = setUpFunctions();

const runCommand = (...args) => runOperatorCommand(args, { getDb: () => db, environment: {} });

test('seeds the reference data, and restores it when repeated', async () => {
  await db.recursiveDelete(db.collection('universities'));
  await runCommand('seed-reference-data');
  await db.doc('universities/sapienza').update({ emailDomains: [] });
  await runCommand('seed-reference-data');

  expect((await db.collection('universities').get()).size).toBe(universities.length);
  expect((await getData('universities/sapienza')).emailDomains).toEqual(['studenti.uniroma1.it']);
});

test('grants and revokes the moderator role of one account and changes nothing else', async () => {
  await Promise.all([createUser('anna'), createUser('bruno')]);
  const student = await getData('users/anna');

  expect(await runCommand('grant-moderator', ' Anna@Cortile.test ')).toBe(
    'User anna now has the role moderator.',
  );
  expect(await getData('users/anna')).toEqual({ ...student, role: 'moderator' });
  expect((await getData('users/bruno')).role).toBe('student');

  await runCommand('revoke-moderator', 'anna@cortile.test');
  expect(await getData('users/anna')).toEqual(student);
});

test('finds an account by its sign-in address only', async () => {
  const { verifiedEmail } = await createUser('anna', { verified: true });
  await expect(runCommand('grant-moderator', verifiedEmail)).rejects.toThrow('No account signs in');
});

test('refuses an account without a profile', async () => {
  const { email } = await createUser('anna');
  await db.doc('users/anna').delete();
  await expect(runCommand('grant-moderator', email)).rejects.toThrow('Profile setup');
});

test('revokes the role of a suspended account but does not grant it', async () => {
  const { email } = await createUser('anna', { status: 'suspended', role: 'moderator' });
  await runCommand('revoke-moderator', email);
  await expect(runCommand('grant-moderator', email)).rejects.toThrow('status suspended');
  expect((await getData('users/anna')).role).toBe('student');
});

test('removes one university’s board, and moves its posts to General', async () => {
  const board = await ensureBoard(db, 'sapienza', 'Probabilità');
  const namesake = await ensureBoard(db, 'unicas', 'Probabilità');
  const post = { ...buildPostDocument('anna'), boardId: board.id };
  await seedBulk(201, (index) => [`posts/${index}`, post]);
  await db.doc('posts/other').set({ ...post, boardId: namesake.id });

  expect(await runCommand('remove-board', 'sapienza', ' PROBABILITA ')).toContain('201 post(s)');
  expect(await getData(`boards/${board.id}`)).toBeUndefined();
  const movedPosts = await db.collection('posts').where('boardId', '==', 'sapienza_general').get();
  expect(movedPosts.size).toBe(201);
  expect(await getData(`boards/${namesake.id}`)).toBeDefined();
});

test('refuses to remove a default or unknown board', async () => {
  await expect(runCommand('remove-board', 'sapienza', 'Generale')).rejects.toThrow('default board');
  await expect(runCommand('remove-board', 'sapienza', 'Fisica')).rejects.toThrow('no board named');
  expect(await getData('boards/sapienza_general')).toBeDefined();
});

test.each([[[]], [['promote']], [['grant-moderator']], [['grant-moderator', 'a@b.it', 'c@d.it']]])(
  'prints the usage for the arguments %j',
  (args) => expect(runCommand(...args)).rejects.toThrow('grant-moderator <email>'),
);

test('names the settings that configure-bucket lacks', () =>
  expect(runCommand('configure-bucket')).rejects.toThrow('S3_BUCKET_URL is missing'));
