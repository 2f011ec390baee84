import { parseCategoryName } from './categories';
import { isEventName, parseChannelName } from './channels';

function parseChannel(name, categoryName = 'TR | ULUSAL', epgChannelId = null) {
  return parseChannelName(name, parseCategoryName('live', categoryName), epgChannelId);
}

it.each([
  ['TR: Vadi 1 HD', 'HD', 'HD'],
  ['Vadi 1HD', 'HD', 'HD'],
  ['Vadi 1-FHD', 'FHD', 'FHD'],
  ['TR:Vadi 1 ᴴᴰ', 'HD', 'HD'],
  ['┃TR┃ Vadi 1 HEVC 4K', '4K', 'HEVC 4K'],
  ['|TR| Vadi 1 UHD [H.265]', '4K', 'UHD H.265'],
  ['TR - Vadi 1 ғʜᴅ', 'FHD', 'FHD'],
  ['TR VIP: Vadi 1 Full HD 50 FPS', 'FHD', 'Full HD 50 FPS'],
  ['4K-TR : Vadi 1 ◉', '4K', '4K'],
  ['Vadi 1 (576p) [Not 24/7]', 'SD', '576p Not 24/7'],
  ['GOLD: Vadi 1 HD+*', 'FHD', 'HD+'],
  ['TR Vadi 1', null, null],
  ['TR ZIRVE: Vadi 1', null, null],
  ['Vadi_1_HD', 'HD', 'HD'],
  ['Vadi 1 [TR] SD', 'SD', 'SD'],
  ['ZIRVE| Vadi 1', null, null],
])('displays %j as Vadi 1', (name, quality, label) => {
  expect(parseChannel(name)).toMatchObject({ displayName: 'Vadi 1', quality, label });
});

it.each([
  '001 - Vadi 1',
  '12 | Vadi 1 HD',
  '[1204] Vadi 1',
  '7) Vadi 1',
  '01. Vadi 1',
  '001-Vadi 1',
  '001 Vadi 1',
  '001 - TR: Vadi 1',
  'TR: 001 - Vadi 1 FHD',
])('reads the numbered channel %j as a version of Vadi 1', (name) => {
  expect(parseChannel(name)).toMatchObject({ displayName: 'Vadi 1', nameKey: 'live:vadi1|TR' });
});

it.each([
  '360 Vadi',
  '1. Lig',
  '101.5 FM',
  '007 Cinema',
  '1990 - Hits',
  '24/7 Vadi',
  '01 | PPV',
  '02: No event',
  '03 - Lodos vs Poyraz',
  'HD Liman',
  'ALT Sahne',
  'AL-MINA',
  'Vadi (West)',
  'Brazil - Chile',
  'TRT 4K',
  'PPV 2: A vs B',
])('displays %j unchanged', (name) => {
  expect(parseChannel(name).displayName).toBe(name);
});

it.each([
  ['TV 9', 'TR: TV9 HD'],
  ['TV 9.5', 'TV 9,5 FHD'],
  ['Işık TV', 'ISIK'],
  ['IşıkTV', 'Işık TV'],
  ['Vadi TWO', 'VADİ 2'],
  ['Vadi Plus', 'Vadi+'],
  ['Vadi 01', 'Vadi 1'],
  ['VADI | HD', 'Vadi'],
  ['24 | HD', '24'],
  ['Vadi INT', 'Vadi International'],
  ['LODO$', 'LODOⓢ'],
  ['Vadi 1', 'Vadi 1 (MAÇ ZAMANI)'],
  ['TRT 4K', 'TRT 4K UHD'],
])('gives %j and %j one key', (first, second) => {
  expect(parseChannel(first).nameKey).toBe(parseChannel(second).nameKey);
});

