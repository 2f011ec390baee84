import { foldText, trimTrailing } from '~/utils/text';

import { addMissingScheme, isPortalUrl } from '../formUrls';

/** `generic` has a label such as "URL" that names no role. `other` is a shop, an app or a chat. */
export type AddressRole =
  'playlist' | 'server' | 'guide' | 'portal' | 'other' | 'generic' | 'unlabelled';

export type Address = { url: string; role: AddressRole; startIndex: number; endIndex: number };

const HOST = String.raw`(?:(?:\d{1,3}\.){3}\d{1,3}|(?:[a-z\d-]{1,63}\.){1,6}[a-z]{2,24})`;
const URL_TEXT = String.raw`[^\s<>"“”\u2190-\u2bff\ud83c-\ud83e]`;
const ADDRESS_PATTERN = new RegExp(
  String.raw`https?://${URL_TEXT}+|(?<![\w@./-])${HOST}(?::\d{2,5})?(?![\w@])(?:/${URL_TEXT}*)?`,
  'gi'
);
// Requires a scheme or a server's label, because the row "K.adi: 12345" has the same form.
const SPACED_PORT_PATTERN = new RegExp(
  String.raw`((?:https?://|(?:server|sunucu|host|dns|url) ?: ?)${HOST}) *: *(\d{2,5})(?![^\s/,])`,
  'gi'
);
const MAX_LABEL_LENGTH = 100;
const MAX_LABEL_WORD_COUNT = 4;

const ROLES_BY_URL: [AddressRole, RegExp][] = [
  ['guide', /\/xmltv\.php|\.xml(?:\.gz)?(?:$|\?)/i],
  ['playlist', /\/get\.php|[./=]m3u(?:8|_plus)?(?:$|[?&/])/i],
  ['other', /\/\/(?:t\.me|wa\.me|[\w.]*(?:whatsapp|apple|play\.google|youtube)\.com)\/|\.apk$/i],
];
// These match one folded word. Turkish and German words continue with suffixes.
const ROLES_BY_WORD: [AddressRole, RegExp][] = [
  ['guide', /^(?:epg|xmltv)$/],
  ['playlist', /^(?:m3u|playlist|liste|wiedergabeliste|senderliste)/],
  ['server', /^(?:server|sunucu|host|dns$|portal|xtream|api$|domain)/],
  [
    'other',
    /^(?:web|site|shop|store|magaza|support|destek|help|hilfe|renew|yenile|verlanger|download|indir|apk|guide|rehber|anleitung|tutorial|kurulum|setup|visit|client|kunden|musteri|pay|odeme|invoice)/,
  ],
];
const GENERIC_WORD_PATTERN = /^(?:url|link|add?res|baglanti|panel)/;

export function removeSpacesBeforePorts(text: string): string {
  return text.replace(SPACED_PORT_PATTERN, '$1:$2');
}

/** Lists the web addresses of `text`, each with the role that its form or its label gives it. */
export function listAddresses(text: string): Address[] {
  const addresses: Address[] = [];
  for (const { 0: match, index: startIndex } of text.matchAll(ADDRESS_PATTERN)) {
    const isEnclosed = /[(['*]/.test(text.charAt(startIndex - 1));
    // A link on its own is in no sentence, and its password can end with punctuation.
    const address = match === text ? match : trimTrailing(match, isEnclosed ? ".,;)]'*" : '.,;');
    const url = addMissingScheme(address.replaceAll('&amp;', '&'));
    const labelWords = listLabelWords(text.slice(addresses.at(-1)?.endIndex, startIndex));
    // A username such as `ali.veli` looks like a host.
    const isBareHost = !/[:/]/.test(match);
    if (isBareHost && match !== text && getLabelRole(labelWords.slice(0, 1)) === 'unlabelled')
      continue;
    const role = findUrlRole(url) ?? getLabelRole(labelWords);
    addresses.push({ url, role, startIndex, endIndex: startIndex + match.length });
  }
  return addresses;
}

/** Returns the last words of the last line that has any, nearest first. */
function listLabelWords(precedingText: string): string[] {
  const lines = foldText(precedingText.slice(-MAX_LABEL_LENGTH)).split('\n').reverse();
  const words = lines.find((line) => /[a-z]/.test(line))?.match(/[a-z\d]+/g) ?? [];
  return words.slice(-MAX_LABEL_WORD_COUNT).reverse();
}

function findUrlRole(url: string): AddressRole | undefined {
  return isPortalUrl(url) ? 'portal' : ROLES_BY_URL.find(([, pattern]) => pattern.test(url))?.[0];
}

function getLabelRole(words: string[]): AddressRole {
  for (const word of words) {
    const [role] = ROLES_BY_WORD.find(([, pattern]) => pattern.test(word)) ?? [];
    if (role) return role;
  }
  return words.some((word) => GENERIC_WORD_PATTERN.test(word)) ? 'generic' : 'unlabelled';
}
