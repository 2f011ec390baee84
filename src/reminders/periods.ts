import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type { TimeRange } from '~/iptv/xmltv/programmes';

import type { Broadcast } from './reminder';

export type Period = 'now' | 'today' | 'tonight' | 'later' | 'replay';

export type PeriodGroup = { period: Period; broadcasts: Broadcast[] };

const EVENING_START_HOUR = 18;
const NIGHT_END_HOUR = 4;

/** Returns the next 04:00 in the phone's time zone. */
export function getNightEndSec(nowSec: number): number {
  const now = dayjs.unix(nowSec);
  const day = now.hour() < NIGHT_END_HOUR ? now : now.add(1, 'day');
  return day.hour(NIGHT_END_HOUR).startOf('hour').unix();
}

/** Omits empty groups. `tonight` is named `today` when its first programme starts before 18:00. */
export function groupByPeriod(broadcasts: Broadcast[], nowSec: number): PeriodGroup[] {
  const nightEndSec = getNightEndSec(nowSec);
  const eveningStartSec = dayjs
    .unix(nightEndSec)
    .subtract(1, 'day')
    .hour(EVENING_START_HOUR)
    .unix();

  function getPeriod({ startSec, endSec }: TimeRange): Period {
    if (endSec <= nowSec) return 'replay';
    if (startSec <= nowSec) return 'now';
    return startSec < nightEndSec ? 'tonight' : 'later';
  }

  const sortedBroadcasts = orderBy(broadcasts, 'programme.startSec');
  const byPeriod = groupBy(sortedBroadcasts, ({ programme }) => getPeriod(programme));
  const { now = [], tonight = [], later = [], replay = [] } = byPeriod;
  const startsByDay = tonight.some(({ programme }) => programme.startSec < eveningStartSec);
  const groups: PeriodGroup[] = [
    { period: 'now', broadcasts: now },
    { period: startsByDay ? 'today' : 'tonight', broadcasts: tonight },
    { period: 'later', broadcasts: later },
    { period: 'replay', broadcasts: replay.reverse() },
  ];
  return groups.filter((group) => group.broadcasts.length > 0);
}
