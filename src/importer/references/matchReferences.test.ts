import range from 'lodash/range';

import { findEpisode } from '~/db/catalog/episodes';
import { addFavorites } from '~/db/user/favorites';
import { findHistoryEntry } from '~/db/user/history';
import { listSavedSubtitles, downloadSubtitle } from '~/subtitles/savedFiles';

import { createSubtitleLink } from '../../../test/fakes/createFakeSubtitleClient';
import { importApiRows } from '../../../test/importApiRows';
import { importEntries } from '../../../test/importEntries';
import {
  createPlaylistForm,
  createSubscription,
  describeFirstEpisode,
  readViewerData,
  VIEWER_DATA,
} from '../../../test/subscription';
import { provider } from '../../../test/testProvider';
import { openScope } from '../../../test/testStorage';
import {
  addFavoriteVersions,
  describeVersions,
  listFavoriteNames,
  listFavorites,
  listHistory,
} from '../../../test/viewerLibrary';
import { openWatchHistory } from '../../../test/watchHistory';
import { importPlaylist } from '../importPlaylist';
import { ensureSeriesEpisodes } from '../providerInfo';
import { savePlaylist } from '../savePlaylist';

const createChannel = (id, name, fields) => ({ id, name, ...fields });
const createMovie = (id, name, fields) => ({ id, name, kind: 'movie', ...fields });

/** Makes the first of `rows` a favorite, and refreshes once for each of `laterRowLists`. */
async function listFavoritesAfter(rows, ...laterRowLists) {
  const library = await importApiRows(rows);
  await addFavoriteVersions(library, [rows[0].name]);
  for (const laterRows of laterRowLists) await library.refreshRows(laterRows);
  return (await listFavorites(library)).map(({ item }) => `${item.id} ${item.providerName}`);
}

describe('a favorite channel', () => {
  const ROWS = [
    createChannel(2, 'Kuzey'),
    createChannel(1, 'Gece', { group: 'Adult' }),
    createChannel(3, 'Volta'),
  ];
  const SHIFTED_ROWS = ROWS.map((row) => ({ ...row, id: row.id + 1, name: `TR: ${row.name}` }));

  it('stays the same channel when ids shift by one and names get a prefix', async () => {
    expect(await listFavoritesAfter(ROWS, SHIFTED_ROWS)).toEqual(['live:3 TR: Kuzey']);
  });

  it('stays the same channel when that happens after the catalog was purged', async () => {
    const library = await importApiRows(ROWS);
    await addFavoriteVersions(library, ['Kuzey']);
    await library.purgeCatalog();

    await library.refreshRows(SHIFTED_ROWS);

    expect(await listFavoriteNames(library)).toEqual(['TR: Kuzey']);
  });

  it('stays the same channel when an earlier release stored its name with an HTML entity', async () => {
    const rows = [createChannel(1, 'Tuz &amp; Kor')];
    const library = await importApiRows(rows);
    await addFavoriteVersions(library, ['Tuz & Kor']);
    await library.storage.userDatabase.executeSql('UPDATE item_references SET provider_name = ?', [
      'Tuz &amp; Kor',
    ]);

    await library.refreshRows([{ ...rows[0], id: 2 }]);

    expect(await listFavoriteNames(library)).toEqual(['Tuz & Kor']);
  });

  it('stays the same channel when it is saved from a screen that predates the refresh', async () => {
    const library = await importApiRows(ROWS);
    const targets = await describeVersions(library, ['Volta']);
    await library.refreshRows(ROWS.map((row) => ({ ...row, id: row.id + 1 })));

    await addFavorites(library.storage.userDatabase, library.playlistId, targets);

    expect(await listFavoriteNames(library)).toEqual(['Volta']);
  });

  it("does not move to another country's namesake that gets its id", async () => {
    expect(
      await listFavoritesAfter(
        [createChannel(1, 'TR: Kanal 1'), createChannel(2, 'DE: Kanal 1')],
        [createChannel(1, 'DE: Kanal 1')]
      )
    ).toEqual([]);
  });

  it('moves to a remaining version', async () => {
    const version = createChannel(2, 'TR: Kuzey SD', { group: 'Basic' });

    expect(
      await listFavoritesAfter([createChannel(1, 'TR: Kuzey HD'), version], [version])
    ).toEqual(['live:2 TR: Kuzey SD']);
  });

  it.each([
    ['moves to the namesake in its category', 'TR | News', ['live:8 Kuzey']],
    ['does not choose between namesakes in other categories', 'Music', []],
  ])('%s', async (_title, group, expectedFavorites) => {
    expect(
      await listFavoritesAfter(
        [createChannel(1, 'Kuzey', { group: 'News' })],
        [createChannel(7, 'Kuzey', { group: 'Sports' }), createChannel(8, 'Kuzey', { group })]
      )
    ).toEqual(expectedFavorites);
  });

  it.each([
    ['follows a guide id that only it had', 'volta', ['live:9 Poyraz']],
    ['does not follow a guide id that another channel had too', 'kuzey', []],
  ])('%s', async (_title, otherGuideId, expectedFavorites) => {
    expect(
      await listFavoritesAfter(
        [
          createChannel(1, 'Kuzey', { epg_channel_id: 'kuzey' }),
          createChannel(2, 'Volta', { epg_channel_id: otherGuideId }),
        ],
        [createChannel(9, 'Poyraz', { epg_channel_id: 'kuzey' })]
      )
    ).toEqual(expectedFavorites);
  });
});

