import * as z from 'zod/mini';

import { foldText } from '~/utils/text';

export const MAX_PLAYLIST_NAME_LENGTH = 40;

/** Each code selects a translated message. */
export type PlaylistFormErrorCode =
  'nameRequired' | 'nameTooLong' | 'nameTaken' | 'urlScheme' | 'urlInvalid';

export type PlaylistForm = { name: string; type: 'm3u'; m3uUrl: string };

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;

function createCheck(isValid: (value: string) => boolean, code: PlaylistFormErrorCode) {
  return z.refine<string>(isValid, { error: code });
}

function hasValidHost(url: string): boolean {
  try {
    return new URL(url).hostname !== '';
  } catch {
    return false;
  }
}

/** `takenNames` are the names of the other playlists. */
export function createPlaylistFormSchema(
  takenNames: string[]
): z.ZodMiniType<PlaylistForm, PlaylistForm> {
  const foldedNames = takenNames.map(foldText);
  return z.object({
    name: z.string().check(
      z.trim(),
      createCheck((name) => name !== '', 'nameRequired'),
      createCheck((name) => [...name].length <= MAX_PLAYLIST_NAME_LENGTH, 'nameTooLong'),
      createCheck((name) => !foldedNames.includes(foldText(name)), 'nameTaken')
    ),
    type: z.literal('m3u'),
    m3uUrl: z.string().check(
      z.trim(),
      createCheck((url) => HTTP_SCHEME_PATTERN.test(url), 'urlScheme'),
      createCheck(hasValidHost, 'urlInvalid')
    ),
  });
}
