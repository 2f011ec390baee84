import { gzipSync } from 'node:zlib';

import range from 'lodash/range';

import { listCategories } from '~/db/catalog/categories';
import { findPlaylist } from '~/db/user/playlists';
import { ALTERNATE_USER_AGENT } from '~/iptv/userAgents';

import { importPlaylist } from './importPlaylist';
import { savePlaylist } from './savePlaylist';
import { formatPlaylist } from '../../test/formatPlaylist';
import { provider, serveBody } from '../../test/testProvider';
import { createTestStorage } from '../../test/testStorage';

const formatGroup = (group) => formatPlaylist([{ name: 'Kanal', group }]);
const LARGE_TEXT = formatPlaylist(range(1000).map((index) => ({ name: `Channel ${index}` })));
const TURKISH_TEXT = formatGroup('Yetişkin');
const toBytes = (text) => Buffer.from(text, 'latin1');
const toUtf16 = (text) => Buffer.from(text, 'utf16le');

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function importBody(body, { textEncoding, ...options } = {}) {
  const form = { name: 'Home', type: 'm3u', m3uUrl: serveBody(body), textEncoding };
  playlistId = await savePlaylist(storage, form);
  return importPlaylist(storage, playlistId, options);
}

const readPlaylist = () => findPlaylist(storage.userDatabase, playlistId);
const readCategories = async () => listCategories(await storage.catalogs.getDatabase(playlistId));

describe('a gzip playlist', () => {
  it('imports', async () => {
    expect((await importBody(gzipSync(LARGE_TEXT))).counts.live).toBe(1000);
  });

  it('fails as incomplete when it is cut', async () => {
    await expect(importBody(gzipSync(LARGE_TEXT).subarray(0, -100))).rejects.toMatchObject({
      code: 'incomplete',
    });
  });
});

describe.each([
  ['windows-1254', toBytes(formatGroup('Yeti\xfekin')), 'Yetişkin'],
  ['windows-1252', toBytes(formatGroup('G\xe9n\xe9ral')), 'Général'],
  ['windows-1250', toBytes(formatGroup('\xc8esko')), 'Česko'],
  ['windows-1251', toBytes(formatGroup('\xd1\xef\xee\xf0\xf2')), 'Спорт'],
  ['windows-1256', toBytes(formatGroup('\xe3\xd5\xd1')), 'مصر'],
  ['utf-16le', toUtf16(`\ufeff${TURKISH_TEXT}`), 'Yetişkin'],
  ['utf-16le', toUtf16(TURKISH_TEXT), 'Yetişkin'],
  ['utf-16be', toUtf16(`\ufeff${TURKISH_TEXT}`).swap16(), 'Yetişkin'],
])('a playlist in %s', (textEncoding, body, expectedName) => {
  it('fails as text-encoding by default', async () => {
    await expect(importBody(body)).rejects.toMatchObject({ code: 'text-encoding' });
  });

  it('imports with that encoding', async () => {
    await importBody(body, { textEncoding });

    expect(await readCategories()).toMatchObject([{ name: expectedName }]);
  });
});

it('fails as text-encoding when UTF-8 is read as UTF-16', async () => {
  await expect(importBody(TURKISH_TEXT, { textEncoding: 'utf-16le' })).rejects.toMatchObject({
    code: 'text-encoding',
  });
});

it('imports a large playlist with a few damaged bytes', async () => {
  const body = toBytes(LARGE_TEXT.replace(/Channel (\d00)\n/g, 'Chan\xffel $1\n'));

  expect((await importBody(body)).counts.live).toBe(1000);
});

it('fails as invalid-format for a binary file', async () => {
  await expect(importBody(Buffer.from(range(255, 0)))).rejects.toMatchObject({
    code: 'invalid-format',
  });
});

it.each(['html', 'blocked', 'empty'])(
  'uses the alternate user-agent after the fault %s, which has status 200',
  async (fault) => {
    provider.faults.push(fault);

    await importBody(TURKISH_TEXT);

    expect((await readPlaylist()).workingUserAgent).toBe(ALTERNATE_USER_AGENT);
  }
);

describe('a first byte that takes 37 s', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    storage.files.downloadFile = async ({ destination, onProgress }) => {
      jest.advanceTimersByTime(37_000);
      onProgress(TURKISH_TEXT.length, null);
      await storage.files.writeText(destination, TURKISH_TEXT);
    };
  });
  afterEach(() => jest.useRealTimers());

  it('fails the first import as timeout', async () => {
    await expect(importBody('')).rejects.toMatchObject({ code: 'timeout' });
  });

  it('is awaited by every later import', async () => {
    await expect(importBody('')).rejects.toThrow();
    await importPlaylist(storage, playlistId);

    expect((await importPlaylist(storage, playlistId)).counts.live).toBe(1);
  });
});
