import * as v from 'valibot';
import { decodeIssue } from '../../src';

/** Maps each invalid field to the key of its first issue, as a form would show them. */
export function getIssueKeys(schema, values) {
  const { issues = [] } = v.safeParse(schema, values);
  return Object.fromEntries(
    issues.toReversed().map((issue) => [v.getDotPath(issue), decodeIssue(issue.message).key]),
  );
}
