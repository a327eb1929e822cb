import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildIndexes } from './buildIndexes';
import { buildRules } from './buildRules';

/** Writes the two files that `firebase.json` names. */
export function writeFirestoreConfiguration(): void {
  writeFileSync(path.join(__dirname, 'firestore.rules'), buildRules());
  writeFileSync(
    path.join(__dirname, 'firestore.indexes.json'),
    `${JSON.stringify(buildIndexes(), null, 2)}\n`,
  );
}
