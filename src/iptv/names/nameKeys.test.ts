import { areNameKeysCompatible, getNameKeyRange } from './nameKeys';

it('selects the keys of one name with its range', () => {
  const { start, end } = getNameKeyRange('movie:kum|2021');
  const keys = ['movie:ku|', 'movie:kum2|', 'movie:kum(US)|', 'movie:kum|', 'movie:kum|1984'];

  expect(keys.filter((key) => key >= start && key < end)).toEqual(['movie:kum|', 'movie:kum|1984']);
});

it.each([
  ['movie:kum|2021', 'movie:kum|', true],
  ['live:vadi|', 'live:vadi|TR', true],
  ['movie:kum|2021', 'movie:kum|1984', false],
  ['movie:kum|', 'series:kum|', false],
])('compares %j with %j as %j', (first, second, isCompatible) => {
  expect(areNameKeysCompatible(first, second)).toBe(isCompatible);
});
