import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { DEMO_ACCOUNT } from '../provider/accounts';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

const FORBIDDEN_SOURCE_PATTERN = /^\/(?:dev|test|e2e)\/|\.test\.tsx?$|\/lodash\/lodash\.js$/;

// Hermes keeps ASCII string literals as they are. These are the self-test's title and a test login.
const FORBIDDEN_STRINGS = ['Self-test', DEMO_ACCOUNT.password];

const outputDirectory = createTemporaryDirectory();
const readJson = (filePath: string) =>
  JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

runExpo(PROJECT_DIRECTORY, [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

const { fileMetadata }: ExportMetadata = readJson('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources }: { sources: string[] } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/src/App.tsx'), `platform=${platform} has no source /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    []
  );

  const bytecode = readFileSync(path.join(outputDirectory, bundle));
  assert.ok(bytecode.includes('user.db'), `platform=${platform} has no readable string literals`);
  assert.deepEqual(
    FORBIDDEN_STRINGS.filter((text) => bytecode.includes(text)),
    []
  );

  const megabytes = bytecode.length / 1024 ** 2;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, with no development code.`
  );
}
