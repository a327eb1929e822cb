import assert from 'node:assert/strict';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/environment';
import { runQuietProcess } from '../backend/processes';
import { findFiles, listCaptures, readText } from './files';
import { assertAndroidPermissions, assertIosPermissions } from './permissions';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'package.json', 'src'];
const WEB_HOST = 'cortile.example';

/** Works on a copy, because prebuild rewrites package.json and leaves two native projects. */
async function runPrebuild(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runQuietProcess('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    env: { EXPO_PUBLIC_WEB_URL: `https://${WEB_HOST}` },
  });
}

/** Gradle resolves a relative repository URL against the app module's directory. */
function assertNotifeeRepository(gradleProperties: string): void {
  const archives = listCaptures(gradleProperties, /"url":"([^"]+)"/g).flatMap((url) =>
    findFiles(path.resolve(MOBILE_DIRECTORY, 'android/app', url, 'app/notifee'), '.aar'),
  );
  assert(archives.length > 0, "No entry of extraMavenRepos contains Notifee's archive.");
}

export async function checkNativeProjects(temporaryDirectory: string): Promise<string> {
  await runPrebuild(temporaryDirectory);
  const manifest = readText(temporaryDirectory, 'android/app/src/main/AndroidManifest.xml');
  const iosDirectory = path.join(temporaryDirectory, 'ios/Cortile');

  assertAndroidPermissions(manifest);
  assertIosPermissions(
    readText(iosDirectory, 'Info.plist'),
    readText(iosDirectory, 'Supporting/it.lproj/InfoPlist.strings'),
  );
  assertNotifeeRepository(readText(temporaryDirectory, 'android/gradle.properties'));
  assert(
    manifest.includes(`android:host="${WEB_HOST}"`),
    `Android has no app link for ${WEB_HOST}.`,
  );
  assert(
    readText(iosDirectory, 'Cortile.entitlements').includes(`applinks:${WEB_HOST}`),
    `iOS has no associated domain for ${WEB_HOST}.`,
  );
  return 'The native projects request only the expected permissions, explain them in English and Italian, and open shared links.';
}
