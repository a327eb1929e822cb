import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/environment';
import { assertEmpty } from './assertEmpty';
import { findFiles, listCaptures, readText } from './files';

const ANDROID_PERMISSIONS_BY_USE = {
  camera: ['CAMERA'],
  // The image picker requests both, up to Android 12 only.
  photoLibrary: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'],
  microphone: ['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
  notifications: ['POST_NOTIFICATIONS', 'VIBRATE'],
  reminders: ['RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
  network: ['INTERNET', 'ACCESS_NETWORK_STATE'],
};

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listDifferences(actual: string[], expected: string[]): string[] {
  return [
    ...actual.filter((name) => !expected.includes(name)).map((name) => `unexpected ${name}`),
    ...expected.filter((name) => !actual.includes(name)).map((name) => `missing ${name}`),
  ];
}

/** Gradle merges the manifest of each installed library, source or prebuilt, into the app's. */
function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json')) as {
    packages: object;
  };
  return Object.keys(packages).flatMap((packagePath) => {
    const directory = path.join(ROOT_DIRECTORY, packagePath, 'android');
    return [
      ...findFiles(path.join(directory, 'src/main'), 'AndroidManifest.xml').map((file) =>
        readText(file),
      ),
      ...findFiles(path.join(directory, 'libs'), '.aar').map((archive) =>
        execFileSync('unzip', ['-p', archive, 'AndroidManifest.xml'], { encoding: 'utf8' }),
      ),
    ];
  });
}

function listPermissionNames(elements: string[]): string[] {
  return listCaptures(elements.join(), /android:name="(?:android\.permission\.)?([^"]+)"/g);
}

export function assertAndroidPermissions(appManifest: string): void {
  const manifests = [appManifest, ...readLibraryManifests()].join();
  const elements = listCaptures(manifests, /(<uses-permission[^>]+>)/g);
  const blockedNames = listPermissionNames(
    elements.filter((element) => element.includes('tools:node="remove"')),
  );
  assertEmpty(
    listDifferences(
      listPermissionNames(elements).filter((name) => !blockedNames.includes(name)),
      Object.values(ANDROID_PERMISSIONS_BY_USE).flat(),
    ),
    'The Android permissions differ from those that the app uses (see blockedPermissions in mobile/app.json)',
  );
}

export function assertIosPermissions(infoPlist: string, italianStrings: string): void {
  // Skips an empty list of modes, and the entry that expo-dev-client strips from release builds.
  const keys = listCaptures(
    infoPlist,
    /<key>(\w+UsageDescription|UIBackgroundModes)<\/key>(?!\s*(?:<array\/>|<string>Expo Dev Launcher))/g,
  );
  assertEmpty(
    listDifferences(keys, IOS_USAGE_KEYS),
    'The iOS permissions differ from those that the app uses',
  );
  const unexplainedKeys = keys.filter((key) => {
    const [english] = listCaptures(
      infoPlist,
      RegExp(`${key}</key>\\s*<string>(Cortile [^<]+)`, 'g'),
    );
    const [italian] = listCaptures(italianStrings, RegExp(`${key}"? = "(Cortile .+)";`, 'g'));
    return !english || !italian || english === italian;
  });
  assertEmpty(unexplainedKeys, 'These iOS permissions lack an English or Italian explanation');
}
