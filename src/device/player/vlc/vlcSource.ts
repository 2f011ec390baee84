import type { VLCPlayerSource } from 'react-native-vlc-media-player';

import type { PlayerEngineProps, StreamSource } from '~/services/player';
import { encodeUrl } from '~/utils/urls';

/** The typings omit these fields. Android ignores one decoder field without the other. */
export type VlcSource = VLCPlayerSource & {
  mediaOptions: string[];
  hwDecoderEnabled: 1;
  hwDecoderForced: 1;
};

export type OpeningOptions = Pick<
  PlayerEngineProps,
  'startPositionSec' | 'audioDelayMs' | 'subtitleScalePercent'
>;

// libVLC has no option for any other request header.
const OPTION_NAMES_BY_HEADER = { 'User-Agent': 'http-user-agent', Referer: 'http-referrer' };

/** Returns a new object for each render: the library mutates it, and React freezes it. */
export function createVlcSource(
  { uri, headers }: StreamSource,
  { startPositionSec, audioDelayMs, subtitleScalePercent }: OpeningOptions,
  platform: string
): VlcSource {
  // libVLC's log quotes the URL, which can hold a password.
  const initOptions = ['--verbose=-1'];
  // The view has one surface of fixed size. Only this output letterboxes and draws subtitles on it.
  if (platform === 'android') initOptions.push('--vout=gles2,none');
  // The text renderer does not read media options.
  initOptions.push(`--sub-text-scale=${subtitleScalePercent}`);

  // libVLC would overwrite a user-agent in `initOptions` with its own.
  const mediaOptions = Object.entries(OPTION_NAMES_BY_HEADER)
    .filter(([header]) => headers[header])
    .map(([header, optionName]) => `:${optionName}=${headers[header]}`);
  if (startPositionSec > 0) mediaOptions.push(`:start-time=${Math.floor(startPositionSec)}`);
  if (audioDelayMs !== 0) mediaOptions.push(`:audio-desync=${audioDelayMs}`);

  return {
    uri: encodeUrl(uri),
    // Type 1 ignores `initOptions`.
    initType: 2,
    initOptions,
    mediaOptions,
    hwDecoderEnabled: 1,
    // Unforced, libVLC decodes in software on devices that are not in its list.
    hwDecoderForced: 1,
  };
}
