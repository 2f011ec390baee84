import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';

import { DEMO_CHANNELS, DEMO_MOVIES, demoLibrary } from '../../../dev/provider/demoLibrary';
import {
  createPlaylistForm,
  createSubscription,
  findByTitle,
  findFirstEpisode,
  readViewerData,
  VIEWER_DATA,
} from '../../../test/subscription';
import { provider } from '../../../test/testProvider';
import { addFavorite, listFavoriteIds } from '../user/favorites';
import { findHistoryEntry } from '../user/history';
import { favorites } from '../user/schema.favorites';

describe.each([
  ['m3u', 'api'],
  ['api', 'm3u'],
])('a change of the type from %s to %s', (previousType, newType) => {
  let storage;
  let playlistId;
  let account;

  beforeEach(async () => {
    ({ storage, playlistId, account } = await createSubscription(previousType));
  });

  async function changeType() {
    await savePlaylist(storage, createPlaylistForm(newType, provider.url, account), playlistId);
    await importPlaylist(storage, playlistId);
  }

  const findEpisode = () => findFirstEpisode(storage, playlistId, 'Ninety Pines');

  it('keeps favorites, progress and locks', async () => {
    await changeType();

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it("keeps an episode's position", async () => {
    await changeType();

    const { id } = await findEpisode();
    expect(await findHistoryEntry(storage.userDatabase, playlistId, 'episode', id)).toMatchObject({
      positionSec: 120,
    });
  });

  it('keeps a favorite episode', async () => {
    const episode = await findEpisode();
    await addFavorite(storage.userDatabase, playlistId, {
      itemType: 'episode',
      itemId: episode.id,
      episode,
    });

    await changeType();

    const { id, seriesId } = await findEpisode();
    const rows = await storage.userDatabase.select().from(favorites);
    expect(rows.at(-1)).toMatchObject({ itemId: id, episode: { seriesId, number: 1 } });
  });
});

it('keeps two favorite channels when the provider shifts every stream id by one', async () => {
  const { storage, playlistId, account } = await createSubscription('api');
  await addFavorite(storage.userDatabase, playlistId, { itemType: 'live', itemId: 'live:102' });
  const channels = DEMO_CHANNELS.map((channel) => ({ ...channel, streamId: channel.streamId + 1 }));
  account.library = { ...demoLibrary, listChannels: () => channels };

  await importPlaylist(storage, playlistId);

  expect((await readViewerData(storage, playlistId)).favorites).toEqual([
    'Kuzey News',
    'Volta Sport 1',
    'Deep Hush',
    'Ninety Pines',
  ]);
});

it('keeps the favorite of a renamed channel', async () => {
  const { storage, playlistId, account } = await createSubscription('api');
  const channels = DEMO_CHANNELS.map((channel) => ({ ...channel, name: `${channel.name} 24` }));
  account.library = { ...demoLibrary, listChannels: () => channels };

  await importPlaylist(storage, playlistId);

  expect((await readViewerData(storage, playlistId)).favorites).toContain('Kuzey News 24');
});

it('keeps a category locked when the provider gives its id to another category', async () => {
  const { storage, playlistId } = await createSubscription('api');
  const { categoryId } = await findByTitle(storage, playlistId, 'live', 'Pofuduk Kids');
  const reusedId = categoryId.replace('live:', '');
  const serveRows = (action, rows) => provider.bodiesByAction.set(action, JSON.stringify(rows));
  serveRows('get_live_categories', [
    { category_id: reusedId, category_name: 'News' },
    { category_id: '1', category_name: 'Kids' },
  ]);
  serveRows('get_live_streams', [
    { stream_id: 101, name: 'Kuzey News', category_id: reusedId },
    { stream_id: 105, name: 'Pofuduk Kids', category_id: '1' },
  ]);

  await importPlaylist(storage, playlistId);

  expect((await readViewerData(storage, playlistId)).lockedChannelCategories).toEqual(['Kids']);
});

describe('a favorite movie whose stream id 203 is removed', () => {
  const movie = DEMO_MOVIES.find(({ streamId }) => streamId === 203);
  const otherMovies = DEMO_MOVIES.filter((otherMovie) => otherMovie !== movie);

  /** Refreshes once for each list of variants of the movie. */
  async function getFavoriteIdsAfter(...variantLists) {
    const { storage, playlistId, account } = await createSubscription('api');
    for (const variants of variantLists) {
      const movies = [...otherMovies, ...variants.map((variant) => ({ ...movie, ...variant }))];
      account.library = { ...demoLibrary, listMovies: () => movies };
      await importPlaylist(storage, playlistId);
    }
    return listFavoriteIds(storage.userDatabase, playlistId, 'movie');
  }

  it('moves to an added movie of the same name', async () => {
    expect(await getFavoriteIdsAfter([{ streamId: 900, group: 'New' }])).toEqual(['movie:900']);
  });

  it('prefers the added movie in the same category', async () => {
    expect(await getFavoriteIdsAfter([{ streamId: 900, group: 'New' }, { streamId: 901 }])).toEqual(
      ['movie:901']
    );
  });

  it('does not move to a remake', async () => {
    expect(await getFavoriteIdsAfter([{ streamId: 900, name: 'Deep Hush (1987)' }])).toEqual([
      'movie:203',
    ]);
  });

  it('does not move to one of two equal movies', async () => {
    expect(await getFavoriteIdsAfter([{ streamId: 900 }, { streamId: 901 }])).toEqual([
      'movie:203',
    ]);
  });

  it('does not move to a copy that the previous catalog already had', async () => {
    expect(
      await getFavoriteIdsAfter([{ streamId: 203 }, { streamId: 900 }], [{ streamId: 900 }])
    ).toEqual(['movie:203']);
  });
});
