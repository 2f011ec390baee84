import { encodeUrl, replaceUrlsWithFileNames } from './urls';

it.each([
  ['http://a/my list.m3u', 'http://a/my%20list.m3u'],
  ['http://a/?p=ş|x', 'http://a/?p=%C5%9F%7Cx'],
  ['http://a/?p=100%&q=%20', 'http://a/?p=100%25&q=%20'],
  ['http://[::1]:80/[a]', 'http://[::1]:80/%5Ba%5D'],
])('encodes %s', (url, expectedUrl) => {
  expect(encodeUrl(url)).toBe(expectedUrl);
});

it.each([
  ['http://a/live/deniz/secret/1.ts', '1.ts'],
  ['HTTPS://a/Deep%20Hush.mkv?token=a/b', 'Deep Hush.mkv'],
  ['News rtmp://a/deniz/secret/news|Cookie=a HD', 'News news HD'],
  ['http://deniz:secret@tv.example/', 'tv.example'],
  ['http://proxy/http%3A%2F%2Fa%2Fget.php%3Fpassword%3Dsecret', 'get.php'],
  ['live;News;http://a/deniz/secret/1.ts', 'live;News;1.ts'],
  ['tv.example:8080/deniz/secret/2.ts', '2.ts'],
  ['live;News;10.0.0.1/deniz/secret/2', 'live;News;2'],
  ['News tv.example/get.php?password=secret', 'News get.php'],
  ['AC/DC: Live', 'AC/DC: Live'],
  ['Kum H.264/AAC/5.1', 'Kum H.264/AAC/5.1'],
  ['Dr.Kum/Liman/Ada', 'Dr.Kum/Liman/Ada'],
])('reduces the URLs of %j to file names', (text, expected) => {
  expect(replaceUrlsWithFileNames(text)).toBe(expected);
});
