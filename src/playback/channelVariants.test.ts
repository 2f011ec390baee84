import { findItemsByTitle } from '~/db/catalog/itemPages';

import { findChannelVariants, getVariantKey } from './channelVariants';
import { importEntries } from '../../test/importEntries';

it.each([
  'TR: Volta Sport 2 HD',
  'TR | VOLTA SPORT 2 FHD HEVC',
  'TR: Volta Sport 2 [4K]',
  'TR: Volta Sport 2 SD (Backup 2)',
  'TR: Volta Sport 2 Yedek',
  'TR: Volta Sport 2 ᴴᴰ',
  'TR: Volta Sport 2 Full HD H.265',
  'TR: Volta Sport 2 (1080p)',
])('removes the tags of %s', (channelName) => {
  expect(getVariantKey(channelName)).toBe('tr volta sport 2');
});

it.each([
  ['Volta Sport 1 HD', 'Volta Sport 2 HD'],
  ['TR: Volta Sport', 'DE: Volta Sport'],
  ['Volta +1', 'Volta 1'],
  ['Volta Kids', 'Volta'],
  ['SDTV', 'TV'],
])('keeps %s apart from %s', (channelName, otherName) => {
  expect(getVariantKey(channelName)).not.toBe(getVariantKey(otherName));
});

it("lists the variants in the channel's own category first", async () => {
  const { scope } = await importEntries([
    { name: 'Volta SD', group: 'Germany' },
    { name: 'Volta 4K', group: 'Türkiye' },
    { name: 'Volta Kids', group: 'Türkiye' },
    { name: 'Volta HD', group: 'Türkiye' },
  ]);
  const [channel] = await findItemsByTitle(scope, 'live', 'Volta 4K');

  const variants = await findChannelVariants(scope, channel);

  expect(variants.map(({ name }) => name)).toEqual(['Volta HD', 'Volta SD']);
});
