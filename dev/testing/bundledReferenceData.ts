import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ReferenceData, SheetDefinition } from '@/api/generated/schema';

// Relative to the repository root, from which the tests, benchmarks and dev tools run.
const DATA_DIRECTORY = 'server/internal/referencedata/data';

function readJsonFiles(directory: string): object[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as object);
}

/** The body of GET /reference-data, assembled from the files that the server embeds. */
export const bundledReferenceData = Object.assign(
  { sheets: readJsonFiles(join(DATA_DIRECTORY, 'sheets')) },
  ...readJsonFiles(DATA_DIRECTORY),
) as ReferenceData;

/** Returns a copy of a bundled sheet version that a test can edit. */
export function copyBundledSheet(code: string, version: string): SheetDefinition {
  const sheet = bundledReferenceData.sheets.find(
    (candidate) => candidate.code === code && candidate.version === version,
  );
  if (!sheet) throw new Error(`${code} ${version} is not bundled`);
  return JSON.parse(JSON.stringify(sheet)) as SheetDefinition;
}
