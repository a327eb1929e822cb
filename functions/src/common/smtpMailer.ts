import { SECOND_MS } from '@cortile/domain';
import { createTransport } from 'nodemailer';
import type { Mailer } from './services';

// With the defaults, of up to 10 minutes, a function times out before it can handle a failed send.
const TIMEOUTS = {
  dnsTimeout: 10 * SECOND_MS,
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: 20 * SECOND_MS,
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
