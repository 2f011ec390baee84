import { createVideoSource } from './videoSource';

it.each([
  ['http://tv.example/live/1.m3u8?token=a', 'hls'],
  ['http://tv.example/play.php?id=1&output=m3u8', 'hls'],
  ['http://tv.example/a.isml/index.m3u8', 'hls'],
  ['http://tv.example/a.ism/manifest(format=m3u8-aapl)', 'hls'],
  ['http://cdn.hls.example/m3u8/1.mp4', 'auto'],
  ['http://tv.ismail.example/live/1.ts', 'auto'],
])('gives %s the contentType %s', (uri, contentType) => {
  expect(createVideoSource({ uri, headers: {} }, null)).toMatchObject({ contentType });
});

it.each([
  'rtsp://tv.example/1',
  'rtmp://tv.example/live/1',
  'http://tv.example/a.isml/Manifest',
  'http://tv.example/a.ism?token=a',
])('returns null for %s', (uri) => {
  expect(createVideoSource({ uri, headers: {} }, null)).toBeNull();
});

it('encodes the URI and keeps the headers', () => {
  const source = { uri: 'http://tv.example/a b.mp4', headers: { 'User-Agent': 'Box/1' } };

  expect(createVideoSource(source, null)).toMatchObject({
    uri: 'http://tv.example/a%20b.mp4',
    headers: { 'User-Agent': 'Box/1' },
  });
});
