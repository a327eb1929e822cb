const NODE_TRANSFORM = {
  '\\.ts$': [
    'babel-jest',
    {
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
  ],
};

// These packages ship untranspiled sources or ES modules.
const TRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@gorhom|@notifee|@openspacelabs|@shopify|@?firebase|color|standard-navigation';

const SHARED_OPTIONS = { modulePathIgnorePatterns: ['<rootDir>/[a-z]+/dist/'] };

function createNodeProject(displayName, directories) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: NODE_TRANSFORM,
  };
}

function createPhoneProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/mobile/__test__/phone/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/mobile/__test__/phone/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    createNodeProject('unit', ['domain/__test__', 'dev/__test__']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    // These need the emulators, which `npm test` starts.
    createNodeProject('rules', ['firestore/__test__']),
    createNodeProject('functions', ['functions/__test__']),
    createNodeProject('services', ['mobile/__test__/services']),
    // This one also needs an S3-compatible server.
    createNodeProject('storage', ['mobile/__test__/objectStorage']),
  ],
};
