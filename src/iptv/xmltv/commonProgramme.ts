// Without a JIT, one pattern reads a programme several times faster than the scanner's general
// path. It matches the form that most guides use: these attributes in this order, one title and
// at most one description.

const START_TAG =
  /<programme start="([^"]*)" stop="([^"]*)"(?: \w+_timestamp="\d*")* channel="([^"]*)" ?>\s*/;
const TITLE = /<title(?: lang="[\w-]*")?>([^<]*)<\/title>\s*/;
const DESCRIPTION = /<desc(?: lang="[\w-]*")?>([^<]*)<\/desc>\s*/;
const OTHER_CHILDREN = /(?:<(?!title|desc|\/programme)[^<]*)*/;

const PROGRAMME_PATTERN = new RegExp(
  `${START_TAG.source}${TITLE.source}${OTHER_CHILDREN.source}` +
    `(?:${DESCRIPTION.source}${OTHER_CHILDREN.source})?</programme>`,
  'y'
);

/** The texts are not decoded. */
export type CommonProgramme = [
  element: string,
  start: string,
  stop: string,
  channel: string,
  title: string,
  description: string | undefined,
];

/** Returns null unless a complete programme of that form starts at `index` of normalized `markup`. */
export function matchCommonProgramme(markup: string, index: number): CommonProgramme | null {
  PROGRAMME_PATTERN.lastIndex = index;
  return PROGRAMME_PATTERN.exec(markup) as CommonProgramme | null;
}
