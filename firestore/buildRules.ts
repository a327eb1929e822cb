import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CITIES, getCityAreas } from '@cortile/domain';

export const RULES_DIRECTORY = path.join(__dirname, 'rules');

function buildAreaFunction(): string {
  const areaIdsByCity = Object.fromEntries(
    CITIES.map((city) => [city, getCityAreas(city).map((area) => area.id)]),
  );
  return `function getAreaIdsByCity() {\n  return ${JSON.stringify(areaIdsByCity)};\n}\n`;
}

/** The rules language has no imports, so each feature's file is joined into one ruleset. */
export function buildRules(): string {
  const sections = readdirSync(RULES_DIRECTORY)
    .sort()
    .map((name) => `// ${name}\n${readFileSync(path.join(RULES_DIRECTORY, name), 'utf8')}`);
  const body = [buildAreaFunction(), ...sections].join('\n').replace(/^(?=.)/gm, '    ');
  return `// Generated from firestore/rules by \`npm run build:firestore\`.
rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
${body}  }
}
`;
}
