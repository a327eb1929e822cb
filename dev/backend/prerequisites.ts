import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../ports';
import { portOffset, ports } from './environment';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'The Firestore emulator needs Java 17 or newer.',
};

async function assertPortFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} (${name}) is busy. Free it, or shift all ports with CORTILE_PORT_OFFSET=${portOffset + 100}.`,
    );
  });
  await once(server.close(), 'close');
}

export async function assertPrerequisites(): Promise<void> {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`\`${command}\` is not on PATH. ${hint}`);
    }
  }
  for (const [name, port] of Object.entries(ports)) await assertPortFree(name, port);
}
