import { formatPlaylist } from '../../../test/formatPlaylist';
import { mapM3u } from '../../../test/parseM3u';

const CREDENTIALS = { username: 'deniz', password: 'secret' };

const mapEntry = (entry, credentials) => mapM3u(formatPlaylist([entry]), credentials)[0];

it.each([
  ['Pines S01E02', 'live', 1, 2],
  ['Pines s01 e02', 'live', 1, 2],
  ['Pines.S01.E02', 'live', 1, 2],
  ['Pines Season 3 Episode 14', 'live', 3, 14],
  ['Pines 2. Sezon 5. Bölüm', 'live', 2, 5],
  ['Pines SEZON 2 BOLUM 5', 'live', 2, 5],
  ['Pines - 2. Sezon - Bölüm 6', 'live', 2, 6],
  ['Pines - Sezon 2 - 7. Bölüm', 'live', 2, 7],
  ['Pines - 2.S Dublaj - Bölüm 6', 'live', 2, 6],
  ['Pines 2 Sezon 5 Bölüm 1080p', 'live', 2, 5],
  ['Pines 6. Bölüm 2. Sezon', 'live', 2, 6],
  ['Pines Bölüm 6 Sezon 2', 'live', 2, 6],
  ['Pines Sezon 12 Bölüm 5', 'live', 12, 5],
  ['Pines S01B07', 'live', 1, 7],
  ['Pines S01 BL07', 'live', 1, 7],
  ['Pines Staffel 2 Folge 3', 'live', 2, 3],
  ['Pines S01 EP.03', 'live', 1, 3],
  ['Pines S01xE05', 'live', 1, 5],
  ['Pines_S01E02_720p', 'live', 1, 2],
  ['Pines — S01E02 — Pilot', 'live', 1, 2],
  ['Pines Season 1 - Ep. 5', 'live', 1, 5],
  ['Pines Season 01 E05', 'live', 1, 5],
  ['Pines 1. Sezon 3. Blm', 'live', 1, 3],
  ['Pines 2ª Temporada Episódio 4', 'live', 2, 4],
  ['Pines Sezona 2 Epizoda 4', 'live', 2, 4],
  ['Pines 2 сезон 5 серия', 'live', 2, 5],
  ['Pines Сезон 2 Серия 5', 'live', 2, 5],
  ['Pines الموسم 2 الحلقة 5', 'live', 2, 5],
  ['Pines T02E06', 'movie', 2, 6],
  ['Pines Series 2 Episode 3', 'movie', 2, 3],
  ['Pines E05', 'series', 1, 5],
  ['Pines - Ep. 7', 'series', 1, 7],
  ['Pines S02 Pines - S02E03', 'series', 2, 3],
  ['Pines 8.Bölüm', 'movie', 1, 8],
  ['Pines 1x02', 'movie', 1, 2],
  ['Pines 1x02', 'series', 1, 2],
  ['Pines 125. Bölüm', 'series', 1, 125],
  ['Pines', 'series', 1, 1],
])('classifies %j with a %s URL as season %i, episode %i', (name, kind, season, number) => {
  expect(mapEntry({ name, kind })).toMatchObject({
    item: { title: 'Pines' },
    episode: { season, number },
  });
});

