// Mail and messaging apps add zero-width characters and direction marks to copied text.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// A host that has a dot or a port. In `ftp://x` and `mailto:x`, no digit follows the colon.
const HOST_START_PATTERN = /^(?:\/\/)?(?=[^\s/:.]+(?:\.|:\d)|\[[\da-f:]+\])/i;
const PORTAL_URL_PATTERN =
  /^https?:\/\/[^?#]+\/(?:(?:c|stalker_portal)(?:\/+(?:index\.html?)?)?$|portal\.php)/i;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export function addMissingScheme(url: string): string {
  return url.replace(HOST_START_PATTERN, 'http://');
}

/** True for the address of a Stalker portal, which signs a set-top box in by its MAC address. */
export function isPortalUrl(url: string): boolean {
  return PORTAL_URL_PATTERN.test(url);
}
