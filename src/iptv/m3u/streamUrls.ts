import { PASSWORD_PLACEHOLDER } from '../credentials';
import type { ContentKind } from '../types';

export type StreamUrlInfo = {
  /** The first `live`, `movie` or `series` segment of the path, credentials aside. */
  pathKind: ContentKind | null;
  isVideoFile: boolean;
  /** The Xtream stream id, where the path holds the playlist's own credentials. */
  streamId: string | null;
  fileName: string;
};

const PATH_KIND_PATTERN = /\/(live|movie|series)\/(?!\{password\})/;
const SHORT_LIVE_PATH_PATTERN = /^\/[^/]+\/[^/]+\/\d+(?:\.ts|\.m3u8)?$/;
const VIDEO_FILE_PATTERN = /\.(?:mp4|mkv|avi)$/i;
const STREAM_FILE_PATTERN = /^(\d+)(?:\.\w+)?$/;
const PASSWORD_SEGMENT = `/${PASSWORD_PLACEHOLDER}`;

/** `maskedUrl` must have the password masked. */
export function parseStreamUrl(maskedUrl: string): StreamUrlInfo {
  const path = getUrlPath(maskedUrl);
  const fileNameIndex = path.lastIndexOf('/');
  const fileName = path.slice(fileNameIndex + 1);
  const hasOwnCredentials = path.endsWith(PASSWORD_SEGMENT, fileNameIndex);
  return {
    pathKind: getPathKind(path),
    isVideoFile: VIDEO_FILE_PATTERN.test(fileName),
    streamId: hasOwnCredentials ? (STREAM_FILE_PATTERN.exec(fileName)?.[1] ?? null) : null,
    fileName,
  };
}

// The `URL` polyfill is too slow for 300,000 entries, and throws on malformed hosts.
function getUrlPath(url: string): string {
  const pathIndex = url.indexOf('/', url.indexOf('://') + 3);
  if (pathIndex === -1) return '';
  // On Hermes, `includes` is several times faster than a pattern that finds nothing.
  const hasSuffix = url.includes('?') || url.includes('#');
  return url.slice(pathIndex, hasSuffix ? url.search(/[?#]/) : url.length);
}

function getPathKind(path: string): ContentKind | null {
  const match = PATH_KIND_PATTERN.exec(path);
  if (match?.index !== 0 && SHORT_LIVE_PATH_PATTERN.test(path)) return 'live';
  return (match?.[1] as ContentKind | undefined) ?? null;
}
