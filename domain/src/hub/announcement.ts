import * as v from 'valibot';
import { REQUIRED_ISSUE } from '../common';
import { POST_FORM_SCHEMAS } from '../feed';

export const announcementFormSchema = v.object({
  ...POST_FORM_SCHEMAS.hub.entries,
  universityId: v.pipe(v.string(), v.nonEmpty(REQUIRED_ISSUE)),
});

export type AnnouncementFormValues = v.InferInput<typeof announcementFormSchema>;