it.each([
  ['movie', { name: 'Hush', url: 'http://a/movie/u/p/1.mkv' }],
  ['movie', { name: 'Hush (2023)', url: 'http://a/hush.mp4?token=1' }],
  ['movie', { name: 'Hush', url: 'http://a/hush.m3u8', group: 'YERLİ FİLMLER' }],
  ['movie', { name: 'Hush', url: 'http://a/hush.webm' }],
  ['movie', { name: 'Hush', url: 'http://a/hls/hush.mp4/index.m3u8' }],
  ['movie', { name: 'Hush [2023]', url: 'http://a/hush.m3u8', attributes: 'tvg-id="tt01"' }],
  [
    'movie',
    { name: 'Dr. No', url: 'http://a/no.m3u8', group: 'Film', attributes: 'tvg-id="Dr.No"' },
  ],
  ['movie', { name: 'Destan 1. Bölüm (2010)', kind: 'movie' }],
  ['movie', { name: '12x12 (2018)', kind: 'movie' }],
  ['movie', { name: 'Star Road 4 Episode IV', kind: 'movie' }],
  ['movie', { name: 'Destan: Bölüm 2', kind: 'movie' }],
  ['movie', { name: 'Star Road Ep. 4', kind: 'movie' }],
  ['live', { name: 'Arena S1 B1', url: 'http://a/arena.m3u8' }],
  ['live', { name: 'Lodos (2160)', url: 'http://a/lodos.m3u8' }],
  ['live', { name: 'Lodos (2020)', url: 'http://a/a.mp4', attributes: 'tvg-id="Lodos.tr@SD"' }],
  ['live', { name: 'Pines 5. Bölüm', url: 'http://a/a.m3u8', attributes: 'tvg-rec="3"' }],
  ['live', { name: 'News 24x7', url: 'http://a/news.m3u8' }],
  [
    'live',
    { name: 'Lodos', url: 'http://a/lodos.m3u8', group: 'Movies', attributes: 'tvg-id="lodos.tr"' },
  ],
  ['live', { name: 'Lodos', url: 'http://a/live/u/p/1.ts', group: 'Sinema' }],
  ['live', { name: 'Lodos', url: 'http://a/u/p/1', group: 'Sinema' }],
  ['live', { name: 'Lodos', url: 'rtmp://a/lodos', group: 'Sinema' }],
])('classifies as %s: %j', (expectedKind, entry) => {
  expect(mapEntry(entry).item.category.kind).toBe(expectedKind);
});

it.each(['### SPOR ###', '===> Haber <==='])('drops the heading %s', (name) => {
  expect(mapEntry({ name })).toBeNull();
});

it('keeps an entry with any tvg-id live when the playlist names a guide', () => {
  const text =
    '#EXTM3U url-tvg="http://a/g.xml"\n#EXTINF:-1 tvg-id="7" group-title="Film",A\nhttp://a/a';

  expect(mapM3u(text)[0].item.category.kind).toBe('live');
});

it("omits a repeated marker from an episode's title", () => {
  expect(mapEntry({ name: 'Pines S01 E02 Pines - S01E02 - Ash' }).episode.title).toBe('Ash');
});

it.each([
  ['Adults S01E01', 'Adults', false],
  ['Sex Education S02E01', 'Sex Education (2019) Sezon 2', false],
  ['Night S01E01', 'Adults', true],
  ['Adults', 'Adults', true],
  ['Hentai S01E01', 'Hentai', true],
])('gives %j in the group %j isAdult=%s', (name, group, isAdult) => {
  expect(mapEntry({ name, group }).item.category.isAdult).toBe(isAdult);
});

describe('in a list without groups', () => {
  const listCategories = (entries) =>
    mapM3u(formatPlaylist(entries.map((entry) => ({ group: '', ...entry }))))
      .filter(Boolean)
      .map(({ item }) => item.category);

  it('each heading becomes the category of the entries after it', () => {
    const names = ['A', '### SPOR ###', 'B', '--------', 'C', '=== Haber ===', 'D'];

    const categories = listCategories(names.map((name) => ({ name })));

    expect(categories.map(({ name }) => name)).toEqual([null, 'SPOR', 'SPOR', 'Haber']);
  });

  it('a heading needs no URL', () => {
    expect(listCategories([{ name: '### SPOR ###', url: '' }, { name: 'A' }])).toMatchObject([
      { name: 'SPOR' },
    ]);
  });

  it.each(['### XXX ###', '🔞🔞 NIGHT 🔞🔞', '### 18+ ###'])('the heading %s is adult', (name) => {
    expect(listCategories([{ name }, { name: 'A' }])).toMatchObject([{ isAdult: true }]);
  });

  it('a film heading keeps its channels live', () => {
    expect(
      listCategories([{ name: '### SİNEMA ###' }, { name: 'A', url: 'http://a/a.m3u8' }])
    ).toMatchObject([{ kind: 'live' }]);
  });

  it("a panel's movies are not under the last heading of its channels", () => {
    expect(
      listCategories([{ name: '### SPOR ###' }, { name: 'A' }, { name: 'B', kind: 'movie' }])
    ).toMatchObject([{ name: 'SPOR' }, { name: null }]);
  });
});

it.each([
  ['timeshift="3"', 'http://a/a.m3u8', { mode: 'shift', days: 3 }],
  ['tvg-rec="5"', 'http://a/a.m3u8', { mode: 'shift', days: 5 }],
  ['catchup-days="2"', 'http://a/deniz/secret/1.ts', { mode: 'xc', days: 2 }],
  ['catchup="fs" tvg-rec="5"', 'http://a/a.m3u8', { mode: 'fs', days: 5 }],
  ['tvg-rec="0"', 'http://a/a.m3u8', undefined],
])('reads the archive of %s at %s', (attributes, url, expected) => {
  const { item } = mapEntry({ name: 'A', attributes, url }, CREDENTIALS);

  expect(item.streamOptions?.catchup).toEqual(expected);
});

