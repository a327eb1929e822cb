import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__test__/**', 'e2e/**'];

const NO_DEV = {
  regex: '^@cortile/dev|/dev/',
  message: 'Release code must work with dev/ deleted. The dev entry hands stand-ins in.',
};
const NO_FIREBASE = { regex: '^@?firebase', message: 'Only src/services imports Firebase.' };

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(src/)?(${layers.join('|')})/`,
    message: 'Imports run one way: route → screen → hook → service or storage → domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'coverage',
    'test-results',
    '*/android',
    '*/ios',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', '@typescript-eslint/consistent-type-imports': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/app-entry/**'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // Metro loads its configuration as CommonJS.
  { files: ['*/*[mM]etro*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['functions/**/*.ts', 'mobile/**/*.{ts,tsx}']),
  restrictImports(['domain/**/*.ts'], {
    regex: '^(?!\\.|valibot$)',
    message: 'domain/ is pure TypeScript: it imports only itself and valibot.',
  }),
  restrictImports(
    ['mobile/app/**/*.tsx', 'mobile/src/screens/**'],
    NO_FIREBASE,
    forbidLayers('services', 'storage'),
  ),
  restrictImports(
    ['mobile/src/{components,stores,styles,utils}/**'],
    NO_FIREBASE,
    forbidLayers('screens', 'services', 'storage'),
  ),
  restrictImports(['mobile/src/hooks/**'], NO_FIREBASE, forbidLayers('screens', 'components')),
  restrictImports(['mobile/src/services/**'], forbidLayers('screens', 'components', 'hooks')),
  restrictImports(
    ['mobile/src/storage/**'],
    NO_FIREBASE,
    forbidLayers('screens', 'components', 'hooks', 'services'),
  ),
);
