import { findAdjacentChannel } from './adjacentChannel';
import { findItemsByTitle } from './itemPages';
import { formatPlaylist } from '../../../test/formatPlaylist';
import { serveBody } from '../../../test/testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from '../../../test/testStorage';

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
  const storage = await createTestStorage();
  const scope = await openScope(
    storage,
    await addM3uPlaylist(storage, serveBody(formatPlaylist(ENTRIES)))
  );
  const [channel] = await findItemsByTitle(scope, 'live', from);
  const excludedChannels = excluded ? await findItemsByTitle(scope, 'live', excluded) : [];

  const adjacentChannel = await findAdjacentChannel(
    { ...scope, excludedCategoryIds: excludedChannels.map(({ categoryId }) => categoryId) },
    {
      fromPosition: channel.position,
      direction,
      categoryId: staysInCategory ? channel.categoryId : null,
    }
  );

  expect(adjacentChannel.name).toBe(expectedName);
});
