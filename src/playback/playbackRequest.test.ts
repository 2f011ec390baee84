import { parsePlaybackLink } from './playbackRequest';

it('reads the catch-up range and the start position as numbers', () => {
  const routeParameters = {
    itemType: 'live',
    itemId: 'a',
    startSec: '0',
    catchupStartSec: '1800000000',
    catchupDurationSec: '3600',
  };

  expect(parsePlaybackLink(routeParameters)).toEqual({
    itemType: 'live',
    itemId: 'a',
    startSec: 0,
    catchup: { startSec: 1_800_000_000, durationSec: 3600 },
  });
});

it.each(['abc', '-5', 'Infinity'])('ignores startSec=%s', (startSec) => {
  expect(parsePlaybackLink({ itemType: 'movie', itemId: 'a', startSec }).startSec).toBeUndefined();
});

it.each([
  [{ listType: 'favorites' }, { listType: 'favorites' }],
  [
    { listType: 'category', categoryId: '7' },
    { listType: 'category', categoryId: '7' },
  ],
  [{ listType: 'search' }, undefined],
  [{ listType: 'unknown' }, undefined],
])('reads the channel list of %j', (parameters, expectedList) => {
  expect(parsePlaybackLink({ itemId: 'a', ...parameters }).channelList).toEqual(expectedList);
});

it('returns null without an itemId', () => {
  expect(parsePlaybackLink({ itemType: 'movie' })).toBeNull();
});
