import { readFileSync } from 'node:fs';

import { setAppliedSubtitleFile } from '~/db/user/subtitleFiles';

import {
  downloadSubtitle,
  findAppliedSubtitle,
  getSubtitleLocation,
  listSavedSubtitles,
  shiftAppliedSubtitle,
} from './savedFiles';
import { createSubtitleLink, FAKE_SRT } from '../../test/fakes/createFakeSubtitleClient';
import { formatPlaylist } from '../../test/formatPlaylist';
import { provider, serveBody } from '../../test/testProvider';
import { addM3uPlaylist, createTestStorage } from '../../test/testStorage';

let storage;
let item;

const listFileNames = () => storage.files.listFileNames('subtitles');

async function applyDownload(fileId, link = createSubtitleLink(), language = 'tr') {
  await downloadSubtitle(
    storage,
    { ...item, fileId, language, releaseName: '../Release.WEB' },
    link
  );
  await setAppliedSubtitleFile(storage.userDatabase, item, fileId);
}

async function readAppliedText() {
  const location = getSubtitleLocation(await findAppliedSubtitle(storage, item));
  const bytes = readFileSync(new URL(storage.files.getFileUri(location)));
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

beforeEach(async () => {
  storage = await createTestStorage();
  const playlistId = await addM3uPlaylist(
    storage,
    serveBody(formatPlaylist([{ name: 'Kum', kind: 'movie' }]))
  );
  item = { playlistId, itemType: 'movie', itemId: 'movie;General;Kum' };
});

it('names a download after the playlist and a UUID', async () => {
  await applyDownload(11);

  expect(await listFileNames()).toEqual([
    expect.stringMatching(new RegExp(`^${item.playlistId}-[\\da-f-]{36}_0\\.srt$`)),
  ]);
});

it('applies one file of an item at a time', async () => {
  await applyDownload(11);
  await applyDownload(12);

  expect(await listSavedSubtitles(storage, item)).toMatchObject([
    { fileId: 11, isApplied: false },
    { fileId: 12, isApplied: true },
  ]);
});

it.each([{ itemId: 'movie-2' }, { playlistId: 'other' }])(
  'does not offer the file for %j',
  async (fields) => {
    await applyDownload(11);

    expect(await listSavedSubtitles(storage, { ...item, ...fields })).toEqual([]);
  }
);

it('omits a row whose file is missing', async () => {
  await applyDownload(11);

  await storage.files.deleteFile(getSubtitleLocation(await findAppliedSubtitle(storage, item)));

  expect(await listSavedSubtitles(storage, item)).toEqual([]);
});

it.each([
  ['an empty file', () => serveBody(''), 'invalid-file'],
  ['a file above 5 MB', () => serveBody(FAKE_SRT.repeat(150_000)), 'invalid-file'],
  ['status 404', () => `${provider.url}/missing.srt`, 'refused'],
])('keeps nothing after %s', async (_title, getUrl, code) => {
  await expect(applyDownload(11, { url: getUrl(), headers: {} })).rejects.toMatchObject({ code });
  expect(await listFileNames()).toEqual([]);
});

it.each([
  ['tr', 'Ýyi ýþýk, DAÐ Þiði', 'İyi ışık, DAĞ Şiği'],
  ['cs', 'Dobrý den', 'Dobrý den'],
])('for language=%s, stores "%s" as "%s"', async (language, line, expectedLine) => {
  await applyDownload(11, createSubtitleLink(FAKE_SRT + line), language);

  expect(await readAppliedText()).toBe(FAKE_SRT + expectedLine);
});

it('stores valid UTF-8 when the download has an invalid byte', async () => {
  const link = createSubtitleLink();

  await applyDownload(11, { ...link, url: `${link.url}%FE` });

  expect(await readAppliedText()).toBe(`${FAKE_SRT}\uFFFD`);
});

describe('shiftAppliedSubtitle', () => {
  async function shiftInSteps(...steps) {
    await applyDownload(11);
    for (const stepMs of steps) await shiftAppliedSubtitle(storage, item, stepMs);
  }

  it('accumulates its offsets', async () => {
    await shiftInSteps(5000, -500);

    expect(await readAppliedText()).toBe('1\n00:12:04,500 --> 00:12:07,500\nIşıklar söndü.\n');
  });

  it('keeps only the download and the latest copy', async () => {
    await shiftInSteps(500, 500, 500);

    expect(await listFileNames()).toHaveLength(2);
  });

  it('restores a cue that an earlier step moved before 0', async () => {
    await shiftInSteps(-800_000, 800_000);

    expect(await readAppliedText()).toBe(FAKE_SRT);
  });
});
