import { foldText } from '~/utils/text';

// `\b` would treat the underscore of `TR_FILM` as a letter.
const FILM_PATTERN = /(?:^|[^a-z])(?:film|movie|sinema|cinema|vod(?![a-z]))/;
const ADULT_PATTERN =
  /(?:^|[^a-z])(?:adult(?![\s_-]*(?:swim|animation))|xxx|porn|eroti[ck]|yetiskin)|\+18(?!\d)|(?:^|\D)18\+/;

export function isFilmGroup(groupName: string): boolean {
  return FILM_PATTERN.test(foldText(groupName));
}

export function isAdultGroup(groupName: string): boolean {
  return ADULT_PATTERN.test(foldText(groupName));
}
