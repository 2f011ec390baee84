import type { Programme, TimeRange } from '~/iptv/xmltv/programmes';
import { DAY_SEC } from '~/utils/clock';

import type { GuideChannel } from '../library';
import { LONG_GROUP } from '../longTitleLibrary';
import { createRandom } from '../random';

type ScheduledProgramme = Programme & { description: string };

const DURATIONS_MINUTES = [30, 30, 45, 45, 60, 60, 90, 120];
const MIN_DURATION_SEC = 30 * 60;

const GENERAL_TITLES = [
  'Supper for Six',
  'Rooftop Acoustics',
  'Bread Roads',
  'Vinyl Hour',
  'Çay & Simit',
  'Yayla Yolu',
];
const TITLES_BY_GROUP: Record<string, string[]> = {
  News: ['The Bulletin', 'Talk of the Quay', 'Tide Tables', 'Market Watch', 'The Long Interview'],
  Sports: [
    'Coast League Final',
    'Full Time',
    'Indoor Athletics',
    'Hill Climb Highlights',
    'Match Point',
  ],
  Football: [
    'Lodos SK - Poyrazspor',
    'Maç Önü',
    'Harbor United - Tuff Rovers',
    'Haftanın Golleri',
    'Yayla Gençlik - Lodos SK',
    'Full Time',
    'Kıyı Ligi Özetleri',
  ],
  Documentary: [
    'Wild Rivers',
    'Owls at Dusk',
    'Mapping the Moon',
    'Small Worlds',
    'Salt Lake Diaries',
  ],
  Kids: ['Captain Turnip', 'Moon Mice', 'Bedtime Boats', 'Paper Kites', 'The Tiny Bakery'],
  [LONG_GROUP]: [
    'Anadolu’nun Unutulmuş Kervansarayları ve Onları Ayakta Tutan İnsanların Hikâyeleri',
  ],
};
const DESCRIPTIONS = [
  'Guests from both shores of the strait look back on the week, and answer questions from viewers.',
  'A journey along the northern coast, with the people who know it best.',
  'The moments that everyone will be talking about tomorrow, and the stories behind them.',
];

/** Yields the programmes that overlap `range`. A channel's schedule for a day never changes. */
export function* listSchedule(
  channel: GuideChannel,
  { startSec, endSec }: TimeRange
): Generator<ScheduledProgramme> {
  for (let dayIndex = Math.floor(startSec / DAY_SEC); dayIndex * DAY_SEC < endSec; dayIndex++) {
    for (const programme of generateDay(channel, dayIndex))
      if (programme.endSec > startSec && programme.startSec < endSec) yield programme;
  }
}

function* generateDay(
  { streamId, group }: GuideChannel,
  dayIndex: number
): Generator<ScheduledProgramme> {
  const random = createRandom(streamId * dayIndex);
  const titles = TITLES_BY_GROUP[group] ?? GENERAL_TITLES;
  const dayEndSec = (dayIndex + 1) * DAY_SEC;
  let startSec = dayIndex * DAY_SEC;
  for (let titleIndex = streamId; startSec < dayEndSec; titleIndex++) {
    const plannedEndSec = startSec + random.pickItem(DURATIONS_MINUTES) * 60;
    const endSec = plannedEndSec > dayEndSec - MIN_DURATION_SEC ? dayEndSec : plannedEndSec;
    yield {
      startSec,
      endSec,
      title: titles[titleIndex % titles.length]!,
      description: random.pickItem(DESCRIPTIONS),
    };
    startSec = endSec;
  }
}
