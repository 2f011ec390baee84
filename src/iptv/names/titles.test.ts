import { cleanTitle } from './titles';

it.each([
  ['Deep Hush (2023)', 'Deep Hush', 2023, null],
  ['Deep Hush - 2023', 'Deep Hush', 2023, null],
  ['TR | Deep Hush (2023) 4K', 'Deep Hush', 2023, 'TR 4K'],
  ['Deep Hush (2023) [TR Dublaj]', 'Deep Hush', 2023, 'TR Dublaj'],
  ['Deep Hush Türkçe Altyazılı', 'Deep Hush', null, 'Türkçe Altyazılı'],
  ['Deep.Hush.2023.1080p.BluRay.x264-GROUP.mkv', 'Deep Hush', 2023, '1080p'],
  ['1923 (2022)', '1923', 2022, null],
])('cleans %j', (name, title, year, label) => {
  expect(cleanTitle(name)).toMatchObject({ title, year, label });
});

it.each([
  '1923',
  'Station 2099',
  'Plain English',
  'ALL OF US',
  'R.A.I.N.',
  'Hush (Part Two)',
  '2001: The Ferry',
])('leaves %j as it is', (name) => {
  expect(cleanTitle(name)).toMatchObject({ title: name, year: null, label: null });
});
