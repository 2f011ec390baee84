import { formatPlaylist } from '../../../test/formatPlaylist';
import { mapM3u } from '../../../test/parseM3u';

const mapEntry = (entry, credentials) => mapM3u(formatPlaylist([entry]), credentials)[0];

it.each([
  ['Pines S01E02', 'live', 1, 2],
  ['Pines s01 e02', 'live', 1, 2],
  ['Pines.S01.E02', 'live', 1, 2],
  ['Pines Season 3 Episode 14', 'live', 3, 14],
  ['Pines 2. Sezon 5. Bölüm', 'live', 2, 5],
  ['Pines SEZON 2 BOLUM 5', 'live', 2, 5],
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
  ['live', { name: 'Hush', url: 'http://a/hush.mp4' }],
  ['live', { name: 'News 24x7', url: 'http://a/news.m3u8' }],
  [
    'live',
    { name: 'Lodos', url: 'http://a/lodos.m3u8', group: 'Movies', attributes: 'tvg-id="lodos"' },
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

it.each([
  ['YETİŞKİN', true],
  ['TR +18', true],
  ['FR | XXX', true],
  ['Adult Swim', false],
  ['La Sexta', false],
  ['Films 2018+', false],
])('sets isAdult of group %j to %s', (group, isAdult) => {
  expect(mapEntry({ name: 'A', group }).item.category.isAdult).toBe(isAdult);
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
