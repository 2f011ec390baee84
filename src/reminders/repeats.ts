import groupBy from 'lodash/groupBy';

import { getSearchWords } from '~/iptv/searchText';
import type { ProgrammeDetails } from '~/iptv/xmltv/programmes';
import { DAY_SEC } from '~/utils/clock';
import { foldText } from '~/utils/text';

/** Under a week, so that a weekly programme without a description is not its own repeat. */
export const REPEAT_WINDOW_SEC = 6 * DAY_SEC;

const REPEAT_TAG_PATTERN = createTagPattern('tekrar|tkr|repeat|replay|rerun|wdh');
const REPEAT_LETTER_PATTERN = /\([rt]\)$/;
const PREMIERE_TAG_PATTERN = createTagPattern('canli|live|new|yeni bolum');

/** Matches one of `words` in brackets, before a leading colon, or after a trailing dash. */
function createTagPattern(words: string): RegExp {
  return new RegExp(`[([](?:${words})\\.?[)\\]]|^(?:${words}) ?:| [-–/|] (?:${words})$`);
}

/** Equal for `Live: Lodos - Poyraz` and `LODOS – POYRAZ`. */
export function foldProgrammeTitle(title: string): string {
  return getSearchWords(foldText(title).replace(PREMIERE_TAG_PATTERN, '')).join(' ');
}

/**
 * Returns a function that records a programme and returns true, unless it is tagged as a repeat, or
 * repeats a recorded programme or one of `knownProgrammes`.
 */
export function createRepeatFilter(
  knownProgrammes: ProgrammeDetails[]
): (programme: ProgrammeDetails) => boolean {
  const programmesByKey = new Map(
    Object.entries(groupBy(knownProgrammes, ({ title }) => foldProgrammeTitle(title)))
  );
  return (programme) => {
    const key = foldProgrammeTitle(programme.title);
    const recordedProgrammes = programmesByKey.get(key) ?? [];
    const isRepeat =
      recordedProgrammes.some((recorded) => hasSameContent(recorded, programme)) ||
      hasRepeatTag(programme.title);
    if (!isRepeat) programmesByKey.set(key, [...recordedProgrammes, programme]);
    return !isRepeat;
  };
}

function hasRepeatTag(title: string): boolean {
  const foldedTitle = foldText(title);
  return REPEAT_TAG_PATTERN.test(foldedTitle) || REPEAT_LETTER_PATTERN.test(foldedTitle);
}

/** For two programmes with one title key. Different descriptions tell episodes apart. */
function hasSameContent(first: ProgrammeDetails, second: ProgrammeDetails): boolean {
  const isSimultaneous = first.startSec < second.endSec && second.startSec < first.endSec;
  if (isSimultaneous) return true;
  if (first.description && second.description && first.description !== second.description)
    return false;
  return Math.abs(first.startSec - second.startSec) < REPEAT_WINDOW_SEC;
}
