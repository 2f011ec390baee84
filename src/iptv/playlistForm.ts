import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import type { FileLocation } from '~/services/files';
import { logErrorOnce } from '~/utils/diagnostics';
import { foldText } from '~/utils/text';

import { addMissingScheme, isPortalUrl, removeInvisibleCharacters } from './formUrls';
import { parseMessage } from './messages/parseMessage';
import { normalizeName } from './names/normalizeName';
import { MAX_PLAYLIST_NAME_LENGTH } from './playlistNames';
import { DEFAULT_TEXT_ENCODING } from './textEncodings';
import type { Credentials } from './types';
import {
  findLinkLogin,
  normalizeServerUrl,
  removeEmbeddedCredential,
  type XtreamLogin,
} from './xtream/urls';

/** Each code selects a translated message. */
export type PlaylistFormErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'nameTaken'
  | 'urlRequired'
  | 'urlScheme'
  | 'urlInvalid'
  | 'urlExtraText'
  | 'urlPortal'
  | 'fileRequired'
  | 'usernameRequired'
  | 'passwordRequired'
  | 'userAgentInvalid';

/** An empty text selects the default. */
type AdvancedSettings = {
  userAgent: string;
  epgUrl: string;
  epgOffsetMinutes: number;
  catchupOffsetMinutes: number;
  textEncoding: string;
};

/** An M3U file in the app's directories, with the login that its stream URLs hold. */
export type PlaylistFile = { location: FileLocation; credentials: Credentials | null };

/** The editor's state. It keeps the fields of every type, so that switching types loses no text. */
export type PlaylistFormValues = XtreamLogin &
  AdvancedSettings & {
    name: string;
    type: PlaylistForm['type'];
    m3uUrl: string;
    file: PlaylistFile | null;
  };

/** A validated form. An API form can have the link that its login came from, as a fallback. */
export type PlaylistForm = { name: string } & Partial<AdvancedSettings> &
  (
    | ({ type: 'api'; m3uUrl?: string } & XtreamLogin)
    | { type: 'm3u'; m3uUrl: string }
    | { type: 'file'; file: PlaylistFile | null }
  );

export const EMPTY_FORM_VALUES: PlaylistFormValues = {
  name: '',
  type: 'api',
  serverUrl: '',
  username: '',
  password: '',
  m3uUrl: '',
  file: null,
  userAgent: '',
  epgUrl: '',
  epgOffsetMinutes: 0,
  catchupOffsetMinutes: 0,
  textEncoding: DEFAULT_TEXT_ENCODING,
};

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
// user.db stores a server URL and a link's host, so neither may include the text of a message.
const HOSTNAME_PATTERN = /^(?:[\p{L}\p{N}._-]+|\[[\da-f:.]+\])$/iu;
const SERVER_URL_PATTERN = /^https?:\/\/[^\s/]*(?:\/[\p{L}\p{N}._~%/-]*)?$/u;
// OkHttp throws on any other character in a header value.
const HEADER_VALUE_PATTERN = /^[ -~]*$/;

const cleanText = (text: string) =>
  removeInvisibleCharacters(text)
    .replace(/[\t\r\n]/g, '')
    .trim();
const cleanUrl = (url: string) =>
  addMissingScheme(cleanText(url)).replace(HTTP_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());

/** Returns the API form for the login of a `get.php` link, and null for any other form. */
export function findApiForm(form: PlaylistForm): PlaylistForm | null {
  const login = form.type === 'm3u' && findLinkLogin(form.m3uUrl);
  // JSON is UTF-8, whatever the encoding of the link's text.
  return login ? { ...form, ...login, type: 'api', textEncoding: DEFAULT_TEXT_ENCODING } : null;
}

function cleanValues(enteredValues: PlaylistFormValues): PlaylistForm {
  // Save can be pressed while the server field has a typed link and the focus.
  const message = enteredValues.type === 'api' ? parseMessage(enteredValues.serverUrl) : null;
  const values =
    message?.m3uUrl && message.password ? { ...enteredValues, ...pickBy(message) } : enteredValues;
  const serverUrl = cleanUrl(values.serverUrl.replace(/\s+/g, ' '));
  const credentials = {
    username: cleanText(values.username),
    password: cleanText(values.password),
  };
  const login = findLinkLogin(serverUrl) ?? {
    ...credentials,
    serverUrl: normalizeServerUrl(serverUrl, credentials),
  };
  const m3uUrl = cleanUrl(values.m3uUrl);
  return {
    ...values,
    ...login,
    name: normalizeName(values.name),
    // The link of another login must not become this one's fallback.
    m3uUrl: values.type === 'm3u' || isEqual(findLinkLogin(m3uUrl), login) ? m3uUrl : '',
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
    const { hostname } = new URL(url);
    return HOSTNAME_PATTERN.test(hostname) && !['http', 'https'].includes(hostname);
  } catch (error) {
    logErrorOnce('parseFormUrl', error);
    return false;
  }
}

const optionalUrlSchema = z.string().check(
  createCheck((url) => url === '' || HTTP_SCHEME_PATTERN.test(url), 'urlScheme'),
  createCheck((url) => url === '' || hasValidHost(url), 'urlInvalid')
);
const urlSchema = optionalUrlSchema.check(
  createRequiredCheck('urlRequired'),
  createCheck((url) => !isPortalUrl(url), 'urlPortal')
);
const serverUrlSchema = z
  .string()
  .check(
    createCheck(
      (url) => !HTTP_SCHEME_PATTERN.test(url) || SERVER_URL_PATTERN.test(url),
      'urlExtraText'
    )
  )
  .pipe(urlSchema);

function hasNoPasswordInServerUrl({ serverUrl, password }: XtreamLogin): boolean {
  return removeEmbeddedCredential(serverUrl, password) === serverUrl;
}

export function createNameSchema(takenNames: string[]): z.ZodString {
  const foldedNames = takenNames.map(foldText);
  return z.string().check(
    createRequiredCheck('nameRequired'),
    createCheck((name) => [...name].length <= MAX_PLAYLIST_NAME_LENGTH, 'nameTooLong'),
    createCheck((name) => !foldedNames.includes(foldText(name)), 'nameTaken')
  );
}

/** `takenNames` are the names of the other playlists. */
export function createPlaylistFormSchema(
  takenNames: string[]
): z.ZodType<PlaylistForm, PlaylistFormValues> {
  const sharedFields = {
    name: createNameSchema(takenNames),
    userAgent: z.optional(
      z.string().check(createCheck((text) => HEADER_VALUE_PATTERN.test(text), 'userAgentInvalid'))
    ),
    epgUrl: z.optional(optionalUrlSchema),
    epgOffsetMinutes: z.optional(z.int()),
    catchupOffsetMinutes: z.optional(z.int()),
    textEncoding: z.optional(z.string()),
  };
  return z.pipe(
    z.transform(cleanValues),
    z.discriminatedUnion('type', [
      z
        .object({
          ...sharedFields,
          type: z.literal('api'),
          serverUrl: serverUrlSchema,
          username: z.string().check(createRequiredCheck('usernameRequired')),
          password: z.string().check(createRequiredCheck('passwordRequired')),
          m3uUrl: z.optional(z.string()),
        })
        .refine(hasNoPasswordInServerUrl, { path: ['serverUrl'], error: 'urlExtraText' }),
      z.object({ ...sharedFields, type: z.literal('m3u'), m3uUrl: urlSchema }),
      z.object({
        ...sharedFields,
        type: z.literal('file'),
        file: z.custom<PlaylistFile | null>((file) => file !== null, 'fileRequired'),
      }),
    ])
  );
}
