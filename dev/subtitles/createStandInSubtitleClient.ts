import { createSubtitleClient } from '~/api/subtitleClient';
import type { SubtitleClient } from '~/services/subtitles';

import { SUBTITLE_API_KEY } from './accounts';

/** Returns the real client, pointed at the stand-in server at `origin`. */
export function createStandInSubtitleClient(origin: string): SubtitleClient {
  return createSubtitleClient({ apiKey: SUBTITLE_API_KEY, getOrigin: () => origin });
}
