import {
  createPasswordMasker,
  findFileCredentials,
  findUrlCredentials,
  unmaskPassword,
} from './credentials';

it.each([
  'http://a/get.php?username=deniz&password=p%26ss',
  'http://a/list?user=deniz&pass=p%26ss',
  'http://a/playlist/deniz/p%26ss/m3u_plus',
  'http://deniz:p%26ss@a/list.m3u',
])('finds the login in %s', (url) => {
  expect(findUrlCredentials(url)).toEqual({ username: 'deniz', password: 'p&ss' });
});

it('finds no login in a link without one', () => {
  expect(findUrlCredentials('http://a/list.m3u?token=1')).toBeNull();
});

it.each([
  ['1', 'http://a1/live/deniz/1/1.ts', 'http://a1/live/deniz/{password}/1.ts'],
  ['live', 'http://a/live/deniz/live/1.ts', 'http://a/live/deniz/{password}/1.ts'],
  ['p&ş', 'http://a/deniz/p%26%c5%9F/1', 'http://a/deniz/{password}/1'],
  ['abc', 'http://a/?p=abc&q=abcd', 'http://a/?p={password}&q=abcd'],
  ['abc', 'http://deniz:abc@a/abc', 'http://deniz:{password}@a/abc'],
  ['abc', 'http://b/?url=a%2Fdeniz%2Fabc%2F1', 'http://b/?url=a%2Fdeniz%2F{password}%2F1'],
])('masks password %j by position in %s', (password, url, expectedUrl) => {
  expect(createPasswordMasker({ username: 'deniz', password })(url)).toBe(expectedUrl);
});

it('percent-encodes the password that it restores', () => {
  expect(unmaskPassword('http://a/deniz/{password}/1', '$&/#')).toBe(
    'http://a/deniz/%24%26%2F%23/1'
  );
});

it.each(['p+ss', 'p%2Bss'])('reads the password %s of a link with its plus sign', (text) => {
  expect(findUrlCredentials(`http://a/get.php?username=deniz&password=${text}`).password).toBe(
    'p+ss'
  );
});

it.each([{ username: 'deniz', password: 'secret' }, null])(
  'percent-encodes a literal placeholder for credentials=%j',
  (credentials) => {
    expect(createPasswordMasker(credentials)('http://b/{password}?p={password}')).toBe(
      'http://b/%7Bpassword%7D?p=%7Bpassword%7D'
    );
  }
);

describe.each([
  ['Zx9+ev', 'Zx9%2Bev'],
  ['Zx9+ev', 'Zx9%20ev'],
  ['Zx9+ev%2B', 'Zx9%20ev%2B'],
])('a link with password=%s whose streams have %s', (linkPassword, streamPassword) => {
  const credentials = findUrlCredentials(`http://h/get.php?username=u&password=${linkPassword}`);
  const streamUrl = `http://h/live/u/${streamPassword}/1.ts`;
  const maskedUrl = createPasswordMasker(credentials)(streamUrl);

  it('has the password masked', () => {
    expect(maskedUrl).not.toContain('Zx9');
  });

  it('restores the URL as the provider wrote it', () => {
    expect(unmaskPassword(maskedUrl, credentials.password)).toBe(streamUrl);
  });
});

it.each([
  [
    'http://h/deniz/p%26ss/1\r\nhttp://h/movie/deniz/p%26ss/2.mkv',
    { username: 'deniz', password: 'p&ss' },
  ],
  ['http://a/hls/news/1.m3u8\nhttp://b/index.m3u8\nhttp://c/index.m3u8', null],
])('reads the login that most streams of the file %j have', (text, expected) => {
  expect(findFileCredentials(text)).toEqual(expected);
});
