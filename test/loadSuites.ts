import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of every `*.suite.tsx` file below `directory`. */
export function listSuitePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.suite.tsx'))
    .map((name) => path.join(directory, name));
}

/** Loads every suite of `directory` into the calling test file. */
export function loadSuites(directory) {
  for (const suitePath of listSuitePaths(directory)) jest.requireActual(suitePath);
}
