import { hasDefaultKeys } from '~/db/catalog/defaultKeys';
import { findEpisode } from '~/db/catalog/episodes';
import { listItemPage } from '~/db/catalog/itemPages';
import { findItem } from '~/db/catalog/items';
import { findProviderDetails } from '~/db/catalog/providerDetails';
import { isVersion1Guide } from '~/db/epg/coverage';
import { listProgrammes } from '~/db/epg/programmes';
import { openEpgScope } from '~/db/epg/scope';
import { searchProgrammes } from '~/db/epg/search';
import { openStorage } from '~/db/storage';
import { listCatchupEntries } from '~/db/user/catchupHistory';
import { findChannelPreferences } from '~/db/user/channelPreferences';
import { findCountryChoice } from '~/db/user/countryChoices';
import { listPlaylistDownloads } from '~/db/user/downloads';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import { listFollowedNames } from '~/db/user/followedNames';
import { listHistoryPage } from '~/db/user/historyPages';
import { listNamedLists } from '~/db/user/namedLists';
import { listPlaylists } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { listStoredReminders } from '~/db/user/reminders';
import { readSubtitleAccount } from '~/db/user/subtitleAccount';
import { listSubtitleFiles } from '~/db/user/subtitleFiles';
import { getUsedDownloadCount } from '~/db/user/subtitleQuota';
import { getResponseEntry } from '~/db/user/tmdbCache';
import { openCatalog } from '~/parental/categories';

import { DUMPED_VERSIONS, installStoredData } from './openStoredData';
import { openScope } from '../testStorage';
import { listFavoriteNames } from '../viewerLibrary';

let storage;
let userDatabase;
let scope;

async function openVersion(version) {
  storage = await openStorage(await installStoredData(version));
  userDatabase = storage.userDatabase;
  scope = await openScope(storage, 'home');
}

describe.each(DUMPED_VERSIONS)('data stored by version %s', (version) => {
  beforeAll(() => openVersion(version));

  it('keeps its playlist', async () => {
    expect(await listPlaylists(userDatabase)).toMatchObject([
      { name: 'Home', username: 'deniz', passwordRef: 'playlist.home', status: 'ready' },
    ]);
  });

  it("keeps its playlist's password", async () => {
    const [playlist] = await listPlaylists(userDatabase);

    expect(await readPlaylistSecrets(storage.secrets, playlist)).toMatchObject({
      password: 'Zx9-secret',
    });
  });

  it('keeps its subtitle account', async () => {
    expect(await readSubtitleAccount(storage.secrets)).toMatchObject({
      login: { username: 'deniz', password: 'Sub7-secret' },
      session: { token: 'token-1' },
    });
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

describe.each([
  ['1.0.0', true],
  ['1.1.0', false],
])('version %s has isImportDue=%j', (version, isImportDue) => {
  beforeAll(() => openVersion(version));

  it('for its catalog', async () => {
    expect(await hasDefaultKeys(scope.database)).toBe(isImportDue);
  });

  it('for its guide', async () => {
    expect(await isVersion1Guide(await storage.guides.getDatabase('home'))).toBe(isImportDue);
  });
});

describe('data that version 1.1.0 added', () => {
  beforeAll(() => openVersion('1.1.0'));

  it.each([
    ['named list', listNamedLists, [{ id: 1, name: 'Evening' }]],
    ['country choice', findCountryChoice, { codes: ['TR', null] }],
    ['followed name', listFollowedNames, ['Lodos']],
    ['reminder', listStoredReminders, [{ title: 'Evening Bulletin', status: 'manual' }]],
    ['download', listPlaylistDownloads, [{ status: 'paused', reference: { itemId: 'movie:2' } }]],
  ])('keeps its %s', async (_title, readData, expected) => {
    expect(await readData(userDatabase, 'home')).toMatchObject(expected);
  });

  it('keeps the channel of its named list', async () => {
    expect(await listFavoriteNames({ storage, playlistId: 'home' }, { listId: 1 })).toEqual([
      'Kuzey News',
    ]);
  });

  it('keeps its catch-up position', async () => {
    expect(await listCatchupEntries(userDatabase, 'home', null)).toMatchObject([
      { positionSec: 600 },
    ]);
  });

  it('keeps its channel preferences', async () => {
    const channel = await findItem(scope, 'live', 'live:1');

    expect(await findChannelPreferences(userDatabase, 'home', channel)).toMatchObject({
      hasChosenVersion: true,
      pictureMode: 'fill',
      guideChoice: { id: 'kuzey' },
    });
  });

  it('keeps its provider details', async () => {
    expect(await findProviderDetails(scope.database, 'movie:2')).toMatchObject({
      details: { rating: 7.5 },
    });
  });

  it('keeps its cached person', async () => {
    const entry = getResponseEntry(userDatabase, { type: 'person', tmdbId: 31, language: 'en' });

    expect(await entry.read()).toMatchObject({ value: { name: 'Defne Aral' } });
  });
});
