import { createRequire } from 'node:module';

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

const METRO_SYNTAX_PLUGIN = './mobile/__test__/screens/support/metroSyntaxPlugin.js';

const SHARED_OPTIONS = { modulePathIgnorePatterns: ['<rootDir>/[a-z]+/dist/'] };

function createNodeProject(displayName, directories) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: NODE_TRANSFORM,
    coveragePathIgnorePatterns: ['\\.tsx$'],
  };
}

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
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
        { presets: ['babel-preset-expo'], plugins: [METRO_SYNTAX_PLUGIN], caller },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
  };
}

/** The whole app on one platform, against the emulators. */
function createScreensProject(platform) {
  const project = createPhoneProject(platform);
  const directory = '<rootDir>/mobile/__test__/screens';
  return {
    ...project,
    displayName: `screens-${platform}`,
    testMatch: [`${directory}/*.test.{ts,tsx}`],
    testEnvironment: `${directory}/support/environment.mjs`,
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, `${directory}/support/nativeModules.ts`],
    // Firestore's React Native build needs the native XMLHttpRequest; its Node build uses gRPC.
    moduleNameMapper: {
      '^@?firebase/firestore$': createRequire(import.meta.url).resolve('@firebase/firestore'),
    },
    transformIgnorePatterns: [...project.transformIgnorePatterns, '/@firebase/firestore/'],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  collectCoverageFrom: [
    '{domain/src,functions/src,mobile/src,mobile/app}/**/*.{ts,tsx}',
    '!**/*.d.ts',
  ],
  coverageReporters: ['text-summary', 'lcov'],
  projects: [
    createNodeProject('unit', ['domain/__test__', 'dev/__test__']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    // These need the emulators, which `npm test` starts.
    createNodeProject('rules', ['firestore/__test__']),
    createNodeProject('functions', ['functions/__test__']),
    createNodeProject('services', ['mobile/__test__/services']),
    createScreensProject('ios'),
    createScreensProject('android'),
    // This one also needs an S3-compatible server.
    createNodeProject('storage', ['mobile/__test__/objectStorage']),
  ],
};
