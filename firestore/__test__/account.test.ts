import { buildRules } from '../buildRules';

const rules = buildRules().replace(/\/\/ .*/g, '');

/** The terms that a condition joins with `&&`, without their arguments. None if it is a disjunction. */
function listRequiredTerms(condition) {
  const flattenedCondition = condition.replace(/\([^()]*\)/g, '');
  if (flattenedCondition !== condition) return listRequiredTerms(flattenedCondition);
  return /\|\||\?/.test(condition) ? [] : condition.split('&&').map((term) => term.trim());
}

function requiresActiveAccount(condition) {
  return listRequiredTerms(condition).some((term) => {
    const body = /^\w+$/.test(term) && rules.match(`function ${term}\\([^]*?return ([^;]+);`)?.[1];
    return term === 'isActive' || (!!body && requiresActiveAccount(body));
  });
}

// Each feature's tests try its writes as a suspended and a deleted owner. This covers future rules.
test('every write rule requires an active account', () => {
  const conditions = [
    ...rules.matchAll(/allow [\w, ]*(?:create|update|delete|write)[\w, ]*: if ([^;]+);/g),
  ].map(([, condition]) => condition);
  expect(conditions.filter((condition) => !requiresActiveAccount(condition))).toEqual([
    // On the user's own document, the status is read from the document itself.
    expect.stringMatching(/^isSelf\(userId\) && resource\.data\.status == 'active'[^|]+$/),
  ]);
});