describe('a favorite channel whose id has another name', () => {
  const OTHER_ROWS = range(10, 30).map((id) => createChannel(id, `Volta ${id}`));
  const ROWS = [createChannel(1, 'Kuzey'), ...OTHER_ROWS];
  const POYRAZ = createChannel(1, 'Poyraz');
  const RENUMBERED_ROWS = [POYRAZ, ...OTHER_ROWS.map((row) => ({ ...row, id: row.id + 1 }))];

  it('is kept as a renamed channel', async () => {
    expect(await listFavoritesAfter(ROWS, [POYRAZ, ...OTHER_ROWS])).toEqual(['live:1 Poyraz']);
  });

  it.each([
    ['that name is in another category', [[{ ...POYRAZ, group: 'Music' }, ...OTHER_ROWS]]],
    ['the provider has renumbered', [RENUMBERED_ROWS]],
    ['the provider renumbered in an earlier refresh', [RENUMBERED_ROWS, RENUMBERED_ROWS]],
    ['that name had another id before', [[createChannel(1, 'Volta 10'), ...OTHER_ROWS.slice(1)]]],
    ['the id was absent in between', [OTHER_ROWS, [POYRAZ, ...OTHER_ROWS]]],
  ])('is unlisted when %s', async (_title, laterRowLists) => {
    expect(await listFavoritesAfter(ROWS, ...laterRowLists)).toEqual([]);
  });

  it.each([
    ['is unlisted after a purge when nothing shows that ids are stable', ['Kuzey'], []],
    [
      'is kept after a purge when another favorite has kept its id',
      ['Kuzey', 'Volta 10'],
      ['Poyraz', 'Volta 10'],
    ],
  ])('%s', async (_title, favoriteNames, expectedNames) => {
    const library = await importApiRows(ROWS);
    await addFavoriteVersions(library, favoriteNames);
    await library.purgeCatalog();

    await library.refreshRows([POYRAZ, ...OTHER_ROWS]);

    expect(await listFavoriteNames(library)).toEqual(expectedNames);
  });

  it('is unlisted when only another favorite shows the renumbering', async () => {
    const library = await importApiRows(ROWS);
    await addFavoriteVersions(library, ['Kuzey', 'Volta 10']);
    await library.purgeCatalog();

    await library.refreshRows(RENUMBERED_ROWS);

    expect(await listFavoriteNames(library)).toEqual(['Volta 10']);
  });
});

