import pickBy from 'lodash/pickBy';

import { parseMessage, type ProviderMessage } from './parseMessage';
import type { PlaylistFormValues } from '../playlistForm';
import { getLinkUrl } from '../xtream/urls';

/** Returns the message that an edit of a field has inserted, and null for that field's own value. */
export function findPastedMessage(
  fieldName: keyof PlaylistFormValues,
  previousText: string,
  text: string
): ProviderMessage | null {
  // TextInput has no paste event. A keystroke changes the length by one.
  if (Math.abs(text.length - previousText.length) === 1) return null;
  const insertedText = getInsertedText(previousText, text).trim();
  // A guide's address can hold a login too.
  if (fieldName === 'epgUrl' && !/\s|\/get\.php/.test(insertedText)) return null;
  const message = parseMessage(insertedText);
  if (!message) return null;

  const { serverUrl, username, password, m3uUrl } = message;
  if (username && password) return message;
  const isAddressField = fieldName === 'serverUrl' || fieldName === 'm3uUrl';
  const hasLabel = /:\s|\shttps?:/i.test(insertedText);
  const isMisplacedUrl = !isAddressField && /^https?:/i.test(insertedText);
  const isLinkInServerField = fieldName === 'serverUrl' && /m3u/i.test(m3uUrl ?? '');
  return (serverUrl || m3uUrl || password) && (hasLabel || isMisplacedUrl || isLinkInServerField)
    ? message
    : null;
}

/** Returns all of `text` when it has replaced `previousText`, or continues an address. */
function getInsertedText(previousText: string, text: string): string {
  for (let index = 0; index <= previousText.length; index++) {
    const suffix = previousText.slice(index);
    if (!text.startsWith(previousText.slice(0, index))) break;
    if (!text.endsWith(suffix)) continue;
    const insertedText = text.slice(index, text.length - suffix.length);
    return /^[/?&:]/.test(insertedText) ? text : insertedText;
  }
  return text;
}

/** A login selects the API, which sends less data and has catch-up, unless `keepsLinkType` is set. */
export function getFormChanges(
  message: ProviderMessage,
  { keepsLinkType }: { keepsLinkType: boolean }
): Partial<PlaylistFormValues> {
  const { serverUrl, username, password, m3uUrl } = message;
  const values = pickBy(message);
  if (!(serverUrl && username && password)) return { ...values, type: m3uUrl ? 'm3u' : 'api' };
  return keepsLinkType
    ? { ...values, type: 'm3u', m3uUrl: m3uUrl ?? getLinkUrl({ serverUrl, username, password }) }
    : { ...values, type: 'api', m3uUrl: m3uUrl ?? '' };
}
