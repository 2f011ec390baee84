import { createUniqueName, getProviderName } from './playlistNames';

it.each([
  ['http://tv.lodos.example:8080', 'Lodos'],
  ['https://deniz:secret@line.lodos.com.tr/get.php', 'Lodos'],
  ['http://192.0.2.7:8080', '192.0.2.7'],
])('names the provider of %s', (url, expectedName) => {
  expect(getProviderName(url)).toBe(expectedName);
});

it('numbers a taken name', () => {
  expect(createUniqueName('Yazlık', ['YAZLIK', 'yazlik 2'])).toBe('Yazlık 3');
});

it('keeps a numbered name within 40 characters', () => {
  expect(createUniqueName('a'.repeat(50), ['a'.repeat(40)])).toBe(`${'a'.repeat(38)} 2`);
});
