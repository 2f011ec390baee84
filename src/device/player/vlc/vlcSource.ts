import { Platform } from 'react-native';
import type { VLCPlayerSource } from 'react-native-vlc-media-player';

import type { StreamSource } from '~/services/player';
import { encodeUrl } from '~/utils/urls';

/** The decoder fields are Android's, and the typings omit them. It ignores one without the other. */
type VlcSource = VLCPlayerSource & { hwDecoderEnabled: 1; hwDecoderForced: 1 };

// libVLC has no option for any other request header.
const OPTION_NAMES_BY_HEADER = { 'User-Agent': 'http-user-agent', Referer: 'http-referrer' };

// Android drops the last option.
const FILLER_OPTION = '--no-video-title-show';

/** Returns a new object for each render: the library mutates it, and React freezes it. */
export function createVlcSource(
  { uri, headers }: StreamSource,
  startPositionSec: number
): VlcSource {
  // libVLC's log quotes the URL, which can hold a password.
  const options = ['--verbose=-1'];
  for (const [header, optionName] of Object.entries(OPTION_NAMES_BY_HEADER)) {
    if (headers[header]) options.push(`--${optionName}=${headers[header]}`);
  }
  if (startPositionSec > 0) options.push(`--start-time=${Math.floor(startPositionSec)}`);
  // The view has one surface of fixed size. Only this output letterboxes and draws subtitles on it.
  if (Platform.OS === 'android') options.push('--vout=gles2,none');

  return {
    uri: encodeUrl(uri),
    // Type 1 ignores `initOptions`.
    initType: 2,
    initOptions: [...options, FILLER_OPTION],
    hwDecoderEnabled: 1,
    // Unforced, libVLC decodes in software on devices that are not in its list.
    hwDecoderForced: 1,
  };
}
