import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import {
  backend,
  changeSession,
  getMailedCode,
  launchApp,
  setUpApp,
  waitForData,
  waitForRecords,
} from './support/app';
import { pressBack, setConnectivity } from './support/device';
import { failUploads, listAttachmentFiles, restoreUploads } from './support/fakes/fileSystem';
import { setPickerResult } from './support/fakes/imagePicker';
import {
  answerDialog,
  fillField,
  findControl,
  findText,
  pressControl,
  pressControls,
  waitUntil,
} from './support/user';

setUpApp();

test('a new student signs in, sets up a profile and arrives at the link they opened', async () => {
  await backend.createListing('room', 'bruno');
  await launchApp(null, '/listings/room');
  await fillField('Email', 'carla');
  await pressControl('Send code');
  await findText(/^Enter one email address/);
  await fillField('Email', ' Carla@Example.com ');
  await pressControl('Send code');
  await findControl(/^Resend in/, { disabled: true });
  await fillField('Code', getMailedCode() === '000000' ? '111111' : '000000');
  await findText('That code is wrong. 4 attempts left.');
  await fillField('Code', getMailedCode());

  await fillField('Display name', 'Carla');
  await pressControls('Rome', 'Continue');
  await findText(/^Choose your university/);
  setPickerResult('camera');
  failUploads();
  await pressControls(/^University:/, 'Sapienza', 'Add a photo', 'Take a photo');
  await findControl('Retry upload');
  restoreUploads();
  await pressControls('Retry upload', 'Continue');

  await findControl('Message poster');
  expect(await backend.listRecords('users')).toContainEqual(
    expect.objectContaining({
      email: 'carla@example.com',
      universityId: 'sapienza',
      avatarUrl: expect.stringMatching(/\.jpg$/),
    }),
  );
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^firebase:authUser/),
  );
});

test('Welcome corrects a mistyped address, and sends no code offline', async () => {
  await launchApp(null);
  await fillField('Email', 'anna@cortile.tset');
  await pressControls('Send code', 'Change email');
  setConnectivity(false);
  await findText('Offline');
  await findControl('Send code', { disabled: true });
  setConnectivity(true);
  await fillField('Email', 'anna@cortile.test');
  await pressControl('Send code');
  await findText(/code to anna@cortile.test/);
  await fillField('Code', getMailedCode());
  await findText('No places match');
});

test('the contact page names the address when the phone has no mail app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles mailto.'));
  await launchApp(null);
  await pressControls('Contact', 'Write to us');
  await findText('No email app opened. Write to hello@cortile.test.');
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:hello@cortile.test');
});

test('going back from an edited profile asks first', async () => {
  await launchApp('anna');
  await pressControls('Profile', 'Edit profile');
  await fillField('Display name', 'Annalisa');
  await pressBack();
  await answerDialog('Discard your changes?', 'Cancel');
  await findText('8/30');
  await pressBack();
  await answerDialog('Discard your changes?', 'Discard');
  await findControl('My offers');
  expect(await backend.getData('users/anna')).toMatchObject({ displayName: 'Anna' });
});

test('changing university removes the verified badge after a warning', async () => {
  await launchApp('bruno', '/profile');
  await pressControls('Settings', 'bruno@cortile.test', /^University:/, 'Roma Tre', 'Save');
  await answerDialog('You will lose your tick', 'Change university');
  await pressControl('Verify university email');
  await findText(/^Accepted: .*uniroma3/);
  await waitForData('profiles/bruno', { universityId: 'roma-tre', verified: false });
});

test('language and appearance apply at once and are stored on the device', async () => {
  await launchApp('anna', '/settings');
  await pressControls('Dark', 'Italiano');
  await findText('Impostazioni');
  await waitForData('users/anna', { locale: 'it' });
  const { state } = JSON.parse(await AsyncStorage.getItem('preferences'));
  expect(state).toEqual({ language: 'it', appearance: 'dark' });
});

test('an export goes to the share sheet as a file, and sign-out clears the device', async () => {
  await backend.createListing('room', 'anna');
  await launchApp('anna', '/settings');
  await pressControl('Export my data');
  await waitUntil(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/json' });
  expect(await new File(uri).text()).toContain('Bright single room near Sapienza');

  await pressControl('Sign out');
  await answerDialog('Sign out?', 'Sign out');
  await findControl('Send code');
  await waitUntil(async () => {
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/account\/|firebase:authUser/);
    expect(listAttachmentFiles()).toEqual([]);
  });
});

test('typing DELETE removes the account and signs out', async () => {
  await backend.createListing('room', 'anna');
  await launchApp('anna', '/settings');
  await pressControl('Delete account');
  await findControl('Delete my account', { disabled: true });
  await fillField('Type DELETE to confirm', 'DELETE');
  await changeSession(async () => {
    await pressControl('Delete my account');
    await findControl('Send code');
  });
  await waitForRecords('housingListings', []);
});
