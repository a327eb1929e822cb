import * as v from 'valibot';
import { defineContract, encodeIssue } from '../common';

const DELETION_KEYWORD = 'DELETE';

/** `path` is the last exported document of `section`. */
const exportCursorSchema = v.strictObject({
  section: v.string(),
  path: v.pipe(v.string(), v.maxLength(1500)),
});

export type ExportCursor = v.InferOutput<typeof exportCursorSchema>;
export type ExportSections = Record<string, object[]>;
export type ExportPage = { sections: ExportSections; nextCursor: ExportCursor | null };

export const accountCallables = {
  deleteAccount: defineContract()(
    v.strictObject({
      confirmation: v.pipe(
        v.string(),
        v.check(
          (text) => text.trim().toUpperCase() === DELETION_KEYWORD,
          encodeIssue('account.deletion.mismatch'),
        ),
      ),
    }),
  ),
  exportAccountData: defineContract<ExportPage>()(
    v.strictObject({ cursor: v.nullable(exportCursorSchema) }),
  ),
};
