import { once } from 'node:events';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { HOST } from '../ports';
import { ROOT_DIRECTORY } from './environment';
import { runQuietProcess } from './processes';

export const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const WEB_BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist/web');

/** Exports the dev entry as a minified web build. */
export async function exportWebBuild(): Promise<void> {
  await runQuietProcess(
    'expo',
    ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY],
    { cwd: DEV_PROJECT_DIRECTORY },
  );
}

export async function serveWebBuild(directory: string, port: number): Promise<void> {
  const app = express()
    .use(compression())
    .use(express.static(directory))
    .use((_request, response) => {
      response.sendFile('index.html', { root: directory });
    });
  await once(app.listen(port, HOST), 'listening');
}
