import { listRankingPage } from './itemPages';
import { items } from './schema';
import { importEntries } from '../../../test/importEntries';
import { purgeCatalog } from '../../../test/testStorage';

function createMovie(name, fields = {}) {
  const url = `http://tv.example/movie/${encodeURIComponent(name)}.mp4`;
  return { name, kind: 'movie', url, ...fields };
}

function createEpisode(name, streamId) {
  return { name, kind: 'series', url: `http://tv.example/series/${streamId}.mp4` };
}

const AMBER = createMovie('Amber (2020)');
const BOZKIR = createMovie('Bozkır');
const CEDAR = createMovie('Cedar (2024)');
const DEFTER = createMovie('Defter (2025)');

async function listAddedTitles(scope, kind = 'movie') {
  const page = await listRankingPage(scope, { kind, sortOrder: 'added' }, null);
  return page.items.map(({ title }) => title);
}

it('dates no title of a first import', async () => {
  const { scope } = await importEntries([AMBER, BOZKIR]);

  expect(await listAddedTitles(scope)).toEqual([]);
});

it.each([
  ['a new title', [AMBER, BOZKIR, CEDAR], ['Cedar']],
  ['a remake', [AMBER, BOZKIR, createMovie('Amber (2025)')], ['Amber']],
  [
    'a new title with a reused URL',
    [{ ...CEDAR, url: AMBER.url }, { ...AMBER, url: CEDAR.url }, BOZKIR],
    ['Cedar'],
  ],
  ['a new version', [AMBER, BOZKIR, createMovie('Amber (2020) 4K')], []],
  ['a renamed category', [AMBER, { ...BOZKIR, group: 'Drama', url: CEDAR.url }], []],
  ['a translated title', [{ ...AMBER, name: 'Kehribar (2020)' }, BOZKIR], []],
  ['an added year', [AMBER, createMovie('Bozkır (2019)')], []],
  ['new names and URLs for every title', [CEDAR, DEFTER], []],
])('lists after a refresh with %s', async (_change, entries, expectedTitles) => {
  const { refreshEntries } = await importEntries([AMBER, BOZKIR]);

  expect(await listAddedTitles(await refreshEntries(entries))).toEqual(expectedTitles);
});

it.each(['Cedar', 'Sedir'])('keeps the time of a title that is later named %s', async (title) => {
  const { refreshEntries } = await importEntries([AMBER]);
  const { database } = await refreshEntries([AMBER, CEDAR]);
  await database.executeSql('UPDATE items SET added_at_sec = added_at_sec - 86400');

  const scope = await refreshEntries([AMBER, { ...CEDAR, name: `${title} (2024)` }, DEFTER]);

  expect(await listAddedTitles(scope)).toEqual(['Defter', title]);
});

it('dates a new series, but not a renamed one', async () => {
  const { refreshEntries } = await importEntries([createEpisode('Ninety Pines S01E01', 1)]);

  const scope = await refreshEntries([
    createEpisode('Doksan Çam S01E01', 1),
    createEpisode('Polar Static S01E01', 2),
  ]);

  expect(await listAddedTitles(scope, 'series')).toEqual(['Polar Static']);
});

it("dates no title of a kind's first import", async () => {
  const { refreshEntries } = await importEntries([{ name: 'Kuzey News' }]);

  expect(await listAddedTitles(await refreshEntries([{ name: 'Kuzey News' }, AMBER]))).toEqual([]);
});

it('dates no title after a purge', async () => {
  const { storage, playlistId, refreshEntries } = await importEntries([AMBER]);
  await purgeCatalog(storage, playlistId);

  expect(await listAddedTitles(await refreshEntries([AMBER, CEDAR]))).toEqual([]);
});

it('dates no title after a migration', async () => {
  const { scope, refreshEntries } = await importEntries([AMBER, BOZKIR]);
  await scope.database.update(items).set({ nameKey: '' });

  const newScope = await refreshEntries([AMBER, { ...BOZKIR, group: 'Drama', url: CEDAR.url }]);

  expect(await listAddedTitles(newScope)).toEqual([]);
});
