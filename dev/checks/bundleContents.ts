import assert from 'node:assert/strict';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { DEV_HMAC_SECRET } from '../functions-entry/hmacSecret';
import { PROJECT_ID } from '../ports';
import { assertEmpty } from './assertEmpty';
import { getOutputDirectory } from './buildOutput';
import { findFiles, listCaptures, readText } from './files';

const MAX_INITIAL_KILOBYTES = 600;
// Parts of source paths. The last two would bring in all of `domain` and every feature's texts.
const DEFERRED_MODULES = [
  'node_modules/@firebase/firestore/',
  'node_modules/react-native-paper/',
  'node_modules/react-native-reanimated/',
  'domain/src/index.ts',
  'locales/i18n.ts',
];

const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*dev\/|@cortile\/dev\//;
// Catches a value that was copied out of dev/ instead of imported.
const DEV_LITERALS = [PROJECT_ID, DEV_HMAC_SECRET, 'memory://', 'cortile.test', '/test-logins'];

function listSources(bundleFile: string): string[] {
  return (JSON.parse(readText(`${bundleFile}.map`)) as { sources: string[] }).sources;
}

function listAppBundles(platform: string): string[] {
  const files = findFiles(
    path.join(getOutputDirectory('mobile'), '_expo/static/js', platform),
    '.js',
  );
  assert(files.length > 0, `mobile/dist has no ${platform} bundle. Run \`npm run build\`.`);
  return files;
}

function listDeferredModules(bundleFiles: string[]): string[] {
  const sources = bundleFiles.flatMap(listSources);
  return DEFERRED_MODULES.filter((name) => sources.some((source) => source.includes(name)));
}

export function checkReleaseSources(): string {
  const bundleFiles = [
    ...['android', 'ios', 'web'].flatMap(listAppBundles),
    path.join(getOutputDirectory('functions'), 'index.js'),
  ];
  for (const file of bundleFiles) {
    const code = readText(file);
    assertEmpty(
      [
        ...listSources(file).filter((source) => DEV_SOURCE_PATTERN.test(source)),
        ...DEV_LITERALS.filter((literal) => code.includes(literal)),
      ],
      `${file} contains modules or values from dev/`,
    );
  }
  return `The ${bundleFiles.length} release bundles contain nothing from dev/.`;
}

/** Welcome needs exactly the scripts that index.html loads. */
export function checkInitialScripts(): string {
  const directory = getOutputDirectory('mobile');
  const files = listCaptures(readText(directory, 'index.html'), /<script[^>]* src="([^"]+)"/g).map(
    (url) => path.join(directory, url),
  );
  assert(
    files.flatMap(listSources).some((source) => source.endsWith('/WelcomeScreen.tsx')),
    'The scripts of index.html do not contain WelcomeScreen.',
  );
  // Otherwise a renamed module would pass the next assertion by never matching.
  assert.deepEqual(listDeferredModules(listAppBundles('web')), DEFERRED_MODULES);
  assertEmpty(listDeferredModules(files), 'These modules load before Welcome');

  const byteCount = files.reduce((sum, file) => sum + gzipSync(readText(file)).length, 0);
  const kilobytes = Math.ceil(byteCount / 1000);
  const summary = `The JavaScript before Welcome is ${kilobytes} KB gzipped (limit ${MAX_INITIAL_KILOBYTES})`;
  assert(kilobytes <= MAX_INITIAL_KILOBYTES, `${summary}.`);
  return `${summary}, without ${DEFERRED_MODULES.join(', ')}.`;
}
