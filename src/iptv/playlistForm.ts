import { z } from 'zod';

import { foldText } from '~/utils/text';

import { normalizeName } from './names/normalizeName';
import { DEFAULT_TEXT_ENCODING } from './textEncodings';
import { findLinkLogin, normalizeServerUrl, type XtreamLogin } from './xtream/urls';

export const MAX_PLAYLIST_NAME_LENGTH = 40;

/** Each code selects a translated message. */
export type PlaylistFormErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'nameTaken'
  | 'urlRequired'
  | 'urlScheme'
  | 'urlInvalid'
  | 'usernameRequired'
  | 'passwordRequired'
  | 'userAgentInvalid';

/** An empty text selects the default. */
type AdvancedSettings = {
  userAgent: string;
  epgUrl: string;
  epgOffsetMinutes: number;
  textEncoding: string;
};

/** The editor's state. It keeps the fields of both types, so that switching types loses no text. */
export type PlaylistFormValues = XtreamLogin &
  AdvancedSettings & { name: string; type: 'api' | 'm3u'; m3uUrl: string };

/** A validated form. An API form can have the link that its login came from, for the editor. */
export type PlaylistForm = { name: string } & Partial<AdvancedSettings> &
  (({ type: 'api'; m3uUrl?: string } & XtreamLogin) | { type: 'm3u'; m3uUrl: string });

export const EMPTY_FORM_VALUES: PlaylistFormValues = {
  name: '',
  type: 'api',
  serverUrl: '',
  username: '',
  password: '',
  m3uUrl: '',
  userAgent: '',
  epgUrl: '',
  epgOffsetMinutes: 0,
  textEncoding: DEFAULT_TEXT_ENCODING,
};

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
// Mail and messaging apps add line breaks, zero-width characters and direction marks to copied text.
const INVISIBLE_CHARACTER_PATTERN = /[\t\r\n\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// OkHttp throws on any other character in a header value.
const HEADER_VALUE_PATTERN = /^[ -~]*$/;

const cleanText = (text: string) => text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
const cleanUrl = (url: string) =>
  cleanText(url).replace(HTTP_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());

/** Returns the login when the text of the server field is a whole link, such as a `get.php` link. */
export function findPastedLogin(serverUrl: string): XtreamLogin | null {
  return findLinkLogin(cleanUrl(serverUrl));
}

function cleanValues(values: PlaylistFormValues): PlaylistForm {
  const login = findPastedLogin(values.serverUrl) ?? {
    serverUrl: normalizeServerUrl(cleanUrl(values.serverUrl)),
    username: cleanText(values.username),
    password: cleanText(values.password),
  };
  return {
    ...values,
    ...login,
    name: normalizeName(values.name),
    m3uUrl: cleanUrl(values.m3uUrl),
    userAgent: cleanText(values.userAgent),
    epgUrl: cleanUrl(values.epgUrl),
  };
}

function createCheck(isValid: (value: string) => boolean, code: PlaylistFormErrorCode) {
  return z.refine<string>(isValid, { error: code });
}

function createRequiredCheck(code: PlaylistFormErrorCode) {
  return createCheck((value) => value !== '', code);
}

function hasValidHost(url: string): boolean {
  try {
    // A link that is pasted after a typed "http://" has a scheme as its host.
    return !['', 'http', 'https'].includes(new URL(url).hostname);
  } catch {
    return false;
  }
}

const optionalUrlSchema = z.string().check(
  createCheck((url) => url === '' || HTTP_SCHEME_PATTERN.test(url), 'urlScheme'),
  createCheck((url) => url === '' || hasValidHost(url), 'urlInvalid')
);
const urlSchema = optionalUrlSchema.check(createRequiredCheck('urlRequired'));

/** `takenNames` are the names of the other playlists. */
export function createPlaylistFormSchema(
  takenNames: string[]
): z.ZodType<PlaylistForm, PlaylistFormValues> {
  const foldedNames = takenNames.map(foldText);
  const sharedFields = {
    name: z.string().check(
      createRequiredCheck('nameRequired'),
      createCheck((name) => [...name].length <= MAX_PLAYLIST_NAME_LENGTH, 'nameTooLong'),
      createCheck((name) => !foldedNames.includes(foldText(name)), 'nameTaken')
    ),
    userAgent: z.optional(
      z.string().check(createCheck((text) => HEADER_VALUE_PATTERN.test(text), 'userAgentInvalid'))
    ),
    epgUrl: z.optional(optionalUrlSchema),
    epgOffsetMinutes: z.optional(z.int()),
    textEncoding: z.optional(z.string()),
  };
  return z.pipe(
    z.transform(cleanValues),
    z.discriminatedUnion('type', [
      z.object({
        ...sharedFields,
        type: z.literal('api'),
        serverUrl: urlSchema,
        username: z.string().check(createRequiredCheck('usernameRequired')),
        password: z.string().check(createRequiredCheck('passwordRequired')),
      }),
      z.object({ ...sharedFields, type: z.literal('m3u'), m3uUrl: urlSchema }),
    ])
  );
}
