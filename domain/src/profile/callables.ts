import * as v from 'valibot';
import {
  citySchema,
  createTextInputSchema,
  defineContract,
  idSchema,
  localeSchema,
} from '../common';
import { mediaUrlSchema } from '../media';
import { DISPLAY_NAME_LENGTH } from './user';

export const displayNameSchema = createTextInputSchema(DISPLAY_NAME_LENGTH);

export const profileCallables = {
  saveProfile: defineContract()(
    v.strictObject({
      displayName: displayNameSchema,
      city: citySchema,
      universityId: v.nullable(idSchema),
      avatarUrl: v.nullable(mediaUrlSchema),
      locale: localeSchema,
    }),
  ),
};
