import { createPlaylistFormSchema, EMPTY_FORM_VALUES } from './playlistForm';

const LOGIN = { serverUrl: 'http://tv.example:8080', username: 'deniz', password: 'secret' };

function parseForm(values) {
  const form = { ...EMPTY_FORM_VALUES, ...LOGIN, name: 'Home', ...values };
  return createPlaylistFormSchema(['Yazlık']).safeParse(form);
}

it.each([
  ' http://tv.example:8080\n',
  'HTTP://TV.Example:8080',
  'tv.example:8080',
  '//tv.example:8080/',
  'http://tv.example:8080/',
  'http:// tv.example :8080',
  '\u200ehttp://tv.example:8080\u200b',
  'http://tv.example:8080/player_api.php',
  'http://tv.example:8080//player_api.php?',
  'http://tv.example:8080/get.php?type=m3u_plus',
])('saves the server URL %j as its origin', (serverUrl) => {
  expect(parseForm({ serverUrl }).data.serverUrl).toBe('http://tv.example:8080');
});

it('keeps the subpath of a server URL', () => {
  const { data } = parseForm({ serverUrl: 'https://tv.example/Panel/player_api.php' });

  expect(data.serverUrl).toBe('https://tv.example/Panel');
});

it.each([
  'http://deniz:secret@tv.example:8080',
  'http://tv.example:8080/?password=secret',
  'http://tv.example:8080/live/deniz/secret/12.ts',
  'http://tv.example:8080/deniz/secret/12',
  'http://tv.example:8080/deniz/secret',
  'http://tv.example:8080/live/deniz/secret/',
  'http://tv.example:8080/deniz/sec#ret',
  'http://tv.example:8080/Deniz/secret/playlist.m3u',
])('removes the password from the server URL %s', (serverUrl) => {
  expect(parseForm({ serverUrl }).data.serverUrl).toBe('http://tv.example:8080');
});

it.each([
  'http://tv.example:8080/get.php?username=ada&password=p%26ss&type=m3u_plus&output=ts',
  ' HTTP://tv.example:8080/player_api.php?password=p%26ss&username=ada\n',
  'http://tv.example:8080/playlist/ada/p%26ss/m3u_plus',
  'http://tv.example:8080/get.php?username=ada&password=p%26ss\nExpires on 1 May',
  'http://tv.example:8080 Password: p&ss http://tv.example:8080/get.php?username=ada&password=p%26ss',
])('takes the whole login from the link %j', (serverUrl) => {
  expect(parseForm({ serverUrl }).data).toMatchObject({
    serverUrl: 'http://tv.example:8080',
    username: 'ada',
    password: 'p&ss',
  });
});

it('trims the credentials and keeps their inner characters', () => {
  expect(parseForm({ username: ' a&b ', password: 'p/ %20#?+\n' }).data).toMatchObject({
    username: 'a&b',
    password: 'p/ %20#?+',
  });
});

it('accepts an M3U URL without a file extension, and keeps the case of its path', () => {
  const { data } = parseForm({ type: 'm3u', m3uUrl: 'HTTPS://lists.example/raw/Ab1 ' });

  expect(data.m3uUrl).toBe('https://lists.example/raw/Ab1');
});

it.each([
  { type: 'api', m3uUrl: 'ftp://x' },
  { type: 'm3u', m3uUrl: 'http://lists.example', serverUrl: 'ftp://x', password: '' },
])('ignores the fields of the other type in a form of type $type', (values) => {
  expect(parseForm(values).success).toBe(true);
});

it('counts the characters of a name, not its UTF-16 units', () => {
  expect(parseForm({ name: '📺'.repeat(40) }).success).toBe(true);
});

it.each([
  ['name', ' ', 'nameRequired'],
  ['name', 'a'.repeat(41), 'nameTooLong'],
  ['name', ' YAZLIK', 'nameTaken'],
  ['serverUrl', '', 'urlRequired'],
  ['serverUrl', 'ftp://x', 'urlScheme'],
  ['serverUrl', 'ftp://tv.example', 'urlScheme'],
  ['serverUrl', 'mailto:ada@tv.example', 'urlScheme'],
  ['serverUrl', 'http://tv.example:8080/c/', 'urlPortal'],
  ['serverUrl', 'tv.example/stalker_portal/c/index.html', 'urlPortal'],
  ['serverUrl', 'http://', 'urlInvalid'],
  ['serverUrl', 'http://tv.example:port', 'urlInvalid'],
  ['serverUrl', 'http://http://tv.example', 'urlInvalid'],
  ['serverUrl', 'http://tv.example&password=other', 'urlInvalid'],
  ['serverUrl', 'http://tv.example:8080 Username: deniz Password: secret', 'urlExtraText'],
  ['serverUrl', 'http://tv.example/ Şifre: other', 'urlExtraText'],
  ['serverUrl', 'http://tv.example\ndeniz\nother', 'urlExtraText'],
  ['serverUrl', 'http://tv.exampledenizsecret', 'urlExtraText'],
  ['serverUrl', 'http://tv.example/deniz-secret', 'urlExtraText'],
  ['username', ' ', 'usernameRequired'],
  ['password', '', 'passwordRequired'],
  ['userAgent', 'Oynatıcı', 'userAgentInvalid'],
  ['epgUrl', 'ftp://guide', 'urlScheme'],
])('rejects the %s %j with %s', (fieldName, value, expectedCode) => {
  const { error } = parseForm({ [fieldName]: value });

  expect(error.issues[0]).toMatchObject({ path: [fieldName], message: expectedCode });
});

it.each([
  ['http://demo.example', 'demo'],
  ['http://tv.example:8080', '8080'],
  ['http://tv.example/iptv', 'tv'],
  ['http://[2001:db8::1]:8080', '2001'],
  ['http://yayın.example', 'secret'],
])('accepts the server URL %s with the password %s', (serverUrl, password) => {
  expect(parseForm({ serverUrl, password }).data.serverUrl).toBe(serverUrl);
});

it('adds the scheme to an M3U link', () => {
  expect(parseForm({ type: 'm3u', m3uUrl: '192.168.1.9:9981/c/tv.m3u' }).data.m3uUrl).toBe(
    'http://192.168.1.9:9981/c/tv.m3u'
  );
});

it('names a portal address in the M3U field', () => {
  const { error } = parseForm({ type: 'm3u', m3uUrl: 'http://tv.example/c/' });

  expect(error.issues[0].message).toBe('urlPortal');
});

describe('the link of an API form', () => {
  const m3uUrl = 'http://tv.example:8080/get.php?username=deniz&password=secret';

  it('stays while it has the same login', () => {
    expect(parseForm({ m3uUrl }).data.m3uUrl).toBe(m3uUrl);
  });

  it('is dropped after an edit of the login', () => {
    expect(parseForm({ m3uUrl, password: 'renewed' }).data.m3uUrl).toBe('');
  });
});
