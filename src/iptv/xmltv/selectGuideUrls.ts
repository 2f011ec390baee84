import uniq from 'lodash/uniq';
import zip from 'lodash/zip';

import { findRegionWords, parseCountryCode } from '../names/regions';

export const DEFAULT_GUIDE_COUNT = 3;
const MAX_GUIDE_COUNT = 6;

// The host's domain says nothing about a guide's channels, and neither does a parameter's name.
const IGNORED_PART_PATTERN = /^[a-z]+:\/\/[^/]*|[?&]\w+=/gi;

/**
 * Some playlists name a hundred guides. Returns those whose URLs name one of `countries`, one for
 * each country in turn, followed by the first others up to `DEFAULT_GUIDE_COUNT`.
 */
export function selectGuideUrls(urls: string[], countries: string[]): string[] {
  const guides = urls.map((url) => ({ url, countries: listUrlCountries(url) }));
  const urlLists = countries.map((country) =>
    guides.filter((guide) => guide.countries.includes(country)).map(({ url }) => url)
  );
  const countryUrls = uniq(zip(...urlLists).flat()).filter((url) => url !== undefined);
  const guideCount = Math.max(DEFAULT_GUIDE_COUNT, Math.min(countryUrls.length, MAX_GUIDE_COUNT));
  return uniq([...countryUrls, ...urls]).slice(0, guideCount);
}

/** Reads `epg_TR1.xml.gz`, `/guides/tr/all.xml`, `turkey2.xml` and `?country=tr`. */
function listUrlCountries(url: string): (string | null)[] {
  const words = url.replace(IGNORED_PART_PATTERN, ' ').split(/[^a-z]+/i);
  return [
    ...words.map(parseCountryCode),
    ...findRegionWords(words.join(' ')).map(({ code }) => code),
  ];
}
