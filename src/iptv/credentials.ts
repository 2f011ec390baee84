import countBy from 'lodash/countBy';
import escapeRegExp from 'lodash/escapeRegExp';
import mapValues from 'lodash/mapValues';

import { decodePercentEncoding, splitOnce } from '~/utils/text';

import type { Credentials } from './types';

export const PASSWORD_PLACEHOLDER = '{password}';
/** The password with a space for each `+`: a link does not show which of the two its `+` means. */
const SPACED_PASSWORD_PLACEHOLDER = `${PASSWORD_PLACEHOLDER}{spaced}`;

const USERINFO_PATTERN = /^([a-z]+:\/\/)([^/?#:]*):([^/?#]*)@/i;
const PLAYLIST_PATH_PATTERN = /\/playlist\/([^/?#]+)\/([^/?#]+)\/m3u/i;
// `/movie/U/P/1.mp4`, or a channel's short `/U/P/1.ts`, where a longer `U` is a token.
const STREAM_LOGIN_PATTERN =
  /^https?:\/\/[^/\s]+\/(?:(?:live|movie|series)\/([^/\s]+\/[^/\s]+)\/\d+\.\w+|([\w.~%-]{1,24}\/[\w.~%-]+)\/\d+(?:\.ts|\.m3u8)?)$/gim;

export type MaskPassword = (text: string) => string;

const replacePlusSigns = (text: string) => text.replaceAll('+', ' ');

/** Separates `user:password@` from `url`. */
export function splitUserinfo(url: string): { url: string; credentials: Credentials | null } {
  const [, , username = '', password] = USERINFO_PATTERN.exec(url) ?? [];
  if (!password) return { url, credentials: null };
  return {
    url: url.replace(USERINFO_PATTERN, '$1'),
    credentials: decodeCredentials(username, password),
  };
}

/** Reads the login from a playlist URL's query, `/playlist/U/P/m3u` path or userinfo. */
export function findUrlCredentials(url: string): Credentials | null {
  const [, query] = splitOnce(url, '?');
  // Providers paste a password into the link unencoded, so `+` is a space only beside an encoded `+`.
  const parameters = new URLSearchParams(/%2B/i.test(query) ? query : query.replaceAll('+', '%2B'));
  const password = parameters.get('password') ?? parameters.get('pass');
  if (password)
    return { username: parameters.get('username') ?? parameters.get('user') ?? '', password };

  const [, pathUsername, pathPassword] = PLAYLIST_PATH_PATTERN.exec(url) ?? [];
  if (pathUsername && pathPassword) return decodeCredentials(pathUsername, pathPassword);
  return splitUserinfo(url).credentials;
}

/** Reads the login from the start of an M3U file: the one that most of its streams have. */
export function findFileCredentials(text: string): Credentials | null {
  const streamCount = text.match(/^[a-z]+:\/\//gim)?.length ?? 0;
  const loginCounts = countBy(
    [...text.matchAll(STREAM_LOGIN_PATTERN)],
    (match) => match[1] ?? match[2]
  );
  const [login] = Object.entries(loginCounts).find(([, count]) => count * 2 > streamCount) ?? [];
  return login ? decodeCredentials(...splitOnce(login, '/')) : null;
}

/**
 * Returns a function that replaces the password with `PASSWORD_PLACEHOLDER` where it is the path
 * segment after the username, a whole query value or the userinfo. Other occurrences stay, because
 * a password can be `1` or `live`. Every text from a provider must pass through it exactly once.
 */
export function createPasswordMasker(credentials: Credentials | null): MaskPassword {
  if (!credentials) return escapePlaceholder;
  const replacePassword = createPasswordReplacer(credentials, PASSWORD_PLACEHOLDER);
  const maskPassword = (text: string) => replacePassword(escapePlaceholder(text));
  const { username, password } = credentials;
  if (!(username + password).includes('+')) return maskPassword;

  const replaceSpacedPassword = createPasswordReplacer(
    mapValues({ username, password }, replacePlusSigns),
    SPACED_PASSWORD_PLACEHOLDER
  );
  return (text) => replaceSpacedPassword(maskPassword(text));
}

function createPasswordReplacer(credentials: Credentials, placeholder: string): MaskPassword {
  const username = createEncodingPattern(credentials.username);
  const password = createEncodingPattern(credentials.password);
  const pattern = new RegExp(
    `(/${username}/)${password}(?=[/?#&]|$)|(=)${password}(?=[&#;]|$)|(//${username}:)${password}(?=@)` +
      // A proxy URL holds the provider's URL as an encoded query value.
      `|(%2[Ff]${username}%2[Ff]|%3[Dd])${password}(?=%2[Ff6]|&|$)`,
    'g'
  );
  const loginPath = `/${credentials.username}/${credentials.password}/`;
  const maskedLoginPath = `/${credentials.username}/${placeholder}/`;
  const hasSpace = credentials.password.includes(' ');
  const canHoldPassword = (text: string) =>
    text.includes(credentials.password) || text.includes('%') || (hasSpace && text.includes('+'));

  return (text) => {
    if (!canHoldPassword(text)) return text;
    // Most URLs hold the password once, in `loginPath`, and need no pattern.
    const index = text.indexOf(loginPath);
    if (index !== -1) {
      const maskedText =
        text.slice(0, index) + maskedLoginPath + text.slice(index + loginPath.length);
      if (!canHoldPassword(maskedText)) return maskedText;
    }
    return text.replace(pattern, `$1$2$3$4${placeholder}`);
  };
}

/** A playlist's own placeholder would send the password to any host that the playlist names. */
export function escapePlaceholder(text: string): string {
  return text.includes(PASSWORD_PLACEHOLDER)
    ? text.replaceAll(PASSWORD_PLACEHOLDER, encodeURIComponent(PASSWORD_PLACEHOLDER))
    : text;
}

export function unmaskPassword(text: string, password: string | null): string {
  if (password === null) return text;
  return text
    .replaceAll(SPACED_PASSWORD_PLACEHOLDER, encodeURIComponent(replacePlusSigns(password)))
    .replaceAll(PASSWORD_PLACEHOLDER, encodeURIComponent(password));
}

function decodeCredentials(username: string, password: string): Credentials {
  return { username: decodePercentEncoding(username), password: decodePercentEncoding(password) };
}

/** Returns a pattern that matches `value` with any of its characters percent-encoded. */
function createEncodingPattern(value: string): string {
  return Array.from(value, (character) => {
    const encodedPattern = Array.from(
      new TextEncoder().encode(character),
      (byte) => `%${byte.toString(16).padStart(2, '0')}`
    )
      .join('')
      .replace(/[a-f]/g, (digit) => `[${digit}${digit.toUpperCase()}]`);
    return `(?:${character === ' ' ? '[ +]' : escapeRegExp(character)}|${encodedPattern})`;
  }).join('');
}
