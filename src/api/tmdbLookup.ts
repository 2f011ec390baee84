import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import type { Database } from '~/db/database';
import { getMatchEntry, getResponseEntry, readThroughCache } from '~/db/user/tmdbCache';
import { LANGUAGES, type Language } from '~/i18n/types';
import {
  isProviderMatch,
  isTitleMatch,
  isYearCompatible,
  selectBestMatch,
  splitTitleParts,
  type LocalTitle,
} from '~/iptv/titleMatch';
import type { TmdbClient, TmdbDetails, TmdbEpisode, TmdbTitle, TmdbType } from '~/services/tmdb';

export type TmdbContext = { client: TmdbClient; database: Database; language: Language };

type TmdbLookup = LocalTitle & { type: TmdbType; providerTmdbId: number | null };

// Each candidate needs one request for its translations.
const MAX_TRANSLATION_CHECK_COUNT = 3;

/** Resolves to null when TMDB has no title that is certain to be the one in `lookup`. */
export async function findTmdbDetails(
  context: TmdbContext,
  lookup: TmdbLookup
): Promise<TmdbDetails | null> {
  const { type, providerTmdbId } = lookup;
  const tmdbId = await readThroughCache(
    getMatchEntry(context.database, getLookupKey(lookup)),
    async () =>
      (await verifyProviderId(context, lookup)) ? providerTmdbId : searchTmdbId(context, lookup)
  );
  return tmdbId === null ? null : loadDetails(context, type, tmdbId);
}

/** Returns the duration of a title that `findTmdbDetails` has found, and sends no request. */
export async function findCachedDurationSec(
  database: Database,
  lookup: TmdbLookup
): Promise<number | null> {
  const tmdbId = (await getMatchEntry(database, getLookupKey(lookup)).read())?.value;
  if (!tmdbId) return null;
  for (const language of LANGUAGES) {
    const key = { type: lookup.type, tmdbId, language };
    const entry = await getResponseEntry<TmdbDetails | null>(database, key).read();
    if (entry?.value) return entry.value.durationSec;
  }
  return null;
}

function getLookupKey({ type, title, year, providerTmdbId }: TmdbLookup): string {
  return JSON.stringify([type, title, year, providerTmdbId]);
}

export function loadTmdbEpisodes(
  { client, database, language }: TmdbContext,
  tmdbId: number,
  season: number
): Promise<TmdbEpisode[]> {
  return readThroughCache(
    getResponseEntry(database, { type: `season-${season}`, tmdbId, language }),
    async () => {
      const episodes = await client.listEpisodes(tmdbId, season, language);
      if (language === 'en' || episodes.every(({ title, synopsis }) => title && synopsis))
        return episodes;
      const englishEpisodes = await client.listEpisodes(tmdbId, season, 'en');
      const englishByNumber = new Map(englishEpisodes.map((episode) => [episode.number, episode]));
      return episodes.map((episode) => ({
        ...episode,
        title: episode.title ?? englishByNumber.get(episode.number)?.title ?? null,
        synopsis: episode.synopsis ?? englishByNumber.get(episode.number)?.synopsis ?? null,
      }));
    }
  );
}

function loadDetails(
  { client, database, language }: TmdbContext,
  type: TmdbType,
  tmdbId: number
): Promise<TmdbDetails | null> {
  return readThroughCache(getResponseEntry(database, { type, tmdbId, language }), async () => {
    const details = await client.getDetails(type, tmdbId, language);
    if (!details || language === 'en' || details.synopsis) return details;
    const englishDetails = await client.getDetails(type, tmdbId, 'en');
    return { ...details, synopsis: englishDetails?.synopsis ?? null };
  });
}

async function verifyProviderId(context: TmdbContext, lookup: TmdbLookup): Promise<boolean> {
  const { type, providerTmdbId } = lookup;
  const details = providerTmdbId === null ? null : await loadDetails(context, type, providerTmdbId);
  if (!details) return false;
  return (
    isProviderMatch(lookup, details) ||
    isProviderMatch(lookup, details, await context.client.listTranslatedTitles(type, details.id))
  );
}

async function searchTmdbId(
  { client, language }: TmdbContext,
  lookup: TmdbLookup
): Promise<number | null> {
  // TMDB finds nothing for a query that holds the title in two languages.
  const [query = lookup.title] = splitTitleParts(lookup.title);
  for (const year of uniq([lookup.year, null])) {
    const results = await client.searchTitles({ type: lookup.type, query, year, language });
    const matches = await filterMatches(client, lookup, results);
    if (matches.length > 0) return selectBestMatch(lookup, matches)?.id ?? null;
  }
  return null;
}

/** A result has its title in one language, and the playlist may use another. */
async function filterMatches(
  client: TmdbClient,
  lookup: TmdbLookup,
  results: TmdbTitle[]
): Promise<TmdbTitle[]> {
  const [matches, otherResults] = partition(results, (result) => isTitleMatch(lookup, result));
  if (matches.length > 0 && lookup.year !== null) return matches;

  const candidates = otherResults
    .filter((result) => isYearCompatible(lookup, result))
    .slice(0, MAX_TRANSLATION_CHECK_COUNT);
  const translations = await Promise.all(
    candidates.map(({ id }) => client.listTranslatedTitles(lookup.type, id))
  );
  return matches.concat(
    candidates.filter((candidate, index) => isTitleMatch(lookup, candidate, translations[index]))
  );
}
