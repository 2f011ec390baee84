import { readPlaybackItem } from '~/data/readPlaybackItem';

import { keepReferencedKeys } from './episodeKeys';
import { importPlaylist } from './importPlaylist';
import { createSubscription, findFirstEpisode } from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { openScope } from '../../test/testStorage';

const createEpisode = (key, number = 1) => ({ key, season: 1, number });
const createReference = (key) => ({ id: `series:1;${key}`, season: 1, number: 1 });
const listKeys = (episodes) => episodes.map(({ key }) => key);

it('resumes the new file of a replaced episode from its history entry', async () => {
  const { storage, playlistId } = await createSubscription('api');
  const { id: itemId } = await findFirstEpisode(storage, playlistId, 'Ninety Pines');
  const episodes = [{ id: 900, season: 1, episode_num: 1, container_extension: 'mp4' }];
  provider.bodiesByAction.set('get_series_info', JSON.stringify({ episodes }));
  await importPlaylist(storage, playlistId);
  const scope = await openScope(storage, playlistId);

  const item = await readPlaybackItem(
    { storage, scope, preferredEngine: 'native', platform: 'ios' },
    { playlistId, itemType: 'episode', itemId }
  );

  expect(item).toMatchObject({
    startPositionSec: 120,
    expectedDurationSec: 2400,
    streams: [{ source: { uri: expect.stringMatching(/\/900\.mp4$/) } }],
  });
});

it.each([
  ['has another number', [createEpisode('20', 2)], ['20']],
  ['is one of two copies', [createEpisode('20'), createEpisode('21')], ['20', '21']],
  ['takes the number of a listed one', [createEpisode('20'), createEpisode('10', 2)], ['20', '10']],
])('keeps the key of a new episode that %s', (_title, episodes, expectedKeys) => {
  expect(listKeys(keepReferencedKeys(episodes, [createReference('10')]))).toEqual(expectedKeys);
});

it('keeps the key of a remaining copy that has its own history', () => {
  const references = [createReference('10'), createReference('20')];

  expect(listKeys(keepReferencedKeys([createEpisode('20')], references))).toEqual(['20']);
});
