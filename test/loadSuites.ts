import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Loads every `*.suite.tsx` file of `directory` into the calling test file. */
export function loadSuites(directory) {
  const suiteNames = readdirSync(directory).filter((name) => name.endsWith('.suite.tsx'));
  for (const name of suiteNames) jest.requireActual(path.join(directory, name));
}
