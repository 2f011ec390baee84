import type { VideoSource } from 'expo-video';

import type { PlayerEngineProps, StreamSource } from '~/services/player';
import { encodeUrl } from '~/utils/urls';

const HLS_PATTERN = /[.=](?:m3u8?|hls)(?:$|[?&#])/i;

export function createVideoSource(
  { uri, headers }: StreamSource,
  nowPlaying: PlayerEngineProps['nowPlaying']
): VideoSource {
  return {
    uri: encodeUrl(uri),
    headers,
    // Android detects HLS only from a path that ends in `.m3u8`.
    contentType: HLS_PATTERN.test(uri) ? 'hls' : 'auto',
    ...(nowPlaying && { metadata: { title: nowPlaying.title, artist: nowPlaying.subtitle ?? '' } }),
  };
}
