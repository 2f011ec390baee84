import { parseStreamUrl } from './streamUrls';

it.each([
  ['/movie/deniz/{password}/1.mkv', 'movie'],
  ['/deniz/{password}/1.ts', 'live'],
  ['/movie/{password}/1.ts', 'live'],
  ['/movie/{password}?id=1', null],
  ['/play?path=/movie/1.mkv', null],
  ['', null],
])('reads the path %j as pathKind=%s', (path, expectedKind) => {
  expect(parseStreamUrl(`http://tv.example${path}`).pathKind).toBe(expectedKind);
});