it('stores no literal password placeholder in any field', () => {
  const text = [
    '#EXTINF:-1 tvg-logo="http://b/{password}" catchup-source="?p={password}",A',
    '#EXTHTTP:{"Cookie":"\\u007bpassword}"}',
    'http://b/{password}/1.ts|Referer=%7Bpassword%7D',
  ].join('\n');

  expect(JSON.stringify(mapM3u(text, CREDENTIALS))).not.toContain('{password}');
});

it('copies a URL with an unknown login to no other field', () => {
  const url = 'http://a/ada/unknown/1.ts';
  const attributes = `tvg-id="${url}" tvg-name="${url}"`;

  const { streamUrl, ...fields } = mapEntry({ name: url, group: url, url, attributes }).item;

  expect(streamUrl).toBe(url);
  expect(JSON.stringify(fields)).not.toContain('unknown');
});

it.each([
  ['News;Local', 'News'],
  ['Drama;XXX', 'XXX'],
])('files an entry of groups %j under %s', (group, expectedName) => {
  expect(mapEntry({ name: 'A', group }).item.category.name).toBe(expectedName);
});

it("keeps the provider's name beside the clean one", () => {
  expect(mapEntry({ name: 'TR: Kuzey FHD' }).item).toMatchObject({
    providerName: 'TR: Kuzey FHD',
    title: 'Kuzey',
    code: 'TR',
    quality: 'FHD',
  });
});

it('reads the radio attribute', () => {
  expect(mapEntry({ name: 'Tambur', attributes: 'radio="true"' }).item.isRadio).toBe(true);
});

it("identifies an entry by stream id when its URL holds the playlist's credentials", () => {
  const { item } = mapEntry(
    { name: 'A', url: 'http://a/live/deniz/secret/42.ts' },
    { username: 'deniz', password: 'secret' }
  );

  expect(item.id).toBe('live:42');
});

it('identifies any other entry by group and name', () => {
  expect(mapEntry({ name: 'A', group: 'News', url: 'http://a/x/y/42.ts?token=1' }).item.id).toBe(
    'live;News;A'
  );
});

it.each([
  ['Pines (1999) S01E01', 'Pines (2022) S01E01'],
  ['Pines [TR Dublaj] S01E01', 'Pines [Altyazılı] S01E01'],
])('keeps the series of %j and %j apart', (firstName, secondName) => {
  expect(mapEntry({ name: firstName }).item.id).not.toBe(mapEntry({ name: secondName }).item.id);
});

it('joins a series whose groups differ by a season suffix', () => {
  const firstSeason = mapEntry({ name: 'Pines S01E01', group: 'Pines 1. Sezon' });
  const secondSeason = mapEntry({ name: 'PINES S02E01', group: 'Pines 2. Sezon' });

  expect(secondSeason.item.id).toBe(firstSeason.item.id);
});

it('gives no name key to a channel that has only the file name of a manifest', () => {
  expect(mapEntry({ name: '', url: 'http://a/news/index.m3u8' }).item.nameKey).toBeNull();
});

it('ignores terminal color codes in every line', () => {
  const playlist = formatPlaylist([{ name: 'Pines S01E02', kind: 'series' }]);
  const coloredPlaylist = playlist.replace(/\S+/g, '\x1b[1;32m$&\x1b[0m');

  expect(mapM3u(coloredPlaylist)).toEqual(mapM3u(playlist));
});

it.each([
  ['Salt &amp; Ember', 'Salt & Ember'],
  ['Raven&#039;s Ferry', "Raven's Ferry"],
  ["Raven\\'s Ferry", "Raven's Ferry"],
  ['R&B; Soul', 'R&B; Soul'],
])('unescapes the name %j as %j', (name, expectedTitle) => {
  expect(mapEntry({ name, kind: 'movie' }).item.title).toBe(expectedTitle);
});

it('does not split a group at the semicolon of an HTML entity', () => {
  expect(mapEntry({ name: 'Vadi', group: 'Kids &amp; Family' }).item).toMatchObject({
    category: { name: 'Kids & Family' },
    otherCategories: [],
  });
});
