import { findAdjacentChannel, listChannelPage } from './adjacentChannels';
import { findItemsByTitle } from './itemPages';
import { importEntries } from '../../../test/importEntries';

const ENTRIES = [
  { name: 'Kuzey', group: 'News' },
  { name: 'Volta', group: 'Sports' },
  { name: 'Deep Hush', kind: 'movie' },
  { name: 'Harborview', group: 'News' },
  { name: 'Pofuduk', group: 'Kids' },
];

it.each([
  ['steps forward past a movie', { from: 'Volta', direction: 1 }, 'Harborview'],
  ['steps back', { from: 'Pofuduk', direction: -1 }, 'Harborview'],
  ['wraps at the end', { from: 'Pofuduk', direction: 1 }, 'Kuzey'],
  ['wraps at the start', { from: 'Kuzey', direction: -1 }, 'Pofuduk'],
  ['stays in the category', { from: 'Kuzey', direction: -1, staysInCategory: true }, 'Harborview'],
  ['skips an excluded category', { from: 'Kuzey', direction: 1, excluded: 'Volta' }, 'Harborview'],
])('%s', async (_, { from, direction, staysInCategory, excluded }, expectedName) => {
  const { scope } = await importEntries(ENTRIES);
  const [channel] = await findItemsByTitle(scope, 'live', from);
  const excludedChannels = excluded ? await findItemsByTitle(scope, 'live', excluded) : [];

  const adjacentChannel = await findAdjacentChannel(
    { ...scope, lockedCategoryIds: excludedChannels.map(({ categoryId }) => categoryId) },
    {
      fromPosition: channel.position,
      direction,
      categoryId: staysInCategory ? channel.categoryId : null,
    }
  );

  expect(adjacentChannel.name).toBe(expectedName);
});

it.each([
  [
    { aroundPosition: 100 },
    ['Channel 40', 'Channel 159'],
    { beforePosition: 40, afterPosition: 159 },
  ],
  [
    { beforePosition: 40, afterPosition: null },
    ['Channel 1', 'Channel 39'],
    { beforePosition: null, afterPosition: null },
  ],
  [
    { beforePosition: null, afterPosition: 159 },
    ['Channel 160', 'Channel 200'],
    { beforePosition: null, afterPosition: null },
  ],
])('of 200 channels, cursor=%j lists %j and leads to %j', async (cursor, outerNames, cursors) => {
  const entries = Array.from({ length: 200 }, (_, index) => ({ name: `Channel ${index + 1}` }));
  const { scope } = await importEntries(entries);

  const page = await listChannelPage(scope, null, cursor);

  expect([page.items[0].name, page.items.at(-1).name]).toEqual(outerNames);
  expect(page).toMatchObject(cursors);
});
