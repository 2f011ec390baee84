import { isDownloadable } from './downloadItem';

it.each([
  ['http://tv.example/movie/1.mkv', null, true],
  ['https://tv.example/play/1?list=a.m3u8', null, true],
  ['http://tv.example/movie/1.M3U8?token=a', null, false],
  ['http://tv.example/movie/1.mpd', null, false],
  ['rtmp://tv.example/movie/1.mp4', null, false],
  ['http://tv.example/movie/1.mp4', { hasDrm: true }, false],
])('isDownloadable of %s with streamOptions=%j is %s', (streamUrl, streamOptions, expected) => {
  expect(isDownloadable({ streamUrl, streamOptions })).toBe(expected);
});
