import { createTranslator } from '~/i18n/translator';

import { describeTransfer } from './describeDownload';

const MEGABYTE = 1024 ** 2;
const ACTIVE = {
  name: 'active',
  receivedBytes: 389 * MEGABYTE,
  totalBytes: 1000 * MEGABYTE,
  bytesPerSec: 3.5 * MEGABYTE,
};

it.each([
  ['en', ACTIVE, '38% · 3.5 MB/s · 3 min left'],
  ['tr', ACTIVE, '%38 · 3,5 MB/sn · 3 dk kaldı'],
  ['en', { ...ACTIVE, totalBytes: null }, '389 MB · 3.5 MB/s'],
  ['en', { ...ACTIVE, bytesPerSec: null }, '38%'],
  ['en', { ...ACTIVE, name: 'paused', reason: 'playback' }, 'Paused while you watch'],
  [
    'en',
    { name: 'failed', failure: { code: 'refused', httpStatus: 404 } },
    'Provider refused the request (404)',
  ],
  [
    'en',
    { name: 'failed', failure: { code: 'storage-full', missingBytes: 1536 * MEGABYTE } },
    'Needs 1.5 GB more space',
  ],
])('in %s, describes %j as "%s"', (language, state, expectedText) => {
  expect(describeTransfer(createTranslator(language), state).replace(/\s/g, ' ')).toBe(
    expectedText
  );
});
