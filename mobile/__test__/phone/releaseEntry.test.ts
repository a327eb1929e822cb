const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
  EXPO_PUBLIC_MEDIA_URL: 'https://media.cortile.test',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'hello@cortile.test',
  EXPO_PUBLIC_OPERATOR_NAME: 'Associazione Cortile',
  EXPO_PUBLIC_WEB_URL: 'https://cortile.test',
};

jest.mock('../../src/registerApp', () => ({ registerApp: jest.fn() }));

/** Loads the release entry point with `settings`, and returns the dependencies that it registers. */
function loadReleaseEntry(settings) {
  jest.resetModules();
  Object.assign(process.env, settings);
  jest.requireActual('../../index');
  return jest.requireMock('../../src/registerApp').registerApp.mock.lastCall[0];
}

test('the release entry takes every address from its settings, and has no test logins', () => {
  const dependencies = loadReleaseEntry(SETTINGS);
  const { app, auth, firestoreSettings } = dependencies.firebase;
  expect(app.options).toEqual({ apiKey: 'key', projectId: 'demo-release' });
  expect([auth.emulatorConfig, firestoreSettings.host]).toEqual([null, undefined]);
  expect(dependencies.resolveMediaUrl('media://public/anna/room.jpg')).toBe(
    'https://media.cortile.test/public/anna/room.jpg',
  );
  expect(dependencies.webUrl).toBe('https://cortile.test');
  expect(dependencies.WelcomeAccessory).toBeUndefined();
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ''],
  ['EXPO_PUBLIC_MEDIA_URL', 'http://media.cortile.test'],
  ['EXPO_PUBLIC_OPERATOR_EMAIL', 'hello'],
])('%s=%j stops the start with an error that names it', (name, value) => {
  expect(() => loadReleaseEntry({ ...SETTINGS, [name]: value })).toThrow(name);
});