it.each([
  ['TV 9.5', 'TV 95'],
  ['Vadi 2', 'Vadi 2 +1'],
  ['Vadi 1', 'Vadi ⁺¹'],
  ['Vadi', 'Vadi+'],
  ['Vadi', 'Vadi HD 2'],
  ['Vadi', 'Vadi (West)'],
  ['Vadi', 'Vadi ᵂᴱˢᵀ'],
  ['Vadi', 'Vadi MAX'],
  ['Arena [1]', 'Arena [2]'],
  ['TR: Vadi', 'AT: Vadi'],
  ['VADI: Haber', 'LODOS: Haber'],
  ['FILM: Aksiyon 1', 'SERIES: Aksiyon 1'],
  ['TR: Vadi', 'TR: Vadi (DE)'],
  ['Vadi', 'Vadi (EN)'],
  ['VTV', 'V'],
  ['Vadi TV', 'Vadi FM'],
  ['Канал Один', 'Канал Два'],
])('gives %j and %j different keys', (first, second) => {
  expect(parseChannel(first).nameKey).not.toBe(parseChannel(second).nameKey);
});

it.each([
  ['the name', 'DE: Vadi', 'TR | SPOR', 'vadi.fr', 'DE'],
  ['the category', 'Vadi', 'TR | SPOR', 'vadi.fr', 'TR'],
  ['the guide id', 'Vadi', 'Spor', 'Vadi.uk@SD', 'GB'],
  ['the category that explains the prefix', 'UK: Vadi', 'UK| UKRAINE', null, 'UA'],
  ['the country within the area of the prefix', 'LAT: Vadi', 'CHILE', null, 'CL'],
])('takes the code from %s', (_, name, categoryName, epgChannelId, code) => {
  expect(parseChannel(name, categoryName, epgChannelId).nameKey).toBe(`live:vadi|${code}`);
});

it.each([
  'Vadi YEDEK',
  'YEDEK Vadi',
  'Vadi HD (BK)',
  'Vadi ⁽ᴮᴷ⁾',
  'Vadi OP 2',
  'Vadi FHD |opc-3|',
  'Vadi HD [2]',
])('reads %j as a backup of Vadi', (name) => {
  expect(parseChannel(name)).toMatchObject({ displayName: 'Vadi', isBackup: true });
});

it.each([
  ['EVENTS 01:', true],
  ['COAST CUP 08 |', true],
  ['- NO EVENT STREAMING - | DE: VOLTA PPV 1', true],
  ['EVENTS 02: Lodos vs Poyraz', false],
  ['Vadi 24', false],
])('sets isEmptySlot of %j to %j', (name, isEmptySlot) => {
  expect(parseChannel(name).isEmptySlot).toBe(isEmptySlot);
});

it.each([
  ['EVENTS 02: Coast Cup Final', true],
  ['Lodos vs Poyraz', true],
  ['EVENTS 02: No event', false],
  ['Vadi 24', false],
])('finds an event in %j: %j', (name, hasEvent) => {
  expect(isEventName(name)).toBe(hasEvent);
});

it('omits the code from the key of a slot, which each category numbers on its own', () => {
  expect(parseChannel('US: PPV EVENT 01').nameKey).toBe('live:ppvevent1|');
});

it.each([
  ['Radyo Vadi', 'Müzik', true],
  ['Vadi FM', 'Müzik', true],
  ['Vadi Pop', 'TR | RADYOLAR', true],
  ['Radio Vadi TV', 'Müzik', false],
  ['Vadi Pop HD', 'Music & Radio', false],
])('sets isRadio of %j in %j to %j', (name, categoryName, isRadio) => {
  expect(parseChannel(name, categoryName).isRadio).toBe(isRadio);
});

it('keeps a radio station apart from the television channel of the same name', () => {
  expect(parseChannel('Vadi Pop', 'TR | RADYO').nameKey).toBe('live:vadipop(radio)|TR');
});

it("takes the category's quality where the name states none", () => {
  expect(parseChannel('Vadi', 'TR | SPOR SD').quality).toBe('SD');
});

it('has no key for a name without a letter or digit', () => {
  expect(parseChannel('⚽')).toMatchObject({ displayName: '⚽', nameKey: null });
});
