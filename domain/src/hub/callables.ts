import * as v from 'valibot';
import { codeSchema, emailSchema } from '../auth';
import { createTextInputSchema, defineContract, idSchema } from '../common';
import { newPostIdSchema, POST_LIMITS } from '../feed';
import { boardNameSchema } from './board';

export const hubCallables = {
  requestUniversityCode: defineContract()(v.strictObject({ email: emailSchema })),
  verifyUniversityEmail: defineContract()(v.strictObject({ email: emailSchema, code: codeSchema })),
  getOrCreateBoard: defineContract<{ boardId: string }>()(
    v.strictObject({ name: boardNameSchema }),
  ),
  createAnnouncement: defineContract()(
    v.strictObject({
      postId: newPostIdSchema,
      universityId: idSchema,
      text: createTextInputSchema(POST_LIMITS.hub.text),
    }),
  ),
};
