import * as v from 'valibot';

export const requiredSettingSchema = v.pipe(v.string('is missing'), v.nonEmpty('is missing'));

export const httpsUrlSettingSchema = v.pipe(
  requiredSettingSchema,
  v.regex(/^https:\/\/[^\s/]+\S*$/, 'must be an https: URL'),
  v.transform((url) => url.replace(/\/$/, '')),
);

/** Throws an error that names each invalid setting, and never its value, which may be secret. */
export function parseSettings<Entries extends v.ObjectEntries>(
  entries: Entries,
  environment: Record<string, unknown>,
) {
  const result = v.safeParse(v.object(entries, 'is missing'), environment, {
    abortPipeEarly: true,
  });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}.`);
}
