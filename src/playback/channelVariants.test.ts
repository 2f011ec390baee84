import { findItemsByTitle } from '~/db/catalog/itemPages';

import { findChannelVariants } from './channelVariants';
import { importEntries } from '../../test/importEntries';

it("lists the channel's other versions, and no other country's", async () => {
  const { scope } = await importEntries([
    { name: 'Volta SD', group: 'Germany' },
    { name: 'Volta 4K', group: 'Türkiye' },
    { name: 'Volta Kids', group: 'Türkiye' },
    { name: 'Volta HD', group: 'Türkiye' },
  ]);
  const [channel] = await findItemsByTitle(scope, 'live', 'Volta 4K');

  const variants = await findChannelVariants(scope, channel);

  expect(variants.map(({ providerName }) => providerName)).toEqual(['Volta HD']);
});
