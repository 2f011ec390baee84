import { parsePlaybackRequest } from './playbackRequest';

it('reads the catch-up range and the start position as numbers', () => {
  const routeParameters = {
    itemType: 'live',
    itemId: 'a',
    startSec: '0',
    catchupStartSec: '1800000000',
    catchupDurationSec: '3600',
  };

  expect(parsePlaybackRequest(routeParameters)).toEqual({
    itemType: 'live',
    itemId: 'a',
    startSec: 0,
    catchup: { startSec: 1_800_000_000, durationSec: 3600 },
  });
});

it.each(['abc', '-5', 'Infinity'])('ignores startSec=%s', (startSec) => {
  expect(
    parsePlaybackRequest({ itemType: 'movie', itemId: 'a', startSec }).startSec
  ).toBeUndefined();
});
