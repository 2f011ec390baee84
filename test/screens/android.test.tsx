import { readFileSync } from 'node:fs';

import { listSuitePaths } from '../loadSuites';

// Android repeats each suite whose source matches. The others would run as they do on iOS.
const REPEATED_SUITE_PATTERN = /acceptance check|lock rule|Platform\.|android/i;

const suites = listSuitePaths(__dirname)
  .map((suitePath) => ({ suitePath, source: readFileSync(suitePath, 'utf8') }))
  .filter(({ source }) => REPEATED_SUITE_PATTERN.test(source));

it.each([
  ['acceptance check', 12],
  ['lock rule', 7],
])('repeats every %s', (titlePrefix, expectedCount) => {
  const titlePattern = new RegExp(`${titlePrefix} \\d+`, 'g');

  const titles = new Set(suites.flatMap(({ source }) => source.match(titlePattern) ?? []));

  expect(titles.size).toBe(expectedCount);
});

for (const { suitePath } of suites) jest.requireActual(suitePath);
