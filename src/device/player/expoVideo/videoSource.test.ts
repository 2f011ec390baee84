import { createVideoSource } from './videoSource';

it.each([
  ['http://tv.example/live/1.m3u8?token=a', 'hls'],
  ['http://tv.example/play.php?id=1&output=m3u8', 'hls'],
  ['http://cdn.hls.example/m3u8/1.mp4', 'auto'],
  ['http://tv.example/live/1.ts', 'auto'],
])('gives %s the contentType %s', (uri, contentType) => {
  expect(createVideoSource({ uri, headers: {} }, null)).toMatchObject({ contentType });
});

it('encodes the URI and keeps the headers', () => {
  const source = { uri: 'http://tv.example/a b.mp4', headers: { 'User-Agent': 'Box/1' } };

  expect(createVideoSource(source, null)).toMatchObject({
    uri: 'http://tv.example/a%20b.mp4',
    headers: { 'User-Agent': 'Box/1' },
  });
});
