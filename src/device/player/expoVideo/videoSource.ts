import type { VideoSource } from 'expo-video';

import type { PlayerEngineProps, StreamSource } from '~/services/player';
import { encodeUrl } from '~/utils/urls';

const HTTP_PATTERN = /^https?:\/\//i;
const HLS_PATTERN = /[.=](?:m3u8?|hls)(?:$|[?&#]|-aapl)/i;
const SMOOTH_STREAMING_PATTERN = /\.isml?(?:\/manifest|\/?(?:$|[?#]))/i;

/** Returns null for RTSP, RTMP and Smooth Streaming: on Android they throw outside any `catch`. */
export function createVideoSource(
  { uri, headers }: StreamSource,
  nowPlaying: PlayerEngineProps['nowPlaying']
): VideoSource {
  const isHls = HLS_PATTERN.test(uri);
  if (!HTTP_PATTERN.test(uri) || (!isHls && SMOOTH_STREAMING_PATTERN.test(uri))) return null;
  return {
    uri: encodeUrl(uri),
    headers,
    // Android detects HLS only from a path that ends in `.m3u8`.
    contentType: isHls ? 'hls' : 'auto',
    ...(nowPlaying && { metadata: { title: nowPlaying.title, artist: nowPlaying.subtitle ?? '' } }),
  };
}
