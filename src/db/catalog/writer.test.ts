import range from 'lodash/range';

import { createCatalogWriter } from './writer';
import { formatPlaylist } from '../../../test/formatPlaylist';
import { mapM3u } from '../../../test/parseM3u';
import { createTestStorage } from '../../../test/testStorage';
import { getCatalogLocation, openCatalogFile } from '../storage';

const CREDENTIALS = { username: 'u', password: 'p' };

async function createCatalog() {
  return openCatalogFile(await createTestStorage(), getCatalogLocation('a', '1'));
}

async function writeEntries(entries) {
  const database = await createCatalog();
  jest.spyOn(database, 'executeSql');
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

it('stores a repeated stream id once, in its adult category', async () => {
  const url = 'http://a/live/u/p/1.ts';
  const database = await writeEntries([
    { name: 'A', group: 'News', url },
    { name: 'A', group: 'XXX', url },
  ]);

  expect(await database.executeSql('SELECT name, item_count FROM categories')).toEqual([
    ['XXX', 1],
  ]);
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
  const database = await writeEntries(range(5001).map((index) => ({ name: `Channel ${index}` })));

  const calls = database.executeSql.mock.calls;
  const firstTransactionRows = calls
    .slice(
      0,
      calls.findIndex(([sql]) => sql === 'COMMIT')
    )
    .filter(([sql]) => sql.startsWith('INSERT INTO items'))
    .flatMap(([, [json]]) => JSON.parse(json));
  expect(firstTransactionRows).toHaveLength(5000);
});

it('holds the rows of at most 8 chunks in memory, however few they are', async () => {
  const database = await createCatalog();
  const writer = createCatalogWriter(database);

  mapM3u(formatPlaylist([{ name: 'A' }])).forEach(writer.addEntry);
  for (let index = 0; index < 8; index++) await writer.waitForCapacity();

  expect(await database.executeSql('SELECT title FROM items')).toEqual([['A']]);
});
