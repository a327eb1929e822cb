import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createMediaRouter } from '../fakes/mediaRouter';
import { createMemoryObjectStore } from '../fakes/memoryObjectStore';
import { HOST } from '../ports';
import { createAccount } from '../seed/accounts';
import { TEST_LOGINS } from '../testLogins';
import { auth, db } from './admin';
import { devServerOrigin, ports } from './environment';
import { startMailbox, type ReceivedMail } from './mailbox';

/** Serves the media fake, the mailbox and the test logins on loopback. */
export async function startDevServer(onMail?: (mail: ReceivedMail) => void): Promise<void> {
  const app = express()
    .use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/ }))
    .use('/media', createMediaRouter(createMemoryObjectStore(`${devServerOrigin}/media`)))
    .use('/mailbox', await startMailbox(ports.smtp, onMail));

  for (const { account } of TEST_LOGINS) {
    app.post(`/test-logins/${account.id}`, async (_request, response) => {
      if (!(await db.doc(`users/${account.id}`).get()).exists) await createAccount(db, account);
      response.json({ token: await auth.createCustomToken(account.id) });
    });
  }
  const server = app.listen(ports.devServer, HOST);
  // Closing an idle socket races with a client that reuses it, which then fails with ECONNRESET.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
}
