import './disableKeepAlive';
import { createSmtpMailer } from '@cortile/functions/src/common/smtpMailer';
import { createFunctions } from '@cortile/functions/src/createFunctions';
import { appOrigin, ports } from '../backend/environment';
import { offsetClock } from '../fakes/offsetClock';
import { remoteObjectStore } from '../fakes/remoteObjectStore';
import { HOST } from '../ports';
import { DEV_HMAC_SECRET } from './hmacSecret';

export const functions = createFunctions(() => ({
  clock: offsetClock,
  hmacSecret: DEV_HMAC_SECRET,
  mailer: createSmtpMailer(`smtp://${HOST}:${ports.smtp}`, 'Cortile <hello@cortile.test>'),
  objectStore: remoteObjectStore,
  webUrl: appOrigin,
}));
