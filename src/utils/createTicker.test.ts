import { createTicker } from './createTicker';
import { createFakeClock } from '../../test/fakes/createFakeClock';

let clock;
let ticker;
let tickTimes;
let unsubscribe;

beforeEach(() => {
  clock = createFakeClock(10_500);
  ticker = createTicker(clock);
  tickTimes = [];
  unsubscribe = ticker.subscribe((nowSec) => tickTimes.push(nowSec));
});

it('ticks on each full minute', async () => {
  await clock.advanceTime(150_000);

  expect(tickTimes).toEqual([60, 120]);
});

it('ticks once for two equal scheduled times', async () => {
  ticker.scheduleTick(30);
  ticker.scheduleTick(30);

  await clock.advanceTime(60_000);

  expect(tickTimes).toEqual([30, 60]);
});

it('skips a cancelled tick', async () => {
  const cancelTick = ticker.scheduleTick(30);

  cancelTick();
  await clock.advanceTime(60_000);

  expect(tickTimes).toEqual([60]);
});

it('starts no timer after the last listener has unsubscribed', async () => {
  const startTimer = jest.spyOn(clock, 'startTimer');

  unsubscribe();
  await clock.advanceTime(150_000);

  expect(startTimer).not.toHaveBeenCalled();
});
