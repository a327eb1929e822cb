import * as v from 'valibot';
import { createTextInputSchema, defineContract, idSchema } from '../common';
import { APPEAL_TEXT_LENGTH, CASE_ACTIONS, type OwnCase } from './moderationCase';
import { REPORT_REASONS } from './report';

export const appealFormSchema = v.object({ text: createTextInputSchema(APPEAL_TEXT_LENGTH) });

const userRequestSchema = v.strictObject({ userId: idSchema });
const caseRequestSchema = v.strictObject({ caseId: idSchema });

export const moderationCallables = {
  blockUser: defineContract()(userRequestSchema),
  unblockUser: defineContract()(userRequestSchema),
  getOwnCase: defineContract<OwnCase>()(caseRequestSchema),
  /** A suspended caller appeals the suspension, and any other the hiding of the target. */
  submitAppeal: defineContract()(v.strictObject({ caseId: idSchema, ...appealFormSchema.entries })),
  /** Only a sanction uses `reason`. */
  decideCase: defineContract()(
    v.strictObject({
      caseId: idSchema,
      action: v.picklist(CASE_ACTIONS),
      reason: v.picklist(REPORT_REASONS),
    }),
  ),
  getEvidenceUrls: defineContract<{ urlsByKey: Record<string, string> }>()(caseRequestSchema),
};
