import range from 'lodash/range';

import { listCategories } from './categories';
import { countCatalog } from './counts';
import { createCatalogWriter } from './writer';
import { formatPlaylist } from '../../../test/formatPlaylist';
import { mapM3u } from '../../../test/parseM3u';
import { createTestStorage } from '../../../test/testStorage';
import { getCatalogLocation, openCatalogFile } from '../storage';

const CREDENTIALS = { username: 'u', password: 'p' };
const LOCATION = getCatalogLocation('a', '1');

async function createCatalog() {
  return openCatalogFile(await createTestStorage(), LOCATION);
}

async function writeEntries(entries) {
  const database = await createCatalog();
  const writer = createCatalogWriter(database);
  mapM3u(formatPlaylist(entries), CREDENTIALS).forEach(writer.addEntry);
  await writer.finishWriting();
  return database;
}

it('gives an exact repeat of a channel an ordinal', async () => {
  const database = await writeEntries([{ name: 'A' }, { name: 'A' }]);

  expect(await database.executeSql('SELECT id FROM items ORDER BY position')).toEqual([
    ['live;General;A'],
    ['2;live;General;A'],
  ]);
});

it('gives every row of a repeated entry the same ordinal', async () => {
  const database = await writeEntries([
    { name: 'A', group: 'News' },
    { name: 'A', group: 'News;Local' },
  ]);

  expect(await database.executeSql('SELECT id FROM items ORDER BY position')).toEqual([
    ['live;News;A'],
    ['2;live;News;A'],
    ['2;live;News;A'],
  ]);
});

it('stores a repeated stream id once in each of its categories', async () => {
  const url = 'http://a/live/u/p/1.ts';
  const database = await writeEntries(
    ['News', 'XXX', 'News'].map((group) => ({ name: 'A', group, url }))
  );

  expect(await listCategories(database)).toMatchObject([
    { name: 'News', itemCount: 1 },
    { name: 'XXX', itemCount: 1 },
  ]);
});

it('counts a stream once, however many categories list it', async () => {
  const database = await writeEntries([{ name: 'A', group: 'News;Local' }]);

  expect(await countCatalog(database)).toEqual({ live: 1, movie: 0, series: 0, episode: 0 });
});

it('stores a series once when its episodes are not adjacent', async () => {
  const database = await writeEntries([
    { name: 'A S01E01' },
    { name: 'B S01E01' },
    { name: 'A S01E02' },
  ]);

  expect(await database.executeSql('SELECT title FROM items ORDER BY position')).toEqual([
    ['A'],
    ['B'],
  ]);
});

it('gives a repeated episode an ordinal', async () => {
  const database = await writeEntries([{ name: 'A S01E01' }, { name: 'A S01E01' }]);

  expect(await database.executeSql('SELECT key FROM episodes ORDER BY position')).toEqual([
    ['s1e1'],
    ['s1e1-2'],
  ]);
});

it('commits after 5,000 entries', async () => {
  const storage = await createTestStorage();
  const writer = createCatalogWriter(await openCatalogFile(storage, LOCATION));
  const entries = range(5001).map((index) => ({ name: `Channel ${index}` }));

  mapM3u(formatPlaylist(entries)).forEach(writer.addEntry);
  for (let index = 0; index < 64; index++) await writer.waitForCapacity(8 * 1024);

  const otherConnection = await openCatalogFile(storage, LOCATION);
  expect(await countCatalog(otherConnection)).toMatchObject({ live: 5000 });
});

it('holds the rows of at most 512 KB of input in memory, however few they are', async () => {
  const database = await createCatalog();
  const writer = createCatalogWriter(database);

  mapM3u(formatPlaylist([{ name: 'A' }])).forEach(writer.addEntry);
  for (let index = 0; index < 64; index++) await writer.waitForCapacity(8 * 1024);

  expect(await database.executeSql('SELECT title FROM items')).toEqual([['A']]);
});

it('ends with every index of the schema', async () => {
  const statement = "SELECT sql FROM sqlite_schema WHERE type = 'index' ORDER BY name";
  const expectedIndexes = await (await createCatalog()).executeSql(statement);

  const database = await writeEntries([{ name: 'A' }]);

  expect(await database.executeSql(statement)).toEqual(expectedIndexes);
});
