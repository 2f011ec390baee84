import upperFirst from 'lodash/upperFirst';

import { foldText } from '~/utils/text';

import { normalizeName } from './names/normalizeName';

export const MAX_PLAYLIST_NAME_LENGTH = 40;

const HOSTNAME_PATTERN = /\/\/(?:[^/?#]*@)?([^/?#:]*)/;
// The label before a top-level domain such as `.com` or `.com.tr`.
const DOMAIN_LABEL_PATTERN = /([^.]+?)(?:\.(?:com?|net|org|gen|web))?\.[a-z]+$/;

/** Returns "Example" for `http://tv.example.com.tr:8080`, and the host itself for an IP address. */
export function getProviderName(url: string): string {
  const [, hostname = ''] = HOSTNAME_PATTERN.exec(url.toLowerCase()) ?? [];
  return upperFirst(DOMAIN_LABEL_PATTERN.exec(hostname)?.[1] ?? hostname);
}

/** Shortens `name` to the limit, and numbers it when it is one of `takenNames`. */
export function createUniqueName(name: string, takenNames: string[]): string {
  const foldedNames = takenNames.map(foldText);
  const characters = [...normalizeName(name)];
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const baseName = characters.slice(0, MAX_PLAYLIST_NAME_LENGTH - suffix.length).join('');
    const uniqueName = baseName.trimEnd() + suffix;
    if (!foldedNames.includes(foldText(uniqueName))) return uniqueName;
  }
}
