import * as v from 'valibot';
import { createTextInputSchema, defineContract } from '../common';
import { POST_LIMITS } from './postContent';

/** Mirrors `isClientId` in the rules. */
export const newPostIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/));

export const feedCallables = {
  getServerTime: defineContract<{ now: number }>()(v.strictObject({})),
  createFlash: defineContract()(
    v.strictObject({
      postId: newPostIdSchema,
      text: createTextInputSchema(POST_LIMITS.flash.text),
      photos: v.array(v.string()),
    }),
  ),
};
