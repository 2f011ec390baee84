import { createChannelList, FAVORITE_CHANNELS, findAdjacentChannelId } from './channelLists';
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
  ['All when no favorite is left', FAVORITE_CHANNELS, 1, 'live;Sports;Volta'],
])('steps from the first channel through %s', async (_, list, direction, expectedId) => {
  const { storage, playlistId, scope } = await importEntries(ENTRIES);
  const context = { userDatabase: storage.userDatabase, playlistId, scope };

  const step = { channelId: 'live;News;Kuzey Spor', direction };

  expect(await findAdjacentChannelId(context, list, step)).toBe(expectedId);
});
