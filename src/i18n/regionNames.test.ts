import { AREA_WORDS, LANGUAGE_WORDS } from '~/iptv/names/regionWords';

import { getRegionName } from './regionNames';

it.each([
  ['DE', 'Germany', 'Almanya'],
  ['RU', 'Russia', 'Rusya'],
  ['US', 'United States', 'ABD'],
  ['TR', 'Türkiye', 'Türkiye'],
  ['AR', 'Argentina', 'Arjantin'],
  ['ar', 'Arabic', 'Arapça'],
  ['LATAM', 'Latin America', 'Latin Amerika'],
])('names %s in English and Turkish', (code, englishName, turkishName) => {
  expect([getRegionName(code, 'en'), getRegionName(code, 'tr')]).toEqual([
    englishName,
    turkishName,
  ]);
});

it.each(Object.keys({ ...AREA_WORDS, ...LANGUAGE_WORDS }))(
  'has a name of its own for %s',
  (code) => {
    const countryName = code.length === 2 ? getRegionName(code.toUpperCase(), 'en') : null;

    expect([code, countryName]).not.toContain(getRegionName(code, 'en'));
  }
);
