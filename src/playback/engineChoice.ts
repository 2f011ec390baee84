import union from 'lodash/union';

import type { EngineName, StreamSource } from '~/services/player';

import { ENGINE_NAMES, getEngineWith } from './engineCapabilities';

const PLATFORM_PROTOCOL_PATTERN = /^(?:https?:\/\/|file:)/i;
const SMOOTH_STREAMING_PATTERN = /\.isml?(?:\/|\/manifest[^/]*)?$/i;
// A path that ends in a bare stream id is an Xtream channel in raw MPEG-TS.
const IOS_UNSUPPORTED_PATH_PATTERN = /(?:\.(?:mkv|avi|ts|m2ts|mpe?g|flv|wmv|webm|mpd)|\/\d+)$/i;
const STANDARD_HEADERS = ['User-Agent', 'Referer'];

/** Returns the engines that may be given a source, in the order in which to try them. */
export function listEngines(
  { uri, headers }: StreamSource,
  preferredEngine: EngineName,
  platform: string
): EngineName[] {
  const [urlWithoutQuery = ''] = uri.split(/[?#]/, 1);
  const extendedEngine = getEngineWith('extendedFormats');
  // expo-video on Android lacks the modules for these protocols, and throws outside any catch.
  if (!PLATFORM_PROTOCOL_PATTERN.test(uri) || SMOOTH_STREAMING_PATTERN.test(urlWithoutQuery))
    return [extendedEngine];
  // The other engine stays in the list, because providers also serve HLS under these extensions.
  const isUnsupported = platform === 'ios' && IOS_UNSUPPORTED_PATH_PATTERN.test(urlWithoutQuery);
  if (isUnsupported) return union([extendedEngine], ENGINE_NAMES);
  const hasCustomHeader = Object.keys(headers).some((name) => !STANDARD_HEADERS.includes(name));
  return union([hasCustomHeader ? getEngineWith('customHeaders') : preferredEngine], ENGINE_NAMES);
}
