import { createRequire } from 'node:module';

const firestoreManifest = createRequire(import.meta.url)('@firebase/firestore/package.json');

const NODE_TRANSFORMER = [
  'babel-jest',
  { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
];

// The build that phones run. The Node build listens over gRPC, and the emulator corrupts a gRPC
// stream when a write coincides with adding or removing one of its listeners.
const PHONE_FIRESTORE_MAPPING = {
  '^@?firebase/firestore$': `<rootDir>/node_modules/@firebase/firestore/${firestoreManifest['react-native']}`,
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
    transform: { '\\.ts$': NODE_TRANSFORMER },
    coveragePathIgnorePatterns: ['\\.tsx$'],
  };
}

function createServicesProject() {
  return {
    ...createNodeProject('services', ['mobile/__test__/services']),
    testEnvironment: '<rootDir>/mobile/__test__/services/support/environment.mjs',
    moduleNameMapper: PHONE_FIRESTORE_MAPPING,
    transform: { '\\.(ts|rn\\.js)$': NODE_TRANSFORMER },
    transformIgnorePatterns: [],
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
    moduleNameMapper: PHONE_FIRESTORE_MAPPING,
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
    createServicesProject(),
    createScreensProject('ios'),
    createScreensProject('android'),
    // This one also needs an S3-compatible server.
    createNodeProject('storage', ['mobile/__test__/objectStorage']),
  ],
};
