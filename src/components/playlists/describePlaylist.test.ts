import { createTranslator } from '~/i18n/translator';

import { describePlaylist, listStatusLines } from './describePlaylist';

const NOW = new Date('2027-01-08T21:18:00+03:00');

const listLines = (playlist) => listStatusLines(createTranslator('en'), playlist, NOW);

it.each([
  ['en', 'M3U link · 312,480 items'],
  ['tr', 'M3U bağlantısı · 312.480 içerik'],
])('formats the type and item count in language=%s', (language, expected) => {
  expect(describePlaylist(createTranslator(language), { type: 'm3u', itemCount: 312_480 })).toBe(
    expected
  );
});

it.each([
  [null, 'Not loaded yet'],
  ['2027-01-08T00:10:00+03:00', 'Refreshed today at 00:10'],
  ['2027-01-07T23:50:00+03:00', 'Refreshed yesterday at 23:50'],
  ['2027-01-05T23:00:00+03:00', 'Refreshed 3 days ago'],
  ['2026-12-12T12:00:00+03:00', 'Refreshed 12 Dec 2026'],
])('describes lastRefreshedAt=%s as %j', (lastRefreshedAt, text) => {
  expect(listLines({ lastRefreshedAt })).toMatchObject([{ text }]);
});

it.each([
  ['2027-11-14T12:00:00+03:00', 'Expires 14 Nov 2027', 'textMuted'],
  ['2027-01-13T12:00:00+03:00', 'Expires in 5 days', 'warning'],
  ['2027-01-09T01:00:00+03:00', 'Expires tomorrow', 'warning'],
  ['2027-01-08T23:00:00+03:00', 'Expires today', 'warning'],
  ['2027-01-08T20:00:00+03:00', 'Expired 8 Jan 2027', 'danger'],
])('describes accountExpiresAt=%s as %j', (accountExpiresAt, text, color) => {
  expect(listLines({ accountExpiresAt })[1]).toMatchObject({ text, color });
});

it('omits an expiry that precedes the last successful refresh', () => {
  const statusLines = listLines({
    accountExpiresAt: '2020-01-01T00:00:00.000Z',
    lastRefreshedAt: '2026-12-12T09:00:00.000Z',
  });

  expect(statusLines).toMatchObject([{ text: 'Refreshed 12 Dec 2026' }]);
});

it('omits lastError during a refresh', () => {
  expect(listLines({ status: 'loading', lastError: { code: 'timeout' } })).toMatchObject([
    { text: 'Refreshing…' },
  ]);
});

it.each([
  ['2027-01-05T09:00:00.000Z', ['Expired 5 Jan 2027', 'Your subscription has expired']],
  ['2027-06-01T09:00:00.000Z', ['Your subscription has expired']],
])('describes an expired account with accountExpiresAt=%s', (accountExpiresAt, expectedTexts) => {
  const [, ...statusLines] = listLines({
    accountExpiresAt,
    lastRefreshedAt: '2027-01-07T09:00:00.000Z',
    lastError: { code: 'expired' },
  });

  expect(statusLines.map(({ text }) => text)).toEqual(expectedTexts);
});
