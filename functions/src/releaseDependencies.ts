import { httpsUrlSettingSchema, parseSettings, requiredSettingSchema } from '@cortile/domain';
import * as v from 'valibot';
import type { Dependencies } from './common/services';
import { createSmtpMailer } from './common/smtpMailer';
import type { S3Settings } from './media/s3Client';
import { createS3ObjectStore } from './media/s3ObjectStore';

/** Held in Secret Manager. The other settings come from `functions/.env`. */
export const SECRET_NAMES = ['HMAC_SECRET', 'SMTP_URL', 'S3_SECRET_ACCESS_KEY'];

export const S3_SETTING_SCHEMAS = {
  S3_BUCKET_URL: v.pipe(
    httpsUrlSettingSchema,
    v.regex(/^https:\/\/[^/]+\/[\w.-]+$/, 'must have the form https://<host>/<bucket>'),
  ),
  S3_REGION: requiredSettingSchema,
  S3_ACCESS_KEY_ID: requiredSettingSchema,
  S3_SECRET_ACCESS_KEY: requiredSettingSchema,
};

export function toS3Settings(
  settings: Record<keyof typeof S3_SETTING_SCHEMAS, string>,
): S3Settings {
  return {
    bucketUrl: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  };
}

export function createReleaseDependencies(environment: NodeJS.ProcessEnv): Dependencies {
  const settings = parseSettings(
    {
      HMAC_SECRET: v.pipe(requiredSettingSchema, v.minLength(32, 'needs at least 32 characters')),
      SMTP_URL: v.pipe(
        requiredSettingSchema,
        v.regex(/^smtps?:\/\/[^?]+$/, 'must be an smtp: or smtps: URL without a query'),
      ),
      MAIL_FROM: requiredSettingSchema,
      ...S3_SETTING_SCHEMAS,
      WEB_URL: httpsUrlSettingSchema,
    },
    environment,
  );
  return {
    clock: { now: Date.now },
    hmacSecret: settings.HMAC_SECRET,
    mailer: createSmtpMailer(`${settings.SMTP_URL}?requireTLS=true`, settings.MAIL_FROM),
    objectStore: createS3ObjectStore(toS3Settings(settings)),
    webUrl: settings.WEB_URL,
  };
}
