import union from 'lodash/union';

import type { EngineName } from '~/services/player';

import { ENGINE_NAMES, getEngineWith } from './engineCapabilities';

const PLATFORM_PROTOCOL_PATTERN = /^(?:https?:\/\/|file:)/i;
const SMOOTH_STREAMING_PATTERN = /\.isml?(?:\/|\/manifest[^/]*)?$/i;
// A path that ends in a bare stream id is an Xtream channel in raw MPEG-TS.
const IOS_UNSUPPORTED_PATH_PATTERN = /(?:\.(?:mkv|avi|ts|m2ts|mpe?g|flv|wmv|webm|mpd)|\/\d+)$/i;

/** Returns the engines that may be given `uri`, in the order in which to try them. */
export function listEngines(
  uri: string,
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
  return union([isUnsupported ? extendedEngine : preferredEngine], ENGINE_NAMES);
}