describe('a favorite movie', () => {
  const ROWS = [createMovie(1, 'Kum (1984)'), createMovie(2, 'Kum (2021)')];
  const REMAKE = ROWS[1];

  it.each([
    [
      'stays the same movie when it exchanges ids with its remake',
      [[createMovie(1, 'Kum (2021)'), createMovie(2, 'Kum (1984)')]],
      ['movie:2 Kum (1984)'],
    ],
    ['is unlisted when another movie reuses its id', [[createMovie(1, 'Ayna (1984)'), REMAKE]], []],
    [
      'returns with a new id after it was omitted once',
      [[REMAKE], [REMAKE, createMovie(9, 'Kum (1984)')]],
      ['movie:9 Kum (1984)'],
    ],
    [
      'does not move to its remake after the provider has dropped its year',
      [[createMovie(1, 'Kum')], [REMAKE]],
      [],
    ],
    [
      'is kept when it is reclassified as a channel',
      [[createChannel(5, 'Kum (1984)'), REMAKE]],
      ['live:5 Kum (1984)'],
    ],
  ])('%s', async (_title, laterRowLists, expectedFavorites) => {
    expect(await listFavoritesAfter(ROWS, ...laterRowLists)).toEqual(expectedFavorites);
  });

  it.each([
    [
      'follows its TMDB id to another title',
      createMovie(9, 'Dune', { tmdb: 841 }),
      ['movie:9 Dune'],
    ],
    ['is kept when its TMDB id is corrected', createMovie(1, 'Kum', { tmdb: 7 }), ['movie:1 Kum']],
    ['does not move to a namesake with another TMDB id', createMovie(9, 'Kum', { tmdb: 7 }), []],
    [
      'does not move to a series with its TMDB id',
      { id: 9, name: 'Ayna', kind: 'series', tmdb: 841 },
      [],
    ],
  ])('%s', async (_title, laterRow, expectedFavorites) => {
    const rows = [createMovie(1, 'Kum', { tmdb: 841 })];

    expect(await listFavoritesAfter(rows, [laterRow])).toEqual(expectedFavorites);
  });
});

describe.each([
  ['without a year', createMovie(1, 'Kum (1984)'), createMovie(2, 'Kum')],
  ['with a year', createMovie(1, 'Kum'), createMovie(2, 'Kum (2021)')],
  ['in an adult category', createMovie(1, 'Kum'), createMovie(2, 'Kum', { group: 'XXX' })],
  ['with a country', createChannel(1, 'Kanal 1'), createChannel(2, 'DE: Kanal 1')],
])('a favorite that has a namesake %s', (_title, favorite, namesake) => {
  it('is unlisted while the provider omits it', async () => {
    expect(await listFavoritesAfter([favorite, namesake], [namesake], [namesake])).toEqual([]);
  });

  it('returns after it was omitted', async () => {
    const laterRows = [namesake, { ...favorite, id: 9 }];

    expect(await listFavoritesAfter([favorite, namesake], [namesake], laterRows)).toEqual([
      expect.stringContaining(':9 '),
    ]);
  });

  it("is kept when it gets that namesake's name and category", async () => {
    const laterRows = [{ ...namesake, id: 1 }, namesake];

    expect(await listFavoritesAfter([favorite, namesake], laterRows)).toEqual([
      expect.stringContaining(':1 '),
    ]);
  });
});

describe('a favorite in a playlist without stream ids', () => {
  it.each([
    ['NTV', 'NTV (1080p)', 'live'],
    ['NTV (720p)', 'NTV (1080p) [Not 24/7]', 'live'],
    ['Liman', 'Liman (2021)', 'movie'],
    ['Liman (2021)', 'Liman', 'movie'],
    ['⚽', '⚽', 'movie'],
  ])('is kept when %s becomes %s', async (name, newName, kind) => {
    const library = await importEntries([{ name, kind }]);
    await addFavoriteVersions(library, [name]);

    await library.refreshEntries([{ name: newName, kind }]);

    expect(await listFavoriteNames(library)).toEqual([newName]);
  });

  it('is kept when it moves to a group with 600 titles that start with its title', async () => {
    const otherEntries = range(600).map((index) => ({ name: `It ${index}`, kind: 'movie' }));
    const library = await importEntries([
      ...otherEntries,
      { name: 'It', kind: 'movie', group: 'New' },
    ]);
    await addFavoriteVersions(library, ['It']);

    await library.refreshEntries([...otherEntries, { name: 'It', kind: 'movie' }]);

    expect(await listFavoriteNames(library)).toEqual(['It']);
  });
});

