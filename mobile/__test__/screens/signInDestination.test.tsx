import { act } from '@testing-library/react-native';
import { backend, changeSession, getMailedCode, launchApp, setUpApp } from './support/app';
import { pressBack } from './support/device';
import { answerDialog, fillField, findControl, findText, pressControl } from './support/user';

setUpApp();

async function signInAs(userId) {
  await fillField('Email', `${userId}@cortile.test`);
  await pressControl('Send code');
  await findControl(/^Resend in/, { disabled: true });
  await fillField('Code', getMailedCode());
}

test('a link that arrives on Welcome opens after sign-in, even after a visit to a legal page', async () => {
  const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await backend.createListing('room', 'bruno');
  await launchApp(null);
  await findControl('Send code');
  const [, handleLink] = addLinkListener.mock.lastCall;
  await act(() => handleLink({ url: 'cortile://listings/room' }));
  await pressControl('Contact');
  await findControl('Write to us');
  await pressBack();

  await signInAs('anna');
  await findControl('Message poster');
});

test('the account that signs in after a sign-out starts on Housing', async () => {
  await launchApp(null, '/settings');
  await signInAs('anna');
  await pressControl('Sign out');
  await changeSession(async () => {
    await answerDialog('Sign out?', 'Sign out');
    await findControl('Send code');
  });

  await signInAs('bruno');
  await findText('No places match');
});
