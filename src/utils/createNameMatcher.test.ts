import { createNameMatcher } from './createNameMatcher';

it.each([
  ['', 'News'],
  ['DE | ', 'DE | Sport'],
  ['spo', 'DE_Sport'],
  ['|de|', 'EU|DE| Sport'],
  ['COCUK', 'TR | Çocuk'],
  ['18+ (', 'Adult 18+ (HD)'],
  ['新闻', '中国新闻'],
])('matches the filter %j in %j', (filter, name) => {
  expect(createNameMatcher(filter)(name)).toBe(true);
});

it('does not match from the middle of a word', () => {
  expect(createNameMatcher('DE |')('WORLDWIDE | News')).toBe(false);
});

it('reads a period as text', () => {
  expect(createNameMatcher('.')('News')).toBe(false);
});
