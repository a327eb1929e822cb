import { mkdirSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import baseConfiguration from '../../firebase.dev.json';
import { getOrigin, PROJECT_ID } from '../ports';
import { portOffset, ports, ROOT_DIRECTORY } from './environment';
import { runProcess } from './processes';

const LOCK_TIMEOUT_MS = 90_000;
const READY_PATTERN = /All emulators ready/;
const PROBLEM_PATTERN = /"severity":"(ERROR|WARNING)"|Error:/;

type EmulatorOptions = { withFunctions: boolean; extraArgs?: string[]; signal?: AbortSignal };

/** The CLI resolves paths against the configuration file, so the shifted copy sits at the root. */
function writeShiftedConfiguration(): string {
  const file = path.join(ROOT_DIRECTORY, `.firebase.dev.${portOffset}.json`);
  const shiftPort = (key: string, value: unknown) =>
    /port$/i.test(key) ? Number(value) + portOffset : value;
  writeFileSync(file, JSON.stringify(baseConfiguration, shiftPort));
  return file;
}

/** A private CLI state: no developer's login is used, and parallel suites do not see each other. */
function createCliEnvironment(): Record<string, string> {
  const directory = path.join(os.tmpdir(), `cortile-${portOffset}`);
  mkdirSync(path.join(directory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: directory,
    TMPDIR: directory,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    npm_config_offline: 'true',
  };
}

/** Resolves once the emulators accept requests. `exited` settles if they stop afterwards. */
export function startEmulators({
  withFunctions,
  extraArgs = [],
  signal,
}: EmulatorOptions): Promise<{ exited: Promise<void> }> {
  const args = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--config',
    writeShiftedConfiguration(),
    ...extraArgs,
  ];
  // With the inspector on, all functions share one process instead of cold-starting one each.
  const selection = withFunctions
    ? ['--only', 'auth,firestore,functions', '--inspect-functions', String(ports.inspector)]
    : ['--only', 'auth,firestore'];

  return new Promise((resolve, reject) => {
    let startupLines: string[] | null = [];
    const exited = runProcess('firebase', [...args, ...selection], {
      env: createCliEnvironment(),
      signal,
      onLine(line) {
        startupLines?.push(line);
        if (PROBLEM_PATTERN.test(line)) console.error(`[emulators] ${line}`);
        if (READY_PATTERN.test(line)) {
          startupLines = null;
          resolve({ exited });
        }
      },
    });
    exited.catch(() => {
      reject(new Error(`The emulators did not start:\n${startupLines?.join('\n') ?? ''}`));
    });
  });
}

/** Starts the emulators, runs `task`, and resolves once they have stopped. */
export async function runWithEmulators(options: EmulatorOptions, task: () => Promise<void>) {
  const controller = new AbortController();
  const { exited } = await startEmulators({ ...options, signal: controller.signal });
  await task();
  controller.abort();
  await exited;
}

/** The emulator still sends each event before discarding it, so this does not suit bulk writes. */
export async function runWithoutTriggers(writeData: () => Promise<unknown>): Promise<void> {
  const hubUrl = `${getOrigin(ports.hub)}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await writeData();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}

export async function clearFirestore(projectId: string): Promise<void> {
  const url = `${getOrigin(ports.firestore)}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  let response;
  // The emulator waits 2 s for the locks of a trigger that is still running, then answers 409.
  // It answers 500 while it is still closing the previous client's listen stream.
  do response = await fetch(url, { method: 'DELETE' });
  while ([409, 500].includes(response.status) && Date.now() < deadline);
  if (!response.ok) throw new Error(`Clearing ${projectId} returned HTTP ${response.status}.`);
}
