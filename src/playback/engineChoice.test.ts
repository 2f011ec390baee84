import { listEngines } from './engineChoice';

const listUriEngines = (uri, ...options) => listEngines({ uri, headers: {} }, ...options);

it.each([
  ['native', ['native', 'alt']],
  ['alt', ['alt', 'native']],
])('starts HLS on preferredEngine=%s', (preferredEngine, expectedEngines) => {
  expect(listUriEngines('http://tv.example/1.m3u8', preferredEngine, 'ios')).toEqual(
    expectedEngines
  );
});

it.each([
  ['ios', '/movie/1.MKV', 'alt'],
  ['ios', '/movie/1.avi?token=a.mp4', 'alt'],
  ['ios', '/live/user/secret/1.ts', 'alt'],
  ['ios', '/user/secret/101', 'alt'],
  ['ios', '/movie/1.mp4?name=a.mkv', 'native'],
  ['ios', '/news.isml/index.m3u8', 'native'],
  ['android', '/movie/1.mkv', 'native'],
  ['android', '/live/user/secret/1.ts', 'native'],
])('on %s, starts %s on %s', (platform, path, expectedEngine) => {
  expect(listUriEngines(`http://tv.example${path}`, 'native', platform)[0]).toBe(expectedEngine);
});

it.each([
  'rtsp://tv.example/1',
  'rtmp://tv.example/live/a',
  'http://tv.example/news.isml/Manifest',
  'http://tv.example/news.ism/Manifest(filter=a)',
])('gives %s only to the alternate engine', (uri) => {
  expect(listUriEngines(uri, 'native', 'android')).toEqual(['alt']);
});

it.each([
  ['android', 'file:///downloads/1.mkv', ['native', 'alt']],
  ['ios', 'file:///downloads/1.mp4', ['native', 'alt']],
  ['ios', 'file:///downloads/1.mkv', ['alt', 'native']],
])('on %s, gives %s to both engines', (platform, uri, expectedEngines) => {
  expect(listUriEngines(uri, 'native', platform)).toEqual(expectedEngines);
});

it.each([
  ['Cookie', '1.m3u8', 'native'],
  ['Origin', '1.m3u8', 'native'],
  ['Referer', '1.m3u8', 'alt'],
  ['Cookie', '1.mkv', 'alt'],
])('with VLC preferred on iOS and a %s header, starts %s on %s', (header, fileName, expected) => {
  const source = { uri: `http://tv.example/${fileName}`, headers: { [header]: 'a' } };

  expect(listEngines(source, 'alt', 'ios')[0]).toBe(expected);
});
