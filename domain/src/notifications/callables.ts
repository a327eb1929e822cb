import * as v from 'valibot';
import { defineContract, idSchema } from '../common';

/** The query parameters of an unsubscribe link. Mail providers may append their own. */
export const unsubscribeLinkSchema = v.object({
  userId: idSchema,
  token: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export const notificationCallables = {
  unsubscribeFromEmails: defineContract()(unsubscribeLinkSchema),
};
