import { useEffect, useState } from 'react';

import { appState$ } from '~/store/store-appState';
import { systemClock, getNowSec } from '~/utils/clock';
import { createTicker, type Ticker } from '~/utils/createTicker';

const ticker = createTicker(systemClock);

// Timers do not count the time that the app is suspended.
appState$.onChange(ticker.emitTick);

/** The current time. All callers update together: on each minute, and when the app state changes. */
export function useClock(): { nowSec: number } & Pick<Ticker, 'scheduleTick'> {
  const [nowSec, setNowSec] = useState(getNowSec);
  useEffect(() => ticker.subscribe(setNowSec), []);
  return { nowSec, scheduleTick: ticker.scheduleTick };
}
