import * as v from 'valibot';
import { defineContract, localeSchema } from '../common';
import { emailSchema } from './email';
import { codeSchema } from './verificationCode';

export const authCallables = {
  requestSignInCode: defineContract()(
    v.strictObject({ email: emailSchema, locale: v.optional(localeSchema, 'en') }),
  ),
  verifySignInCode: defineContract<{ token: string }>()(
    v.strictObject({ email: emailSchema, code: codeSchema }),
  ),
};
