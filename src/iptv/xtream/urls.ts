import dropRightWhile from 'lodash/dropRightWhile';

import { decodePercentEncoding } from '~/utils/text';

import { findUrlCredentials, PASSWORD_PLACEHOLDER } from '../credentials';
import type { ContentKind, Credentials } from '../types';

/** `serverUrl` is a result of `normalizeServerUrl`. */
export type XtreamLogin = Credentials & { serverUrl: string };

const HTTP_URL_PATTERN = /^(https?:\/\/)(?:[^/?#]*@)?([^/?#]*)([^?#]*)/i;
const ENDPOINT_PATH_PATTERN =
  /\/(?:(?:get|player_api|panel_api|xmltv)\.php|playlist\/[^/]+\/[^/]+\/m3u).*/i;
const STREAM_PATH_PATTERN = /(?:\/(?:live|movie|series))?\/[^/]+\/[^/]+\/\d+(?:\.\w+)?$/;
const STREAM_KIND_PATTERN = /^(?:live|movie|series|playlist)$/;
// A phone's keyboard adds a space after punctuation.
const SPACED_PUNCTUATION_PATTERN = / ?(:\/\/|[.:]) ?/g;
// The host without its last label, that label, the port and the path.
const SERVER_PARTS_PATTERN = /^(https?:\/\/(?:[^/:]*\.)?)([^/:]*)(:\d+)?(.*)$/s;
/** A shorter credential, such as `1` or `tv`, occurs in an address by chance. */
const MIN_EMBEDDED_CREDENTIAL_LENGTH = 4;

/**
 * Keeps the scheme, host, port and subpath of `url`, and drops every part that can hold a password.
 * Returns `url` unchanged when it is not an HTTP URL.
 */
export function normalizeServerUrl(url: string, { username, password }: Credentials): string {
  const compactUrl = url.replace(SPACED_PUNCTUATION_PATTERN, '$1');
  const [, scheme, host = '', path = ''] = HTTP_URL_PATTERN.exec(compactUrl) ?? [];
  if (!scheme) return url;
  const segments = path
    .replace(ENDPOINT_PATH_PATTERN, '')
    .replace(STREAM_PATH_PATTERN, '')
    .split('/')
    .filter(Boolean);

  // One part of `/username/password` suffices, because the other can be mistyped.
  const loginIndex = segments
    .map(decodePercentEncoding)
    .findIndex(
      (segment, index, texts) =>
        index + 1 < texts.length && (segment === username || texts[index + 1] === password)
    );
  const subpath =
    loginIndex === -1
      ? segments
      : dropRightWhile(segments.slice(0, loginIndex), (text) => STREAM_KIND_PATTERN.test(text));
  return [`${scheme}${host}`.toLowerCase(), ...subpath].join('/');
}

/**
 * Text that is pasted after an address becomes part of its path or its top-level domain. Cuts
 * `serverUrl` before the part that holds `credential`, and returns it unchanged when none does.
 */
export function removeEmbeddedCredential(serverUrl: string, credential: string): string {
  if (credential.length < MIN_EMBEDDED_CREDENTIAL_LENGTH) return serverUrl;
  const [, prefix = '', label = '', port = '', path = ''] =
    SERVER_PARTS_PATTERN.exec(serverUrl) ?? [];
  // `normalizeServerUrl` lowers the case of everything before the first slash.
  const lowerCaseCredential = credential.toLowerCase();
  const labelIndex = label.indexOf(lowerCaseCredential);
  if (labelIndex > 0 && prefix.endsWith('.')) return prefix + label.slice(0, labelIndex);
  const isInPath = decodePercentEncoding(path).toLowerCase().includes(lowerCaseCredential);
  return isInPath ? prefix + label + port : serverUrl;
}

/** Returns the login in a link such as `get.php?username=U&password=P`, and null for other URLs. */
export function findLinkLogin(url: string): XtreamLogin | null {
  const credentials = ENDPOINT_PATH_PATTERN.test(url) ? findUrlCredentials(url) : null;
  if (!credentials?.username) return null;
  return { serverUrl: normalizeServerUrl(url, credentials), ...credentials };
}

export function getApiUrl(
  { serverUrl, username, password }: XtreamLogin,
  parameters: Record<string, string | number> = {}
): string {
  const query = Object.entries({ username, password, ...parameters })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${serverUrl}/player_api.php?${query}`;
}

/** The inverse of `findLinkLogin`. */
export function getLinkUrl(login: XtreamLogin): string {
  return getApiUrl(login, { type: 'm3u_plus', output: 'ts' }).replace(
    '/player_api.php?',
    '/get.php?'
  );
}

/** A stream's URL is this prefix, its id and an extension. */
export function getMaskedStreamUrlPrefix(
  { serverUrl, username }: XtreamLogin,
  kind: ContentKind
): string {
  return `${serverUrl}/${kind}/${encodeURIComponent(username)}/${PASSWORD_PLACEHOLDER}/`;
}

export function getMaskedGuideUrl({ serverUrl, username }: XtreamLogin): string {
  return `${serverUrl}/xmltv.php?username=${encodeURIComponent(username)}&password=${PASSWORD_PLACEHOLDER}`;
}