it('keeps the subtitle file of a moved movie that has no other data', async () => {
  const movie = { name: 'Kum', kind: 'movie' };
  const { storage, playlistId, refreshEntries } = await importEntries([movie]);
  const item = { playlistId, itemType: 'movie', itemId: 'movie;General;Kum' };
  const choice = { fileId: 7, releaseName: 'Kum.WEB', language: 'en' };
  await downloadSubtitle(storage, { ...item, ...choice }, createSubtitleLink());

  await refreshEntries([{ ...movie, group: 'Drama' }]);

  expect(await listSavedSubtitles(storage, { ...item, itemId: 'movie;Drama;Kum' })).toMatchObject([
    { fileId: 7 },
  ]);
});

it.each([1, 9])(
  'keeps the position on E2 when episode ids shift and series_id is %i',
  async (id) => {
    function serveEpisodes(streamIds) {
      const episodes = streamIds.map((streamId, index) => ({
        id: streamId,
        episode_num: index + 1,
      }));
      provider.bodiesByAction.set('get_series_info', JSON.stringify({ episodes }));
    }
    serveEpisodes([11, 12, 13]);
    const library = await importApiRows([{ id: 1, name: 'Liman', kind: 'series' }]);
    const { storage, playlistId } = library;
    const watchHistory = await openWatchHistory(library);
    await watchHistory.playEpisode('Liman', { season: 1, number: 2, positionSec: 300 });

    serveEpisodes([10, 11, 12]);
    await library.refreshRows([{ id, name: 'Liman', kind: 'series' }]);

    const [{ entry }] = await listHistory(library);
    await ensureSeriesEpisodes(storage, playlistId, entry.seriesId);
    const { episode } = await findEpisode(await openScope(storage, playlistId), entry.itemId);
    expect([episode.number, entry.positionSec]).toEqual([2, 300]);
  }
);

describe.each([
  ['m3u', 'api'],
  ['api', 'm3u'],
])('a change of the type from %s to %s', (previousType, newType) => {
  let storage;
  let playlistId;

  beforeEach(async () => {
    const subscription = await createSubscription(previousType);
    ({ storage, playlistId } = subscription);
    const form = createPlaylistForm(newType, provider.url, subscription.account);
    await savePlaylist(storage, form, playlistId);
    await importPlaylist(storage, playlistId);
  });

  it('keeps favorites, progress and locks', async () => {
    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it("keeps an episode's position", async () => {
    const target = await describeFirstEpisode(storage, playlistId, 'Ninety Pines');

    expect(await findHistoryEntry(storage.userDatabase, playlistId, target)).toMatchObject({
      positionSec: 120,
    });
  });
});

describe('an error in matching', () => {
  const createEntries = (count) => range(count).map((index) => ({ name: `Channel ${index}` }));

  it.each(['provider_name', 'category_name'])(
    'unlists only the reference whose %s is invalid',
    async (column) => {
      const library = await importEntries(createEntries(2));
      await addFavoriteVersions(library, ['Channel 0', 'Channel 1']);
      await library.storage.userDatabase.executeSql(
        `UPDATE item_references SET ${column} = x'ff' WHERE provider_name = 'Channel 0'`
      );

      await library.refreshEntries(createEntries(2));

      expect(await listFavoriteNames(library)).toEqual(['Channel 1']);
    }
  );

  it.each([
    ['does not disable the check for a smaller library', 5, 'incomplete'],
    ['fails the refresh when no reference can be read', 100, 'unexpected'],
  ])('%s', async (_title, channelCount, expectedCode) => {
    const { storage, refreshEntries } = await importEntries(createEntries(100));
    await storage.userDatabase.executeSql('DROP TABLE item_references');

    await expect(refreshEntries(createEntries(channelCount))).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});
