import { parseEpisodeName, type EpisodeEvidence, type EpisodeName } from '../episodeNames';
import type { Attributes } from './attributes';
import type { M3uEntry } from './parser';
import { ARCHIVE_DAYS_ATTRIBUTES } from './streamOptions';
import type { StreamUrlInfo } from './streamUrls';
import { isReleaseYear } from '../names/titles';

type Classification = { type: 'live' | 'movie' } | { type: 'episode'; episodeName: EpisodeName };

const LIVE: Classification = { type: 'live' };
const MOVIE: Classification = { type: 'movie' };
const CATCHUP_ATTRIBUTES = [
  'catchup',
  'catchup-type',
  'catchup-source',
  ...ARCHIVE_DAYS_ATTRIBUTES,
];
const HTTP_SCHEME_PATTERN = /^https?:/i;
// Movie lists put titles such as `Dr.No`, TMDB ids and IMDb ids in `tvg-id`.
const COUNTRY_SUFFIX_PATTERN = /\.(?:[a-z]{2}|[A-Z]{2})(?:$|@)/;
const BRACKETED_YEAR_PATTERN = /[([] ?((?:19|20)\d\d) ?[)\]]/;

/** Applies the rule of docs/m3u.md: the first matching step decides. */
export function classifyEntry(
  entry: M3uEntry,
  urlInfo: StreamUrlInfo,
  isInFilmGroup: boolean,
  headerAttributes: Attributes
): Classification {
  const { name } = entry;
  if (urlInfo.pathKind === 'series') {
    const firstEpisode = { seriesName: name, season: null, number: 1, remainder: '' };
    return { type: 'episode', episodeName: parseEpisodeName(name, 'seriesPath') ?? firstEpisode };
  }

  const isLive = isMarkedLive(entry, urlInfo, headerAttributes);
  const evidence: EpisodeEvidence = urlInfo.isVideoFile ? 'videoFile' : 'none';
  const episodeName = parseEpisodeName(name, isLive ? 'markedLive' : evidence);
  if (episodeName) return { type: 'episode', episodeName };

  if (urlInfo.pathKind === 'movie') return MOVIE;
  if (isLive) return LIVE;
  return isInFilmGroup || urlInfo.isVideoFile || hasReleaseYear(name) ? MOVIE : LIVE;
}

function isMarkedLive(
  { attributes, url }: M3uEntry,
  { pathKind }: StreamUrlInfo,
  headerAttributes: Attributes
): boolean {
  if (pathKind === 'live') return true;
  const guideId = attributes['tvg-id'];
  const hasGuide = headerAttributes['url-tvg'] || headerAttributes['x-tvg-url'];
  if (guideId && (hasGuide || COUNTRY_SUFFIX_PATTERN.test(guideId))) return true;
  return (
    CATCHUP_ATTRIBUTES.some((name) => attributes[name]) ||
    attributes.radio?.toLowerCase() === 'true' ||
    !HTTP_SCHEME_PATTERN.test(url)
  );
}

function hasReleaseYear(name: string): boolean {
  return isReleaseYear(BRACKETED_YEAR_PATTERN.exec(name)?.[1] ?? '');
}
