import range from 'lodash/range';

import { findAdjacentChannel, listChannelPage } from './adjacentChannels';
import { listCategories } from './categories';
import { listItemPage } from './itemPages';
import { findItem } from './items';
import { countAll, countPartlyLockedCategories } from './rowCounts';
import { listVersions } from './versions';
import { importEntries } from '../../../test/importEntries';

const NEWS = 'live;TR | News';
const PREMIUM = 'live;TR | Premium';
const ENTRIES = [
  { name: '### NEWS ###', group: 'TR | News' },
  { name: 'TR: Kuzey SD', group: 'TR | News' },
  { name: 'TR: Kuzey HD', group: 'TR | News' },
  { name: 'TR: Lodos', group: 'TR | News;TR | Premium' },
  { name: 'TR: Kuzey 4K', group: 'TR | Premium', attributes: 'catchup="shift"' },
  { name: 'EVENTS 01:', group: 'TR | Premium' },
  { name: 'TR: Volta', group: 'TR | Premium' },
];

let scope;

beforeEach(async () => {
  ({ scope } = await importEntries(ENTRIES));
});

async function listChannels(scopeChanges, filter = {}) {
  const page = await listItemPage(
    { ...scope, ...scopeChanges },
    { kind: 'live', categoryId: null, ...filter },
    null
  );
  return page.items;
}

const getProviderNames = (channels) => channels.map(({ providerName }) => providerName);

describe('a list', () => {
  it('has each group once, without headings and empty event slots', async () => {
    expect((await listChannels({})).map(({ name }) => name)).toEqual(['Kuzey', 'Lodos', 'Volta']);
  });

  it("has a category's own versions and its empty event slots", async () => {
    expect(getProviderNames(await listChannels({}, { categoryId: PREMIUM }))).toEqual([
      'TR: Lodos',
      'TR: Kuzey 4K',
      'EVENTS 01:',
      'TR: Volta',
    ]);
  });

  it.each([
    ['hiddenCategoryIds', ['TR: Lodos', 'TR: Kuzey 4K', 'TR: Volta']],
    ['lockedCategoryIds', ['TR: Kuzey 4K', 'TR: Volta']],
  ])('has a later version when the first is in %s', async (field, expectedNames) => {
    expect(getProviderNames(await listChannels({ [field]: [NEWS] }))).toEqual(expectedNames);
  });

  it("has each stream once under the provider's name when mergesVersions is false", async () => {
    expect((await listChannels({ mergesVersions: false })).map(({ name }) => name)).toEqual([
      'TR: Kuzey SD',
      'TR: Kuzey HD',
      'TR: Lodos',
      'TR: Kuzey 4K',
      'EVENTS 01:',
      'TR: Volta',
    ]);
  });

  it.each([
    [1, 'Lodos'],
    [-1, 'Volta'],
  ])('steps by %i from a later version as from the first', async (direction, expectedName) => {
    const { position } = await findItem(scope, 'live', `${PREMIUM};TR: Kuzey 4K`);

    const step = { fromPosition: position, direction, categoryId: null };

    expect(await findAdjacentChannel(scope, step)).toMatchObject({ name: expectedName });
  });

  it('opens around the first version when a version 100 rows later plays', async () => {
    const names = ['Kuzey SD', ...range(100).map((index) => `Volta ${index}`), 'Kuzey HD'];
    const library = await importEntries(names.map((name) => ({ name })));

    const page = await listChannelPage(library.scope, null, { aroundPosition: 102 });

    expect(page.items[0].providerName).toBe('Kuzey SD');
  });
});

describe('a count', () => {
  it.each([
    [{}, 3],
    [{ hiddenCategoryIds: [PREMIUM] }, 2],
    [{ unreviewedCategoryIds: [PREMIUM] }, 2],
    [{ lockedCategoryIds: [PREMIUM] }, 1],
    [{ mergesVersions: false }, 6],
  ])('of All with %j is %i, as in the list', async (scopeChanges, expectedCount) => {
    expect(await countAll({ ...scope, ...scopeChanges }, 'live')).toBe(expectedCount);
    expect(await listChannels(scopeChanges)).toHaveLength(expectedCount);
  });

  it('of a category is stored for its groups and for its versions', async () => {
    expect(await listCategories(scope.database)).toMatchObject([
      { groupCount: 2, itemCount: 3 },
      { groupCount: 4, itemCount: 4 },
    ]);
  });

  it('of a category omits a stream that another category locks', async () => {
    const lockedScope = { ...scope, lockedCategoryIds: [PREMIUM] };

    expect(await countPartlyLockedCategories(lockedScope, 'live')).toEqual({ [NEWS]: 1 });
  });
});

describe.each([
  [{}, ['SD', 'HD', '4K'], { count: 3, bestQuality: '4K', hasCatchup: true }],
  [
    { lockedCategoryIds: [PREMIUM] },
    ['SD', 'HD'],
    { count: 2, bestQuality: 'HD', hasCatchup: false },
  ],
  [
    { hiddenCategoryIds: [PREMIUM] },
    ['SD', 'HD'],
    { count: 2, bestQuality: 'HD', hasCatchup: false },
  ],
  [{ hiddenCategoryIds: [NEWS] }, ['4K'], { count: 1, bestQuality: '4K', hasCatchup: true }],
  [
    { hiddenCategoryIds: [NEWS], unreviewedCategoryIds: [PREMIUM] },
    ['SD', 'HD'],
    { count: 2, bestQuality: 'HD', hasCatchup: false },
  ],
  [{ mergesVersions: false }, ['SD'], { count: 1, bestQuality: 'SD', hasCatchup: false }],
])('a channel in a scope with %j', (scopeChanges, expectedQualities, expectedSummary) => {
  const findChannel = () => findItem({ ...scope, ...scopeChanges }, 'live', `${NEWS};TR: Kuzey SD`);

  it(`has the versions ${expectedQualities}`, async () => {
    const versions = await listVersions({ ...scope, ...scopeChanges }, await findChannel());

    expect(versions.map(({ quality }) => quality)).toEqual(expectedQualities);
  });

  it('has a summary of those versions', async () => {
    expect((await findChannel()).versions).toEqual(expectedSummary);
  });
});

it('counts a group once when a batch ends among its versions', async () => {
  const names = ['Amber', 'Kuzey SD', 'Kuzey HD', 'Kuzey 4K', 'Volta'];
  const library = await importEntries(names.map((name) => ({ name })));

  expect(await countAll(library.scope, 'live', 2)).toBe(3);
});
