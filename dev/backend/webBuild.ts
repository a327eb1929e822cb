import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { getOrigin, HOST } from '../ports';
import { ROOT_DIRECTORY } from './environment';
import { runQuietProcess } from './processes';

const OUTPUT_PATH = 'dist/web';

export const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const WEB_BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, OUTPUT_PATH);

/** Exports a project, by default the dev entry, as a minified web build. Returns its directory. */
export async function exportWebBuild(projectDirectory = DEV_PROJECT_DIRECTORY): Promise<string> {
  await runQuietProcess('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_PATH], {
    cwd: projectDirectory,
  });
  return path.join(projectDirectory, OUTPUT_PATH);
}

/** Returns the origin. Port 0 selects a free port. */
export async function serveWebBuild(directory: string, port: number): Promise<string> {
  const server = express()
    .use(compression())
    .use(express.static(directory))
    .use((_request, response) => {
      response.sendFile('index.html', { root: directory });
    })
    .listen(port, HOST);
  await once(server, 'listening');
  return getOrigin((server.address() as AddressInfo).port);
}
