import os from 'node:os';
import path from 'node:path';
import { buildIndexes } from '../../firestore/buildIndexes';
import { ports, ROOT_DIRECTORY } from '../backend/environment';
import { getOrigin, PROJECT_ID } from '../ports';
import { assertEmpty } from './assertEmpty';
import { findFiles, listCaptures, readText } from './files';
import { findMissingIndexes, formatIndex, type Index } from './findMissingIndexes';

type IndexReport = { reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[] };

const QUERY_DIRECTORIES = ['functions/src', 'mobile/src/services'];
const ORDERED_FIELD_PATTERNS = [
  /orderBy\(\s*'([^']+)'/g,
  /where\(\s*'([^']+)',\s*'(?:[<>]=?|!=|not-in)'/g,
];

/** The end-to-end project, and the project that `setUpFunctions` gives each Jest worker. */
function listProjectIds(): string[] {
  const length = os.availableParallelism() + 1;
  return [PROJECT_ID, ...Array.from({ length }, (_, index) => `demo-functions-${index + 1}`)];
}

async function fetchReportedIndexes(projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${getOrigin(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`The index report of ${projectId} returned HTTP ${response.status}.`);
  const { reports = [] } = (await response.json()) as IndexReport;
  // A name ends with `collectionGroups/<collection>/indexes/_`.
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.split('/').at(-3) ?? '',
  }));
}

/** The fields that the release code sorts by or compares with an inequality. */
function listOrderedFieldPaths(): Set<string> {
  const source = QUERY_DIRECTORIES.flatMap((name) =>
    findFiles(path.join(ROOT_DIRECTORY, name), '.ts'),
  )
    .map((file) => readText(file))
    .join('\n');
  return new Set(ORDERED_FIELD_PATTERNS.flatMap((pattern) => listCaptures(source, pattern)));
}

/** The emulator runs any query, but production refuses one that no index serves. */
export async function checkIndexCoverage(): Promise<string> {
  const reportedIndexes = (await Promise.all(listProjectIds().map(fetchReportedIndexes))).flat();
  assertEmpty(
    findMissingIndexes(reportedIndexes, buildIndexes(), listOrderedFieldPaths()),
    'The tests passed, but they ran queries that need these indexes in firestore/indexes/',
  );
  const shapeCount = new Set(reportedIndexes.map(formatIndex)).size;
  return `The indexes cover all ${shapeCount} compound and collection-group queries that the tests ran.`;
}
