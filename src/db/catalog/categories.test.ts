import range from 'lodash/range';

import { listCategories } from './categories';
import { importEntries } from '../../../test/importEntries';

it('lists categories in provider order with their item counts', async () => {
  const { scope } = await importEntries([
    { name: 'Kuzey News', group: 'News' },
    { name: 'Pofuduk Kids', group: 'Kids' },
    { name: 'Harborview TV', group: 'News' },
  ]);

  expect(await listCategories(scope.database)).toMatchObject([
    { name: 'News', itemCount: 2 },
    { name: 'Kids', itemCount: 1 },
  ]);
});

it('lists more categories than one read returns', async () => {
  const entries = range(501).map((index) => ({ name: 'Kuzey', group: `Group ${index}` }));

  const { scope } = await importEntries(entries);

  expect(await listCategories(scope.database)).toHaveLength(501);
});
