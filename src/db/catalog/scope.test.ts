import { listItemPage } from './itemPages';
import { findItem } from './items';
import { listItemCategoryIds } from './streamCategories';
import { importEntries } from '../../../test/importEntries';

const CHANNEL_URL = 'http://tv.example/live/volta.m3u8';
const EPISODE_URL = 'http://tv.example/series/pines.mp4';

const CROSS_LISTINGS = [
  ['one entry with two groups', [{ name: 'Volta', group: 'Most watched;Sports' }]],
  [
    'two entries with one URL',
    [
      { name: 'Volta', group: 'Most watched', url: CHANNEL_URL },
      { name: 'Volta', group: 'Sports', url: CHANNEL_URL },
    ],
  ],
];

async function listNames(scope, filter) {
  const { items } = await listItemPage(scope, { kind: 'live', categoryId: null, ...filter }, null);
  return items.map(({ cleanName }) => cleanName);
}

describe.each(CROSS_LISTINGS)('a stream of %s', (_, entries) => {
  let scope;
  beforeEach(async () => {
    ({ scope } = await importEntries([...entries, { name: 'Kuzey', group: 'Most watched' }]));
  });

  it.each([
    ['live;Most watched', ['Volta', 'Kuzey']],
    ['live;Sports', ['Volta']],
  ])('is listed in %s', async (categoryId, expectedNames) => {
    expect(await listNames(scope, { categoryId })).toEqual(expectedNames);
  });

  it.each([
    [{}, ['Kuzey']],
    [{ categoryId: 'live;Most watched' }, ['Kuzey']],
    [{ search: 'volta' }, []],
  ])('is absent from %j when its second category is locked', async (filter, expectedNames) => {
    const lockedScope = { ...scope, lockedCategoryIds: ['live;Sports'] };

    expect(await listNames(lockedScope, filter)).toEqual(expectedNames);
  });

  it('is not found by its id when its second category is locked', async () => {
    const lockedScope = { ...scope, lockedCategoryIds: ['live;Sports'] };

    expect(await findItem(lockedScope, 'live', 'live;Most watched;Volta')).toBeNull();
  });

  it.each(['unreviewedCategoryIds', 'hiddenCategoryIds'])(
    'stays listed when its second category is in %s',
    async (field) => {
      expect(await listNames({ ...scope, [field]: ['live;Sports'] })).toEqual(['Volta', 'Kuzey']);
    }
  );

  it('is absent from an unreviewed category', async () => {
    const lockedScope = { ...scope, unreviewedCategoryIds: ['live;Sports'] };

    expect(await listNames(lockedScope, { categoryId: 'live;Sports' })).toEqual([]);
  });

  it('has both categories', async () => {
    expect(
      await listItemCategoryIds(scope.database, 'live', 'live;Most watched;Volta')
    ).toMatchObject({ streamCategoryIds: ['live;Most watched', 'live;Sports'] });
  });
});

it.each([
  ['series', { name: 'Best of Pines S01E01' }],
  ['movie', { name: 'Pines Pilot (2022)', url: 'http://tv.example/pines.mp4' }],
])('locks a %s that has the URL of a locked episode', async (kind, { name, url = EPISODE_URL }) => {
  const { scope } = await importEntries([
    { name, group: 'Most watched', url },
    { name: 'Pines S01E01', group: 'Crime', url },
  ]);
  const filter = { kind, categoryId: `${kind};Most watched` };

  expect(await listNames(scope, filter)).toHaveLength(1);
  expect(await listNames({ ...scope, lockedCategoryIds: ['series;Crime'] }, filter)).toEqual([]);
});

it('finds an item of a hidden category by its id', async () => {
  const { scope } = await importEntries([{ name: 'Volta', group: 'Sports' }]);
  const hiddenScope = { ...scope, hiddenCategoryIds: ['live;Sports'] };

  expect(await findItem(hiddenScope, 'live', 'live;Sports;Volta')).toMatchObject({ name: 'Volta' });
});
