import { parseEpisodes } from './episodes';

const LOGIN = { serverUrl: 'http://tv.example', username: 'deniz', password: 'secret' };

const listCodes = (episodes) =>
  parseEpisodes({ episodes }, LOGIN).map(({ season, number }) => `S${season}E${number}`);
const parseRow = (fields) => parseEpisodes({ episodes: [{ id: '9', ...fields }] }, LOGIN)[0];

it.each([
  ['an object keyed by season', { 1: [{ id: 1 }, { id: 2 }], 3: [{ id: 3 }] }, 'S1E1 S1E2 S3E1'],
  ['an array of seasons', [[{ id: 1 }], [{ id: 2 }, { id: 3 }]], 'S0E1 S1E1 S1E2'],
  ['a flat array', [{ id: 1 }, { id: 2 }], 'S1E1 S1E2'],
  ['seasons that are objects', { 2: { 0: { id: 1 }, 5: { id: 2 } } }, 'S2E1 S2E2'],
])('numbers the episodes of %s by position', (_description, episodes, expected) => {
  expect(listCodes(episodes).join(' ')).toBe(expected);
});

it("prefers an episode's own season and number to its position", () => {
  expect(listCodes({ 1: [{ id: 1, season: '0', episode_num: '7' }] })).toEqual(['S0E7']);
});

it('reads a missing season and number from the title', () => {
  expect(listCodes([{ id: 1, title: 'Lodos S02E05' }])).toEqual(['S2E5']);
});

it.each([[[]], [null], [{}], [{ episodes: null }], [{ episodes: '' }]])(
  'finds no episodes in the response %j',
  (response) => {
    expect(parseEpisodes(response, LOGIN)).toEqual([]);
  }
);

it('drops rows without an id', () => {
  expect(listCodes({ 1: [null, { id: null }, { id: 3, episode_num: 3 }] })).toEqual(['S1E3']);
});

it('drops a row that repeats an id', () => {
  expect(listCodes({ 1: [{ id: 3 }, { id: '3' }] })).toEqual(['S1E1']);
});

it.each([
  ['Lodos (2021) - S01E02 - Slack Water', 'Slack Water'],
  ['Lodos S01E02', ''],
  ['Slack Water', 'Slack Water'],
  [null, ''],
])('stores the title %j as %j', (title, expected) => {
  expect(parseRow({ title }).title).toBe(expected);
});

it.each([
  [{ duration_secs: '2700' }, 2700],
  [[{ duration_secs: 2700 }], 2700],
  [{ duration_secs: 0 }, null],
  [[], null],
])('reads from info %j the duration %j', (info, expected) => {
  expect(parseRow({ info }).durationSec).toBe(expected);
});

it('stores the stream URL with the password masked', () => {
  expect(parseRow({ container_extension: 'mkv' }).streamUrl).toBe(
    'http://tv.example/series/deniz/{password}/9.mkv'
  );
});

it.each([
  [{ air_date: '2026-12-03' }, '2026-12-03'],
  [{ releasedate: '2026-12-03 20:00:00' }, '2026-12-03'],
  [{ releasedate: '0000-00-00' }, null],
  [{ release_date: 2026 }, null],
])('reads from info %j the date %j', (info, expected) => {
  expect(parseRow({ info }).airDate).toBe(expected);
});

it.each([
  ['1700000000', 1_700_000_000],
  ['1700000000000', 1700000000],
  ['9999999999', null],
  ['', null],
])('reads added=%j as %j', (added, expected) => {
  expect(parseRow({ added }).addedAtSec).toBe(expected);
});
