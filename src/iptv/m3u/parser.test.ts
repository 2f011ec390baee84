import { parseM3uChunks, parseM3uLines } from '../../../test/parseM3u';
import { DEFAULT_IMPORT_LIMITS } from '../limits';

const STREAM_URL = 'http://tv.example/1.ts';

const parseEntry = (...lines) => parseM3uLines(...lines, STREAM_URL).entries[0];

it.each([
  ['#EXTINF:-1,Bread, Salt and "Tea"', 'Bread, Salt and "Tea"'],
  ['#EXTINF:-1 group-title="A, B",Title', 'Title'],
  ['#EXTINF:-1 tvg-name="Fallback",', 'Fallback'],
  ['#EXTINF:-1,tvg-id="a",Title', 'Title'],
  ['#EXTINF:-1,E=mc2', 'E=mc2'],
  ['#extinf:-1,Title', 'Title'],
  ['#EXTINF:-1 tvg-name="Say "Hi", Ada" group-title="A",Say "Hi", Ada', 'Say "Hi", Ada'],
  ['#EXTINF:-1 group-title="A" tvg-name="Say "Hi", Ada",Say "Hi", Ada', 'Say "Hi", Ada'],
  ['#EXTINF:-1 group-title="A" tvg-name="12" Vinyl",12" Vinyl', '12" Vinyl'],
  ['#EXTINF:-1 group-title="A" tvg-shift=1,Say "Hi", Ada', 'Say "Hi", Ada'],
  ["#EXTINF:-1 tvg-name='Ada's Show',", "Ada's Show"],
])('reads the name of %s', (line, expectedName) => {
  expect(parseEntry(line).name).toBe(expectedName);
});

it.each([
  '#EXTINF:-1 group-title="News",A',
  "#EXTINF:-1 group-title='News',A",
  '#EXTINF:-1 group-title=News,A',
  '#EXTINF:-1\u00a0group-title="News",A',
  '#EXTINF:-1 GROUP-TITLE="News",A',
  '#EXTINF:-1 group-title="News,A',
  '#EXTINF:-1\tgroup-title=" News ",A',
  '#EXTINF:-1 tvg-id="a group-title="News",A',
  '#EXTINF:-1 tvg-logo="http://a/?b=" group-title="News",A',
  '#EXTINF:-1 tvg-name="12", Vinyl" group-title="News",12", Vinyl',
  '#EXTINF:-1 tvg-name=""Hi"" group-title="News",A',
  '#EXTINF:-1 tvg-id="a"group-title="News" ,A',
  '#EXTINF:-1 tvg-id="a" hidden group-title="News",A',
  '#EXTINF:-1 tvg-id = "a" group-title  =  "News",A',
  '#EXTINF:-1 tvg-id= group-title = News,A',
  '#EXTINF:-1 tvg-id=“a b” group-title=“News”,A',
])('reads the group of %s', (line) => {
  expect(parseEntry(line).group).toBe('News');
});

it('applies an #EXTGRP before #EXTINF to all following entries', () => {
  const { entries } = parseM3uLines(
    '#EXTGRP:News',
    '#EXTINF:-1,A',
    STREAM_URL,
    '#EXTINF:-1,B',
    STREAM_URL
  );

  expect(entries.map(({ group }) => group)).toEqual(['News', 'News']);
});

it('applies an #EXTGRP after #EXTINF to that entry only', () => {
  const { entries } = parseM3uLines(
    '#EXTINF:-1,A',
    '#EXTGRP:News',
    STREAM_URL,
    '#EXTINF:-1,B',
    STREAM_URL
  );

  expect(entries.map(({ group }) => group)).toEqual(['News', '']);
});

it.each([
  ['#EXTVLCOPT:http-user-agent=Box/1', { 'User-Agent': 'Box/1' }],
  ['#EXTVLCOPT:http-referrer=http://a/?b=c', { Referer: 'http://a/?b=c' }],
  ['#EXTVLCOPT:network-caching=1000', null],
  ['#EXTHTTP:{"cookie":"a=1"}', { Cookie: 'a=1' }],
  ['#EXTHTTP:{"Origin":"a\\r\\nHost: b"}', { Origin: 'aHost: b' }],
  ['#EXTHTTP:{broken', null],
])('reads the headers of %s', (directive, expectedHeaders) => {
  expect(parseEntry('#EXTINF:-1,A', directive).headers).toEqual(expectedHeaders);
});

it('lets the headers after a pipe override #EXTVLCOPT', () => {
  const { entries } = parseM3uLines(
    '#EXTINF:-1,A',
    '#EXTVLCOPT:http-user-agent=Old',
    `${STREAM_URL}|User-Agent=New%2F1`
  );

  expect(entries).toMatchObject([{ url: STREAM_URL, headers: { 'User-Agent': 'New/1' } }]);
});

it('flags an entry that has a licence property as DRM', () => {
  expect(
    parseEntry('#KODIPROP:inputstream.adaptive.license_type=clearkey', '#EXTINF:-1,A').hasDrm
  ).toBe(true);
});

it('counts an entry without a URL as skipped', () => {
  expect(parseM3uLines('#EXTINF:-1,A', 'coming soon', '#EXTINF:-1,B', STREAM_URL)).toMatchObject({
    entries: [{ name: 'B' }],
    skippedCount: 1,
  });
});

it.each([
  ['#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n0.ts', 'hls-manifest'],
  [`<html>\n${STREAM_URL}\n</html>`, 'invalid-format'],
  ['{"error":"denied"}', 'invalid-format'],
  ['Access denied', 'invalid-format'],
])('rejects %j as %s', (text, code) => {
  expect(() => parseM3uLines(text)).toThrow(expect.objectContaining({ code }));
});

it('rejects a line that exceeds maxLineLength across chunks', () => {
  const limits = { ...DEFAULT_IMPORT_LIMITS, maxLineLength: 10 };

  expect(() => parseM3uChunks(['#EXTINF:', '-1,Name'], limits)).toThrow(
    'value=15 exceeds maxLineLength=10'
  );
});
