import { findEpisode } from '~/db/catalog/episodes';
import { listSubtitleFiles } from '~/db/user/subtitleFiles';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';
import { openCatalog } from '~/parental/categories';

import { openStoredData } from './openStoredData';
import { formatPlaylist } from '../formatPlaylist';
import { serveBody } from '../testProvider';
import { openScope } from '../testStorage';
import { addFavoriteVersions, listFavoriteNames, listHistory } from '../viewerLibrary';

const playlistId = 'home';

const createEntry = (kind, streamId, name, group) => ({
  name,
  group,
  url: `http://tv.example/${kind}/deniz/Zx9-secret/${streamId}.${kind === 'live' ? 'ts' : 'mkv'}`,
});

const EPISODE = createEntry('series', 3, 'Ninety Pines (2022) S01E02', 'Crime');

async function refreshStoredData(scriptsByDump, ...entryLists) {
  const storage = await openStoredData(scriptsByDump);
  for (const entries of entryLists) {
    const m3uUrl = `${serveBody(formatPlaylist(entries))}?username=deniz&password=Zx9-secret`;
    await savePlaylist(storage, { name: 'Home', type: 'm3u', m3uUrl }, playlistId);
    await importPlaylist(storage, playlistId);
  }
  return { storage, playlistId };
}

const listPositions = async (library) =>
  (await listHistory(library)).map(({ entry }) => `${entry.itemId} at ${entry.positionSec} s`);

describe('the references of version 1.0.0', () => {
  const SAME_ENTRIES = [
    createEntry('live', 1, 'Kuzey News', 'News'),
    createEntry('movie', 2, 'Işık (2023) 4K', 'Drama'),
    EPISODE,
  ];
  const RENUMBERED_ENTRIES = [
    createEntry('live', 1, 'Volta Sport', 'News'),
    createEntry('live', 8, 'Kuzey News HD', 'News'),
    createEntry('movie', 2, 'Kum (1984)', 'Drama'),
    createEntry('movie', 9, 'Işık (2023)', 'Drama'),
    { ...EPISODE, group: 'Mystery' },
  ];

  it.each([
    ['in the first refresh', {}, [RENUMBERED_ENTRIES]],
    [
      'after a purged catalog was imported again',
      { catalog: null },
      [SAME_ENTRIES, RENUMBERED_ENTRIES],
    ],
  ])('follow a renumbering %s', async (_title, scriptsByDump, entryLists) => {
    const library = await refreshStoredData(scriptsByDump, ...entryLists);

    expect([...(await listFavoriteNames(library)), ...(await listPositions(library))]).toEqual([
      'Kuzey News HD',
      'Ninety Pines (2022)',
      'movie:9 at 300 s',
    ]);
  });

  it('keep a movie whose stored title lacks a part of its name', async () => {
    const entries = SAME_ENTRIES.with(1, createEntry('movie', 2, 'Işık (US) (2023)', 'Drama'));

    expect(await listPositions(await refreshStoredData({}, entries))).toEqual(['movie:2 at 300 s']);
  });

  it('keep the newest favorite first, before any that is added now', async () => {
    const user = "INSERT INTO favorites VALUES (3, 'home', 'live', 'live:5', '2027-01-08', NULL);";
    const library = await refreshStoredData({ user }, [
      ...SAME_ENTRIES,
      createEntry('live', 5, 'Volta', 'News'),
      createEntry('live', 6, 'Yaban', 'News'),
    ]);

    await addFavoriteVersions(library, ['Yaban']);

    expect((await listFavoriteNames(library)).slice(0, 3)).toEqual([
      'Volta',
      'Kuzey News',
      'Yaban',
    ]);
  });
});

describe('an HTML entity that version 1.0.0 stored', () => {
  const OTHER_ENTRIES = [
    createEntry('live', 5, 'Volta', 'Sport'),
    createEntry('movie', 2, 'Işık (2023) 4K', 'Drama'),
    EPISODE,
  ];

  it.each([
    ['live', 'live:1', 'Salt &amp; Ember', 'Salt & Ember'],
    ['live', 'live;Food &amp;Salt &amp; Ember', 'Salt &amp; Ember', 'Salt & Ember'],
    ['movie', 'movie:1', 'G&uuml;n&#039;s End', "Gün's End"],
  ])('keeps the %s favorite with id=%s', async (kind, id, name, expectedName) => {
    const library = await refreshStoredData(
      {
        user: `UPDATE favorites SET item_type = '${kind}', item_id = '${id}' WHERE position = 1;`,
        catalog: `
          UPDATE categories SET id = '${kind};Food &amp', kind = '${kind}', name = 'Food &amp' WHERE position = 1;
          UPDATE items SET id = '${id}', kind = '${kind}', title = '${name}', epg_channel_id = NULL WHERE position = 1;`,
      },
      [createEntry(kind, 1, name, 'Food &amp; Drink'), ...OTHER_ENTRIES]
    );

    expect(await listFavoriteNames(library)).toEqual([expectedName, 'Ninety Pines (2022)']);
  });

  it.each([
    ['live;Food &amp', 'Food &amp', 'Food &amp; Drink', 'Food & Drink'],
    ['live;TR | M&uuml', 'TR | M&uuml', 'TR | M&uuml;zik', 'TR | Müzik'],
    ['live:4', 'Food &amp; Drink', 'Food &amp; Drink', 'Food & Drink'],
  ])('keeps the preferences of the category with id=%s', async (id, storedName, group, name) => {
    const { storage } = await refreshStoredData(
      {
        user: `INSERT INTO category_preferences VALUES ('home', '${id}', NULL, 1, 1, 1);`,
        catalog: `UPDATE categories SET id = '${id}', name = '${storedName}' WHERE position = 1;`,
      },
      [createEntry('live', 1, 'Kuzey News', group), ...OTHER_ENTRIES]
    );

    expect((await openCatalog(storage, playlistId)).categories.slice(0, 2)).toMatchObject([
      { name, locked: true, hidden: true, pinned: true, needsReview: false },
      { name: 'Sport', locked: false, hidden: false, pinned: false, needsReview: true },
    ]);
  });
});

describe('an API episode that version 1.0.0 stored under its stream id', () => {
  const itemId = 'series:7;s1e2';
  let storage;

  beforeAll(async () => {
    storage = await openStoredData({
      user: `
        INSERT INTO history VALUES ('home', 'episode', 'series:7;702', 120, 2400, '2027-01-08', 0, 'series:7', 1, 2, '');
        INSERT INTO subtitle_files VALUES ('home', 'episode', 'series:7;702', 8, 'Liman.WEB', 'home-2', 0, 1);`,
      catalog: `
        INSERT INTO items VALUES (4, 'series:7', 0, 'series', 3, 'Liman', 'liman', NULL, NULL, NULL, '', NULL, NULL, NULL);
        INSERT INTO episodes VALUES (2, 'series:7', '702', 1, 2, '', 'http://tv.example/702.mkv', NULL, NULL, NULL);`,
    });
  });

  it('keeps its position', async () => {
    expect(await listPositions({ storage, playlistId })).toContain(`${itemId} at 120 s`);
  });

  it('keeps its stream', async () => {
    const { episode } = await findEpisode(await openScope(storage, playlistId), itemId);

    expect(episode.streamUrl).toBe('http://tv.example/702.mkv');
  });

  it('keeps its subtitle file', async () => {
    const item = { playlistId, itemType: 'episode', itemId };

    expect(await listSubtitleFiles(storage.userDatabase, item)).toMatchObject([{ fileId: 8 }]);
  });
});
