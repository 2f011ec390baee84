import { findUrlCredentials, PASSWORD_PLACEHOLDER } from '../credentials';
import type { ContentKind, Credentials } from '../types';

/** `serverUrl` is a result of `normalizeServerUrl`. */
export type XtreamLogin = Credentials & { serverUrl: string };

const HTTP_URL_PATTERN = /^(https?:\/\/)(?:[^/?#]*@)?([^/?#]*)([^?#]*)/i;
const ENDPOINT_PATH_PATTERN =
  /\/(?:(?:get|player_api|panel_api|xmltv)\.php|playlist\/[^/]+\/[^/]+\/m3u).*/i;
const STREAM_PATH_PATTERN = /(?:\/(?:live|movie|series))?\/[^/]+\/[^/]+\/\d+(?:\.\w+)?$/;

/**
 * Keeps the scheme, host, port and subpath of `url`, and drops every part that can hold a password.
 * Returns `url` unchanged when it is not an HTTP URL.
 */
export function normalizeServerUrl(url: string): string {
  const [, scheme, host = '', path = ''] = HTTP_URL_PATTERN.exec(url.replace(/\s/g, '')) ?? [];
  if (!scheme) return url;
  const segments = path
    .replace(ENDPOINT_PATH_PATTERN, '')
    .replace(STREAM_PATH_PATTERN, '')
    .split('/')
    .filter(Boolean);
  return [`${scheme}${host}`.toLowerCase(), ...segments].join('/');
}

/** Returns the login in a link such as `get.php?username=U&password=P`, and null for other URLs. */
export function findLinkLogin(url: string): XtreamLogin | null {
  const credentials = ENDPOINT_PATH_PATTERN.test(url) ? findUrlCredentials(url) : null;
  return credentials?.username ? { serverUrl: normalizeServerUrl(url), ...credentials } : null;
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
