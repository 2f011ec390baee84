import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import once from 'lodash/once';

const getRootDirectory = once(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'seyir-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
});

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(getRootDirectory() + path.sep);
}
