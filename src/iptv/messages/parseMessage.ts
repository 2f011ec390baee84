import {
  listAddresses,
  removeSpacesBeforePorts,
  type Address,
  type AddressRole,
} from './addresses';
import { findLabelledValues } from './labelledValues';
import { convertToLabelledLines } from './structuredLogins';
import { removeInvisibleCharacters } from '../formUrls';
import { findLinkLogin, normalizeServerUrl, type XtreamLogin } from '../xtream/urls';

/** What a provider's message states. A portal's address is the `serverUrl` when it has no other. */
export type ProviderMessage = Partial<XtreamLogin & { m3uUrl: string; epgUrl: string }>;

/** Longer text is truncated, which bounds the cost of every pattern. */
const MAX_MESSAGE_LENGTH = 10_000;

const EMPHASIS_PATTERN = /(?<!\S)(\*{1,2}|`{1,3}|\|\|)(\S(?:.{0,300}?\S)??)\1(?![^\s:,.])/g;
const WRAPPED_LINK_PATTERN = /^https?:\/\/\S+\?\S*(?:\n[^\s:]+)+$/i;
const UNLABELLED_LOGIN_PATTERN = /^(https?:\/\/[^\s/]+\/?|[\w.-]+:\d+\/?)\s+([^\s:]+)\s+(\S+)$/i;
// A link that a mail app has wrapped, and whose next line continues its query.
const WRAPPED_QUERY_PATTERN = /(\/get\.php\?\S*)\s(?=[^\s:]*&(?:type|output)=)/gi;
const BULLET = String.raw`(?:[^\w\s]+ )?`;
// Two lines of one word each, before or after a server's line. The digit tells them from a greeting.
const VALUE_LINES = String.raw`^${BULLET}([\w.-]+)\n${BULLET}((?=\S*\d)[^\s:]+)$`;
const SERVER_LINE = String.raw`^${BULLET}https?://[^\s/]+/?$`;
const UNLABELLED_LINES_PATTERN = new RegExp(
  String.raw`(?<=${SERVER_LINE}\n)${VALUE_LINES}|${VALUE_LINES}(?=\n${SERVER_LINE})`,
  'im'
);
// NFKC does not fold small capitals. They have no x.
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡxʏᴢ';
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const PORT_PATTERN = /^https?:\/\/[^/]+:\d+/i;
const PATH_PATTERN = /^https?:\/\/[^/]+\/./i;

/** Reads a login or link from a message in Turkish, English or German. Null when it has neither. */
export function parseMessage(rawText: string): ProviderMessage | null {
  const plainText = removeSpacesBeforePorts(convertToLabelledLines(cleanMessage(rawText)));
  const text = plainText.replace(UNLABELLED_LOGIN_PATTERN, '$1\nUser: $2\nPass: $3');
  const addresses = listAddresses(text);
  const source = readLinkSource(text, addresses) ?? readLabelledSource(text, addresses);
  if (!source) return null;
  // The guide of the login's own server is found without its address.
  const epgUrl = listUrls(addresses, 'guide').find((url) => !findLinkLogin(url));
  return { ...source, epgUrl };
}

function cleanMessage(rawText: string): string {
  const visibleText = removeInvisibleCharacters(rawText.slice(0, MAX_MESSAGE_LENGTH));
  // NFKC turns decorative letters, full-width colons and non-breaking spaces into plain ones.
  const text = visibleText
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^ -~]/g, (character) => LETTERS[SMALL_CAPITALS.indexOf(character)] ?? character)
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(WRAPPED_QUERY_PATTERN, '$1')
    .trim();
  return WRAPPED_LINK_PATTERN.test(text) && /\n.*[=&]/.test(text)
    ? text.replaceAll('\n', '')
    : text;
}

/** Returns the URLs of the first role, then those of the next. */
function listUrls(addresses: Address[], ...roles: AddressRole[]): string[] {
  return roles.flatMap((role) =>
    addresses.filter((address) => address.role === role).map(({ url }) => url)
  );
}

/** A link is exact where labels are not, and many messages name their server only there. */
function readLinkSource(text: string, addresses: Address[]): ProviderMessage | null {
  const playlistUrls = listUrls(addresses, 'playlist');
  const url = [...playlistUrls, ...addresses.map((address) => address.url)].find(findLinkLogin);
  const login = url && findLinkLogin(url);
  if (!login) return null;
  // An unencoded `&`, or a final period, ends the link's password early.
  const { password = '' } = findLabelledValues(text, addresses);
  const isLinkPasswordCut = password.startsWith(login.password) && text.includes(`=${password}`);
  return {
    ...login,
    password: isLinkPasswordCut ? password : login.password,
    m3uUrl: playlistUrls.includes(url) ? url : playlistUrls[0],
  };
}

function readLabelledSource(text: string, addresses: Address[]): ProviderMessage | null {
  const { port, ...labelledLogin } = findLabelledValues(text, addresses);
  const { username, password } = labelledLogin.password
    ? labelledLogin
    : (findUnlabelledLogin(text) ?? labelledLogin);
  const [playlistUrl] = listUrls(addresses, 'playlist');
  const [portalUrl] = listUrls(addresses, 'portal');
  const otherUrls = listUrls(addresses, 'generic', 'unlabelled');
  const [server] = [
    ...listUrls(addresses, 'server'),
    ...listUrls(addresses, 'generic', 'unlabelled', 'other').filter((url) =>
      PORT_PATTERN.test(url)
    ),
    ...otherUrls.filter((url) => !PATH_PATTERN.test(url)),
    ...listUrls(addresses, 'generic'),
  ];

  if (password) {
    // The server of a portal usually has the API too.
    const url = server ?? portalUrl?.split('/', 3).join('/');
    const serverUrl = url && normalizeServerUrl(url, { username: username ?? '', password });
    return { serverUrl: addPort(serverUrl, port), username, password, m3uUrl: playlistUrl };
  }
  if (playlistUrl) return { m3uUrl: playlistUrl };
  if (portalUrl) return { serverUrl: portalUrl };
  const m3uUrl = otherUrls.find((url) => PATH_PATTERN.test(url));
  if (m3uUrl && !username) return { m3uUrl };
  return server ? { serverUrl: addPort(server, port), username } : null;
}

function findUnlabelledLogin(text: string): Partial<XtreamLogin> | null {
  const [username, password] = UNLABELLED_LINES_PATTERN.exec(text)?.slice(1).filter(Boolean) ?? [];
  return password ? { username, password } : null;
}

function addPort(url: string | undefined, port: string | undefined): string | undefined {
  if (!url || !port || PORT_PATTERN.test(url)) return url;
  return url.replace(/^https?:\/\/[^/]+/i, `$&:${port}`);
}
