import { once } from 'node:events';
import { createServer } from 'node:net';
import { SECOND_MS } from '@cortile/domain';
import { createSmtpMailer } from '../src/common/smtpMailer';

const server = createServer();

afterEach(() => {
  jest.useRealTimers();
  server.close();
});

test('a server that never responds fails the send within 10 seconds', async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${server.address().port}`, 'a@cortile.test');
  const result = mailer.send({ to: 'b@cortile.test', subject: 'Subject', text: 'Text' });
  await once(server, 'connection');
  jest.advanceTimersByTime(10 * SECOND_MS);
  await expect(result).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
