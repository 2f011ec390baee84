import { encodeUrl } from './urls';

it.each([
  ['http://a/my list.m3u', 'http://a/my%20list.m3u'],
  ['http://a/?p=ş|x', 'http://a/?p=%C5%9F%7Cx'],
  ['http://a/?p=100%&q=%20', 'http://a/?p=100%25&q=%20'],
  ['http://[::1]:80/[a]', 'http://[::1]:80/%5Ba%5D'],
])('encodes %s', (url, expectedUrl) => {
  expect(encodeUrl(url)).toBe(expectedUrl);
});
