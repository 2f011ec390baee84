import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { floorTime, getNowSec } from '~/iptv/xmltv/programmes';

type Clock = {
  nowSec: number;
  /** Schedules one more update at `timeSec`. Returns a function that cancels it. */
  scheduleUpdate: (timeSec: number) => () => void;
};

/** The current time. It updates on each minute, and when the app returns to the foreground. */
export function useClock(): Clock {
  const [nowSec, setNowSec] = useState(getNowSec);

  const scheduleUpdate = useCallback((timeSec: number) => {
    // A timer can fire a few milliseconds early.
    const updateClock = () => setNowSec(Math.max(timeSec, getNowSec()));
    const timer = setTimeout(updateClock, Math.max(0, timeSec * 1000 - Date.now()));
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => scheduleUpdate(floorTime(nowSec, 60) + 60), [scheduleUpdate, nowSec]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setNowSec(getNowSec()));
    return () => subscription.remove();
  }, []);

  return { nowSec, scheduleUpdate };
}
