import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { LOCAL_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

type ProcessOptions = {
  cwd?: string;
  env?: Record<string, string>;
  /** Receives each output line. Without it, output goes to the terminal. */
  onLine?: (line: string) => void;
  /** Interrupts the process when aborted. */
  signal?: AbortSignal;
};

const children = new Set<ChildProcess>();
let isExiting = false;

function interruptProcess(child: ChildProcess): void {
  if (child.pid) process.kill(-child.pid, 'SIGINT');
}

/** Resolves when the process exits with code 0, and rejects on any other exit. */
export async function runProcess(command: string, args: string[], options: ProcessOptions = {}) {
  const { cwd = ROOT_DIRECTORY, env, onLine, signal } = options;
  const output = onLine ? 'pipe' : 'inherit';
  // Its own process group: a second SIGINT, from the terminal, would make the Firebase CLI exit
  // without stopping Java.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  children.add(child);
  signal?.addEventListener('abort', () => interruptProcess(child));
  for (const input of [child.stdout, child.stderr]) {
    if (input && onLine) createInterface({ input }).on('line', onLine);
  }
  const [exitCode] = (await once(child, 'exit').finally(() => children.delete(child))) as [number];
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}.`);
}

/** The output reaches the terminal only as part of a failure's message. */
export async function runQuietProcess(command: string, args: string[], options: ProcessOptions) {
  const lines: string[] = [];
  await runProcess(command, args, { ...options, onLine: (line) => lines.push(line) }).catch(
    (error: Error) => {
      throw new Error([error.message, ...lines].join('\n'));
    },
  );
}

async function stopAndExit(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all(
    [...children].map((child) => {
      interruptProcess(child);
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs a command's body, and stops every child process when it ends, fails or is interrupted. */
export function runCommand(body: () => Promise<unknown>): void {
  Object.assign(process.env, LOCAL_ENVIRONMENT);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAndExit(130));
  }
  // A closed pipe must not end this process before its children.
  process.stdout.on('error', () => void stopAndExit(1));
  body().then(
    () => stopAndExit(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof Error ? error.message : error);
      return stopAndExit(1);
    },
  );
}
