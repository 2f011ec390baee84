import range from 'lodash/range';

import { selectItems } from '~/db/catalog/items';
import { addFavorites } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';

import { createChannelList, findAdjacentChannelId } from './channelLists';
import { importEntries } from '../../test/importEntries';

const ENTRIES = [
  { name: 'Kuzey Spor', group: 'News' },
  { name: 'Volta', group: 'Sports' },
  { name: 'Harborview', group: 'News' },
  { name: 'Lodos Spor', group: 'Sports' },
];

it.each([
  ['All', createChannelList(null), 1, 'live;Sports;Volta'],
  ['a category', createChannelList('live;News'), 1, 'live;News;Harborview'],
  ['a category, wrapping around', createChannelList('live;News'), -1, 'live;News;Harborview'],
  ['search results', createChannelList(null, 'spor'), 1, 'live;Sports;Lodos Spor'],
  [
    'search results, wrapping around',
    createChannelList(null, 'spor'),
    -1,
    'live;Sports;Lodos Spor',
  ],
  ['All when the category is gone', createChannelList('live;Kids'), 1, 'live;Sports;Volta'],
  ['All when no favorite is left', { listType: 'favorites' }, 1, 'live;Sports;Volta'],
])('steps from the first channel through %s', async (_, list, direction, expectedId) => {
  const { storage, playlistId, scope } = await importEntries(ENTRIES);
  const context = { userDatabase: storage.userDatabase, playlistId, scope };

  const step = { channelId: 'live;News;Kuzey Spor', direction };

  expect(await findAdjacentChannelId(context, list, step)).toBe(expectedId);
});

it.each([
  [100, 1, 99],
  [100, -1, 101],
  [0, 1, 149],
  [149, -1, 0],
  [999, 1, 149],
])(
  'steps from channel %i by %i through 150 reversed favorites',
  async (number, direction, expected) => {
    const entries = range(150).map((index) => ({ name: `Channel ${index}` }));
    const { storage, playlistId, scope } = await importEntries(entries);
    const { userDatabase } = storage;
    const channels = await selectItems(scope, 'live', { where: undefined });
    await addFavorites(userDatabase, playlistId, channels.map(describeItem).reverse());
    const step = { channelId: `live;General;Channel ${number}`, direction };

    const channelId = await findAdjacentChannelId(
      { userDatabase, playlistId, scope },
      { listType: 'favorites' },
      step
    );

    expect(channelId).toBe(`live;General;Channel ${expected}`);
  }
);
