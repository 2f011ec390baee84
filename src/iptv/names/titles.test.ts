import { parseCategoryName } from './categories';
import { cleanTitle, parseTitleName } from './titles';

function parseMovie(name, { categoryName = 'Drama', providerYear } = {}) {
  return parseTitleName(name, parseCategoryName('movie', categoryName), providerYear);
}

it.each([
  ['Deep Hush (2023)', 'Deep Hush', 2023, null],
  ['Deep Hush - 2023', 'Deep Hush', 2023, null],
  ['TR | Deep Hush (2023) 4K', 'Deep Hush', 2023, 'TR 4K'],
  ['Deep Hush (2023) [TR Dublaj]', 'Deep Hush', 2023, 'TR Dublaj'],
  ['Deep Hush Türkçe Altyazılı', 'Deep Hush', null, 'Türkçe Altyazılı'],
  ['Deep.Hush.2023.1080p.BluRay.x264-GROUP.mkv', 'Deep Hush', 2023, '1080p'],
  ['Deep.Hush.2023.2160p.WEB-DL.DDP5.1.Atmos.HDR.H.265-GROUP', 'Deep Hush', 2023, '2160p HDR'],
  ['Deep Hush 2023 1080p AMZN WEB-DL', 'Deep Hush', 2023, '1080p'],
  ['Deep Hush (2023) 1080p Yerli Film', 'Deep Hush', 2023, '1080p'],
  ['Deep_Hush_2023_720p', 'Deep Hush', 2023, '720p'],
  ['Deep Hush (2023) | IMDb 8.3', 'Deep Hush', 2023, null],
  ['Deep Hush 2023 ⭐8.3', 'Deep Hush', 2023, null],
  ['Deep Hush (2023) (4K Dolby Vision)', 'Deep Hush', 2023, '4K'],
  ['Deep Hush 2023 Türkçe Dublaj izle', 'Deep Hush', 2023, 'Türkçe Dublaj'],
  ['Deep Hush TR-Dublaj', 'Deep Hush', null, 'TR Dublaj'],
  ['🎬 Deep Hush — 2023', 'Deep Hush', 2023, null],
  ['1923 (2022)', '1923', 2022, null],
])('cleans %j', (name, title, year, label) => {
  expect(cleanTitle(name)).toMatchObject({ title, year, label });
});

it.each([
  '1923',
  'Station 2099',
  'Beni İzle',
  'Mortal Sub-Zero',
  'Hush 1080p CD2',
  'Plain English',
  'ALL OF US',
  'R.A.I.N.',
  'Hush (Part Two)',
  '2001: The Ferry',
  '13: The Ferry',
  'RNLI: Night Shift',
  'CSI - Harbor',
  'RRR - Rise of the Ferry',
  'KGF - Chapter 2',
  'SAW - The Ferry',
  'It: The Ferry',
  'DE-LIGHTFUL',
  'HUSH - Part Two',
  '(UN)MOORED',
  'RE:TURN',
  'Liman 1915',
  'Summer of 1984',
  'Coast Cup 2020 Final',
  'Harbor Horror',
  'Harbor Raw',
  'Hush 3D',
  'Hush and H.D.',
])('does not change %j', (name) => {
  expect(cleanTitle(name)).toMatchObject({ title: name, year: null, label: null });
});

it.each([
  'TR:Deep Hush 2023',
  'ES- Deep Hush (LQ) (2023)',
  '|EN| Deep Hush - 2023',
  '┃SW┃ Deep Hush ⁴ᴷ (2023)',
  'MULTI:Deep Hush 2023 3D',
  '4K-AMZ - Deep Hush (2023)',
  'D+ - Deep Hush (2023) DEFNE ARAL',
  'QX - Deep Hush (2023)',
  'TOP - Deep Hush (2023)',
  '4K-ZRV - Deep Hush (2023)',
  'ZIRVE:Deep Hush 2023 Korku',
  'ZRV : Deep Hush (2023)',
  '[Netflix] Deep Hush (2023)',
  'ESP: Deep Hush (2023)',
  'TR ★ Deep Hush 2023 ★',
  'Deep Hush 2023 Bilim Kurgu, Macera',
  'Deep Hush 2023 - TR Dublaj Full HD',
  'TR | NF - DEEP HUSH (2023)',
])('reads %j as a version of Deep Hush', (name) => {
  expect(parseMovie(name).nameKey).toBe('movie:deephush|2023');
});

it.each([
  ['EX - 13: The Ferry (2022)', '13: The Ferry', 2022],
  ['NL - IT: THE FERRY', 'IT: THE FERRY', null],
  ['FR - RNLI : Brest', 'RNLI : Brest', null],
  ['TR:Kum 2049 2017 3D', 'Kum 2049', 2017],
  ['SW - 1984', '1984', null],
  ['Liman - 1915', 'Liman', 1915],
  ['DE - 1670 (2023) (PL)', '1670', 2023],
  ['Kum (2021) Part Two', 'Kum Part Two', 2021],
])('finds the title within %j', (name, title, year) => {
  expect(parseMovie(name)).toMatchObject({ title, year });
});

it('removes an unknown word before a colon where it names the category', () => {
  expect(parseMovie('ZIRVE: Kum', { categoryName: 'TR/DIZI ➤ ZIRVE' }).title).toBe('Kum');
});

it('keeps the first word of a series whose group has its whole name', () => {
  expect(parseMovie('RNLI: Brest', { categoryName: 'RNLI Brest' }).title).toBe('RNLI: Brest');
});

it.each([
  [2020, 'Harbor Light 1984', 2020],
  [1985, 'Harbor Light', 1984],
])('reads a trailing number beside providerYear=%d', (providerYear, title, year) => {
  expect(parseMovie('Harbor Light 1984', { providerYear })).toMatchObject({ title, year });
});

it.each([
  ['Kum (2021)', 'Kum (1984)'],
  ['The Pier (2020) (US)', 'The Pier (2020) (GB)'],
  ['Kum (2021)', 'Kum (2021) Trailer'],
  ['Kum (2021) CD1', 'Kum (2021) CD2'],
  ['Kum 1 2', 'Kum 12'],
  ['दिल', 'दाल'],
])('gives %j and %j different keys', (first, second) => {
  expect(parseMovie(first).nameKey).not.toBe(parseMovie(second).nameKey);
});

it('describes a version by its tags', () => {
  expect(parseMovie('4K-DE - Kum (2021) (US) [Altyazılı]')).toMatchObject({
    label: 'DE Altyazılı 4K',
    code: 'DE',
    translation: 'subtitled',
    quality: '4K',
  });
});

it('describes a version without tags by its category', () => {
  expect(parseMovie('Kum', { categoryName: 'TR/FILM ➤ DUBLAJ 4K' })).toMatchObject({
    code: 'TR',
    translation: 'dubbed',
    quality: '4K',
  });
});
