import { readdirSync, readFileSync } from 'node:fs';

/** Reads one file of cases under testdata/. The server's tests read the same files. */
export function loadTestCases<Case>(path: string): Case[] {
  return JSON.parse(readFileSync(`testdata/${path}`, 'utf8')) as Case[];
}

/** Reads the cases of every JSON file in a directory under testdata/. */
export function loadTestDirectory<Case>(directory: string): Case[] {
  return readdirSync(`testdata/${directory}`)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => loadTestCases<Case>(`${directory}/${fileName}`));
}
