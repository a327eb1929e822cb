import * as v from 'valibot';
import { citySchema, encodeIssue } from '../common';
import { createPhotosInputSchema, toDraftPhotos } from '../media';
import { displayNameSchema } from './callables';
import type { User } from './user';

/** The form's value for "Not enrolled yet", which is stored as a null `universityId`. */
export const NOT_ENROLLED = 'not-enrolled';

export const profileFormSchema = v.object({
  displayName: displayNameSchema,
  city: citySchema,
  university: v.pipe(v.string(), v.nonEmpty(encodeIssue('profile.validation.universityRequired'))),
  photos: createPhotosInputSchema({ min: 0, max: 1 }),
});

export function toProfileFormValues(user: User | null): v.InferInput<typeof profileFormSchema> {
  if (!user) return { displayName: '', city: 'rome', university: '', photos: [] };
  return {
    displayName: user.displayName,
    city: user.city,
    university: user.universityId ?? NOT_ENROLLED,
    photos: toDraftPhotos(user.avatarUrl ? [user.avatarUrl] : []),
  };
}
