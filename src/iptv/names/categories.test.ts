import { parseCategoryName } from './categories';

const parseLiveCategory = (name) => parseCategoryName('live', name);

it.each([
  'TR| SPOR',
  'TR | SPOR',
  '┃TR┃ SPOR',
  '[TR] SPOR',
  'TR ➤ SPOR',
  'TR ◈◈ SPOR',
  'TR ~ SPOR',
  'TR * SPOR',
  'TR => SPOR',
  'TR/ SPOR',
  'TR-SPOR',
  'TR_SPOR',
  'TR SPOR',
  'Tr: SPOR',
  'TUR - SPOR',
  'TR/FILM ➤ SPOR',
  'VIP TR: SPOR ᴴᴰ/ᴿᴬᵂ',
  'AS | TURKISH | SPOR',
  '|EU| TR | SPOR',
  'Türkiye | SPOR',
  '🇹🇷 SPOR',
  '↪️ TR | SPOR [HD] ↩️',
  '★★ TR | SPOR ★★',
])('reads %j as the Turkish category SPOR', (name) => {
  expect(parseLiveCategory(name)).toMatchObject({
    displayName: 'SPOR',
    country: 'TR',
    nameKey: 'live:spor|TR',
  });
});

it.each([
  ['UK| UKRAINE', 'UA'],
  ['MA| MALAYSIA', 'MY'],
  ['LA| PERU', 'PE'],
  ['AR | JORDAN', 'JO'],
  ['AS | SRI LANKA', 'LK'],
  ['EU | UNITED KINGDOM | NEWS', 'GB'],
])("prefers the country's name to the code of %j", (name, country) => {
  expect(parseLiveCategory(name).country).toBe(country);
});

it.each([
  ['⚽DEPORTES ECUADOR⚽', 'EC'],
  ['Österreich', 'AT'],
  ['SVERIGE SPORT', 'SE'],
  ['ALMANYA', 'DE'],
  ['ROMANIAN MOVIES', 'RO'],
  ['MORROCO', 'MA'],
  ['Cinema (NL)', 'NL'],
  ['قنوات مصر', 'EG'],
])('finds the country of %j without a prefix', (name, country) => {
  expect(parseLiveCategory(name).country).toBe(country);
});

it.each([
  ['CA| NEWS FR', 'CA'],
  ['┃AR┃ IRAQ USA +6', 'IQ'],
  ['🇪🇸 NL| FILMS', 'NL'],
  ['US| NEW MEXICO', 'US'],
  ['US| GEORGIA', 'US'],
  ['UK| TREASURE ISLAND', 'GB'],
])('ignores the second country of %j', (name, country) => {
  expect(parseLiveCategory(name).country).toBe(country);
});

it.each([
  ['AR | KIDS', 'ar'],
  ['AR | KIDS USA', 'ar'],
  ['VOD EN | DRAMA', 'en'],
  ['AS | TELUGU', 'te'],
  ['AF | SPORT', 'AFRICA'],
  ['EX-YU | FILM', 'EXYU'],
  ['LATIN AMERICA', 'LATAM'],
  ['CINE DE TERROR', null],
  ['EN YENİLER', null],
  ['AL JAZEERA', null],
  ['HR| HORSE RACING', null],
  ['NF | KIDS', null],
])('gives %j the code %j and no country', (name, code) => {
  expect(parseLiveCategory(name)).toMatchObject({ code, country: null });
});

it('reads the prefix of a movie category as its language, whatever country follows', () => {
  expect(parseCategoryName('movie', 'TR | HİNDİSTAN SİNEMASI').country).toBe('TR');
});

it.each([
  ['SPORT | Coast League', 'SPORT | Coast League'],
  ['TR | HEVC', 'HEVC'],
  ['TR SPOR | YEREL', 'SPOR YEREL'],
  ['XXX | Adults +18', 'XXX | Adults +18'],
  ['★★★', '★★★'],
])('keeps the words that name the category %j', (name, displayName) => {
  expect(parseLiveCategory(name).displayName).toBe(displayName);
});

it('returns the removed tags as the label', () => {
  expect(parseLiveCategory('UK| SPORT SD ⁶⁰ᶠᵖˢ')).toMatchObject({
    label: 'SD 60FPS',
    quality: 'SD',
  });
});

it('has no default quality where the name states two', () => {
  expect(parseLiveCategory('DE| GENERAL HD/4K').quality).toBeNull();
});
