import { once } from 'node:events';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../ports';

export type ReceivedMail = { to: string; subject: string; text: string };

/** A real SMTP server that keeps what it receives. The router serves `GET /?to=<address>`. */
export async function startMailbox(port: number, onMail?: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, HOST), 'listening');
  return Router().get('/', (request, response) => {
    response.json(mails.filter((mail) => !request.query.to || mail.to === request.query.to));
  });
}
