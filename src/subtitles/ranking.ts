import sortBy from 'lodash/sortBy';

import { getTitleKey, YEAR_TOLERANCE, type LocalTitle } from '~/iptv/titleMatch';
import type { SubtitleResult } from '~/services/subtitles';

const EPISODE_CODE_PATTERN = /\bS\d+E\d+/i;
// The last year, because a title can end in one, as in `Wonder.Woman.1984.2020.WEB`.
const RELEASE_PATTERN = /^(.+)[. (_]((?:19|20)\d\d)(?![a-z\d])/i;
// An unknown year ranks after a compatible one and before a different one.
const UNKNOWN_YEAR_DISTANCE = YEAR_TOLERANCE + 0.5;

/** Reads from the release name what the service does not state. */
function getResultTitle({ title, year, releaseName }: SubtitleResult): LocalTitle {
  const [name = ''] = releaseName.split(EPISODE_CODE_PATTERN, 1);
  const [, releaseTitle = name, releaseYear] = RELEASE_PATTERN.exec(name) ?? [];
  return { title: title ?? releaseTitle, year: year ?? (Number(releaseYear) || null) };
}

/**
 * A search by title also finds sequels and remakes, so this sorts by the title of `subject` and
 * then by the distance from its year. Equal results keep their order.
 */
export function sortSubtitleResults(
  results: SubtitleResult[],
  subject: LocalTitle
): SubtitleResult[] {
  const subjectKey = getTitleKey(subject.title);
  return sortBy(
    results.map((result) => ({ result, ...getResultTitle(result) })),
    [
      // The viewer can type a year after the title.
      ({ title, year }) => getTitleKey(`${title} ${year}`) !== subjectKey,
      ({ title }) => getTitleKey(title) !== subjectKey,
      ({ year }) => (year && subject.year ? Math.abs(year - subject.year) : UNKNOWN_YEAR_DISTANCE),
    ]
  ).map(({ result }) => result);
}
