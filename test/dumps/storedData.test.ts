import { hasDefaultKeys } from '~/db/catalog/defaultKeys';
import { findEpisode } from '~/db/catalog/episodes';
import { listItemPage } from '~/db/catalog/itemPages';
import { findItem } from '~/db/catalog/items';
import { isVersion1Guide } from '~/db/epg/coverage';
import { listProgrammes } from '~/db/epg/programmes';
import { openEpgScope } from '~/db/epg/scope';
import { searchProgrammes } from '~/db/epg/search';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import { listHistoryPage } from '~/db/user/historyPages';
import { listPlaylists } from '~/db/user/playlists';
import { listSubtitleFiles } from '~/db/user/subtitleFiles';
import { getUsedDownloadCount } from '~/db/user/subtitleQuota';
import { openCatalog } from '~/parental/categories';

import { openStoredData } from './openStoredData';
import { openScope } from '../testStorage';

let storage;
let userDatabase;
let scope;

beforeAll(async () => {
  storage = await openStoredData();
  userDatabase = storage.userDatabase;
  scope = await openScope(storage, 'home');
});

describe('data stored by version 1.0.0', () => {
  it('keeps its playlist', async () => {
    expect(await listPlaylists(userDatabase)).toMatchObject([
      { name: 'Home', username: 'deniz', passwordRef: 'playlist.home', itemCount: 3 },
    ]);
  });

  it.each([
    ['live', { item: { name: 'Kuzey News' } }],
    [
      'series',
      { item: { title: 'Ninety Pines' }, target: { season: 1, number: 2, title: 'Slack Water' } },
    ],
  ])('keeps its %s favorite', async (kind, expectedFavorite) => {
    const page = await listFavoriteItemPage(
      scope,
      { userDatabase, playlistId: 'home', kind },
      null
    );

    expect(page.items).toMatchObject([expectedFavorite]);
  });

  it('keeps its history', async () => {
    const page = await listHistoryPage(userDatabase, 'home', scope, null);

    expect(page.items).toMatchObject([{ item: { title: 'Işık' }, entry: { positionSec: 300 } }]);
  });

  it('keeps its category lock', async () => {
    expect((await openCatalog(storage, 'home')).categories).toMatchObject([
      { name: 'News', locked: false, needsReview: false },
      { name: 'Drama', locked: true, needsReview: false },
      { name: 'Crime', locked: false, needsReview: false },
    ]);
  });

  it('keeps its subtitle file', async () => {
    const item = { playlistId: 'home', itemType: 'movie', itemId: 'movie:2' };

    expect(await listSubtitleFiles(userDatabase, item)).toMatchObject([
      { fileId: 7, offsetMs: 500 },
    ]);
  });

  it('keeps its subtitle quota', async () => {
    expect(await getUsedDownloadCount(userDatabase, '2027-01-07')).toBe(1);
  });

  it('keeps its search index', async () => {
    const page = await listItemPage(
      scope,
      { kind: 'movie', categoryId: null, search: 'isi' },
      null
    );

    expect(page.items).toMatchObject([{ title: 'Işık', year: 2023, label: '4K' }]);
  });

  it('has default keys in its catalog', async () => {
    expect(await hasDefaultKeys(scope.database)).toBe(true);
  });

  it('keeps its episode', async () => {
    const { episode } = await findEpisode(scope, 'series;Crime;ninety pines;2022;;s1e2');

    expect(episode.streamUrl).toBe('http://tv.example/series/deniz/{password}/3.mkv');
  });

  it('keeps its guide', async () => {
    const epgScope = await openEpgScope(storage, 'home', 'en');
    const channel = await findItem(scope, 'live', 'live:1');
    const startSec = Date.parse('2027-01-07T18:00Z') / 1000;

    const programmes = await listProgrammes(epgScope, [channel], {
      startSec,
      endSec: startSec + 60,
    });

    expect(programmes['live:1']).toMatchObject([{ title: 'Evening Bulletin', startSec }]);
  });

  it('has a guide that is recognized as due for an import', async () => {
    expect(await isVersion1Guide(await storage.guides.getDatabase('home'))).toBe(true);
  });

  it('finds the programmes of its guide', async () => {
    const epgScope = await openEpgScope(storage, 'home', 'en');
    const startSec = Date.parse('2027-01-07T18:00Z') / 1000;
    const range = { startSec, endSec: startSec + 60 };

    const results = await searchProgrammes(epgScope, scope, { text: 'bull', range, limit: 5 });

    expect(results).toMatchObject([
      { programme: { title: 'Evening Bulletin' }, channel: { id: 'live:1' } },
    ]);
  });
});
