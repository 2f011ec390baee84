import { parseEpisodeName, type EpisodeName } from '../episodeNames';
import { cleanTitle } from '../names/titles';
import type { M3uEntry } from './parser';
import type { StreamUrlInfo } from './streamUrls';

export type Classification =
  { type: 'live' | 'movie' } | { type: 'episode'; episodeName: EpisodeName };

const LIVE: Classification = { type: 'live' };
const MOVIE: Classification = { type: 'movie' };
const LIVE_ATTRIBUTES = ['tvg-id', 'catchup', 'catchup-type', 'catchup-source', 'catchup-days'];
const HTTP_SCHEME_PATTERN = /^https?:/i;

/** Applies the rule of docs/m3u.md: the first matching step decides. */
export function classifyEntry(
  entry: M3uEntry,
  urlInfo: StreamUrlInfo,
  isInFilmGroup: boolean
): Classification {
  const { pathKind, isVideoFile } = urlInfo;

  const urlType = pathKind === 'series' ? 'seriesPath' : isVideoFile ? 'videoFile' : 'other';
  const episodeName = parseEpisodeName(entry.name, urlType);
  if (episodeName) return { type: 'episode', episodeName };
  if (pathKind === 'series') {
    return {
      type: 'episode',
      episodeName: { seriesName: entry.name, season: null, number: 1, remainder: '' },
    };
  }

  if (pathKind === 'movie') return MOVIE;
  if (isVideoFile) {
    const isMovie =
      isInFilmGroup || entry.durationSec !== null || cleanTitle(entry.name).year !== null;
    return isMovie ? MOVIE : LIVE;
  }
  return isInFilmGroup && pathKind !== 'live' && !hasLiveProperties(entry) ? MOVIE : LIVE;
}

function hasLiveProperties({ attributes, url }: M3uEntry): boolean {
  return (
    LIVE_ATTRIBUTES.some((name) => attributes[name]) ||
    attributes.radio?.toLowerCase() === 'true' ||
    !HTTP_SCHEME_PATTERN.test(url)
  );
}
