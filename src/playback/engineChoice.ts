import type { EngineName } from '~/services/player';

const HTTP_URL_PATTERN = /^https?:\/\//i;
const SMOOTH_STREAMING_PATTERN = /\.isml?(?:\/|\/manifest[^/]*)?$/i;
// A path that ends in a bare stream id is an Xtream channel in raw MPEG-TS.
const IOS_UNSUPPORTED_PATH_PATTERN = /(?:\.(?:mkv|avi|ts|m2ts|mpe?g|flv|wmv|webm|mpd)|\/\d+)$/i;

export function getOtherEngine(engine: EngineName): EngineName {
  return engine === 'native' ? 'alt' : 'native';
}

/** Returns the engines that may be given `uri`, in the order in which to try them. */
export function listEngines(
  uri: string,
  preferredEngine: EngineName,
  platform: string
): EngineName[] {
  const [urlWithoutQuery = ''] = uri.split(/[?#]/, 1);
  // expo-video on Android lacks the modules for these protocols, and throws outside any catch.
  if (!HTTP_URL_PATTERN.test(uri) || SMOOTH_STREAMING_PATTERN.test(urlWithoutQuery)) return ['alt'];
  // The native engine stays second, because providers also serve HLS under these extensions.
  const needsAltEngine = platform === 'ios' && IOS_UNSUPPORTED_PATH_PATTERN.test(urlWithoutQuery);
  const firstEngine = needsAltEngine ? 'alt' : preferredEngine;
  return [firstEngine, getOtherEngine(firstEngine)];
}
