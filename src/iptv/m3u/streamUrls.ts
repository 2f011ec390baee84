import { memoizeLast } from '~/utils/memoizeParser';

import { PASSWORD_PLACEHOLDER } from '../credentials';
import type { ContentKind } from '../types';

export type StreamUrlInfo = {
  /** The first `live`, `movie` or `series` segment of the path, credentials aside. */
  pathKind: ContentKind | null;
  /** True when any segment is a video file, as in `/a.mp4/index.m3u8`. */
  isVideoFile: boolean;
  /** True where the file name follows the playlist's own username and password. */
  hasOwnCredentials: boolean;
  fileName: string;
};

type Directory = Pick<StreamUrlInfo, 'pathKind' | 'isVideoFile' | 'hasOwnCredentials'> & {
  endsWithKind: boolean;
  canBeShortLivePath: boolean;
};

const PATH_KIND_PATTERN = /\/(live|movie|series)\/(?!\{password\})/;
// A channel's path can also be `/username/password/1.ts`.
const SHORT_LIVE_DIRECTORY_PATTERN = /^\/[^/]+\/[^/]+\/$/;
const SHORT_LIVE_FILE_PATTERN = /^\d+(?:\.ts|\.m3u8)?$/;
const VIDEO_FILE_PATTERN = /\.(?:mp4|mkv|avi|m4v|mov|webm)(?:\/|$)/i;
const STREAM_FILE_PATTERN = /^(\d+)(?:\.\w+)?$/;
const PASSWORD_SEGMENT = `/${PASSWORD_PLACEHOLDER}/`;

/** `directoryUrl` ends with the slash before the file name. Adjacent entries usually share it. */
const parseDirectoryUrl = memoizeLast((directoryUrl): Directory | null => {
  // The `URL` polyfill is too slow for 300,000 entries, and throws on malformed hosts.
  const pathIndex = directoryUrl.indexOf('/', directoryUrl.indexOf('://') + 3);
  if (pathIndex === -1) return null;
  const path = directoryUrl.slice(pathIndex);
  const kindMatch = PATH_KIND_PATTERN.exec(path);
  return {
    pathKind: (kindMatch?.[1] as ContentKind | undefined) ?? null,
    endsWithKind: kindMatch !== null && kindMatch.index + kindMatch[0].length === path.length,
    canBeShortLivePath: kindMatch?.index !== 0 && SHORT_LIVE_DIRECTORY_PATTERN.test(path),
    isVideoFile: VIDEO_FILE_PATTERN.test(path),
    hasOwnCredentials: path.endsWith(PASSWORD_SEGMENT),
  };
});

/** `maskedUrl` must have the password masked. */
export function parseStreamUrl(maskedUrl: string): StreamUrlInfo {
  // On Hermes, `includes` is several times faster than a pattern that finds nothing.
  const hasSuffix = maskedUrl.includes('?') || maskedUrl.includes('#');
  const url = hasSuffix ? maskedUrl.slice(0, maskedUrl.search(/[?#]/)) : maskedUrl;
  const fileNameIndex = url.lastIndexOf('/') + 1;
  const directory = parseDirectoryUrl(url.slice(0, fileNameIndex));
  if (!directory)
    return { pathKind: null, isVideoFile: false, hasOwnCredentials: false, fileName: '' };

  const fileName = url.slice(fileNameIndex);
  return {
    pathKind: getPathKind(directory, fileName),
    isVideoFile: directory.isVideoFile || VIDEO_FILE_PATTERN.test(fileName),
    hasOwnCredentials: directory.hasOwnCredentials,
    fileName,
  };
}

/** Returns the Xtream stream id. Other URLs end in numbers too, but those are not unique. */
export function findStreamId({ hasOwnCredentials, fileName }: StreamUrlInfo): string | null {
  return hasOwnCredentials ? (STREAM_FILE_PATTERN.exec(fileName)?.[1] ?? null) : null;
}

function getPathKind(directory: Directory, fileName: string): ContentKind | null {
  if (directory.canBeShortLivePath && SHORT_LIVE_FILE_PATTERN.test(fileName)) return 'live';
  const isKindUsername = directory.endsWithKind && fileName.startsWith(PASSWORD_PLACEHOLDER);
  return isKindUsername ? null : directory.pathKind;
}
