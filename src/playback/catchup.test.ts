import { getCatchupUrl, isInArchive } from './catchup';

// 2030-03-10T12:00:00Z, which is 15:00 on the device.
const START_SEC = 1899374400;
const VALUES = {
  startSec: START_SEC,
  durationSec: 2700,
  nowSec: START_SEC + 7200,
  catchupId: null,
};
const UNKNOWN_CLOCK = { serverTimeZone: null, serverUtcOffsetMinutes: null };
const XTREAM_URL = 'http://tv.example/live/ada/{password}/7.m3u8';

const createChannel = (streamUrl, catchup) => ({ streamUrl, streamOptions: { catchup } });

it.each([
  [
    'default',
    'http://a/1.ts',
    'http://b/1?from={utc}|User-Agent=Box',
    'http://b/1?from=1899374400',
  ],
  ['default', 'http://a/1.ts', '?from={utc}', 'http://a/1.ts?from=1899374400'],
  ['append', 'http://a/1.ts?token=x', '?from={utc}', 'http://a/1.ts?token=x&from=1899374400'],
  ['shift', 'http://a/1.ts', undefined, 'http://a/1.ts?utc=1899374400&lutc=1899381600'],
  [
    'fs',
    'http://a/151/mpegts?token=x',
    undefined,
    'http://a/151/timeshift_abs-1899374400.ts?token=x',
  ],
  ['flussonic', 'http://a/151/index.m3u8', undefined, 'http://a/151/timeshift_rel-7200.m3u8'],
  [
    'fs',
    'http://a/151/mono.m3u8?t=x/y',
    undefined,
    'http://a/151/mono-timeshift_rel-7200.m3u8?t=x/y',
  ],
  [
    'xc',
    'http://a:8080/tv/live/ada/{password}/7.m3u8',
    undefined,
    'http://a:8080/tv/timeshift/ada/{password}/45/2030-03-10:15-00/7.m3u8',
  ],
  [
    'xc',
    'http://a/ada/{password}/7',
    undefined,
    'http://a/timeshift/ada/{password}/45/2030-03-10:15-00/7.ts',
  ],
  ['xc', 'http://a/news/index.m3u8', undefined, null],
  ['append', 'http://a/1.ts', undefined, null],
  ['vod', 'http://a/1.ts', 'http://b/{catchup-id}', null],
  ['disabled', 'http://a/1.ts', 'http://b/{utc}', null],
])(
  'builds the URL for mode=%s, streamUrl=%s, source=%s',
  (mode, streamUrl, source, expectedUrl) => {
    expect(getCatchupUrl(createChannel(streamUrl, { mode, source }), VALUES, UNKNOWN_CLOCK)).toBe(
      expectedUrl
    );
  }
);

it.each([
  ['${start}-${end}', '1899374400-1899377100'],
  ['{utcend}', '1899377100'],
  ['${now}-${timestamp}', '1899381600-1899381600'],
  ['{Y}{m}{d}-{H}{M}{S}', '20300310-150000'],
  ['{utcend:Y-m-d_H:M}', '2030-03-10_15:45'],
  ['{duration}-{duration:60}', '2700-45'],
  ['${offset}-{offset:3600}', '7200-2'],
  ['{password}', '{password}'],
])('fills %s with %s', (template, expectedText) => {
  const channel = createChannel('http://a/', { mode: 'append', source: template });

  expect(getCatchupUrl(channel, VALUES, UNKNOWN_CLOCK)).toBe(`http://a/${expectedText}`);
});

it.each([
  ['2030-03-10T12:00:00Z', 'America/New_York', -300, '2030-03-10:08-00'],
  ['2030-03-10T05:00:00Z', 'America/New_York', -240, '2030-03-10:00-00'],
  ['2030-03-10T12:00:00Z', 'Unknown/Zone', 330, '2030-03-10:17-30'],
  ['2030-03-10T12:00:00Z', null, 0, '2030-03-10:12-00'],
])(
  'formats %s for serverTimeZone=%s and serverUtcOffsetMinutes=%d',
  (start, serverTimeZone, serverUtcOffsetMinutes, expectedTime) => {
    const values = { ...VALUES, startSec: Date.parse(start) / 1000 };

    const url = getCatchupUrl(createChannel(XTREAM_URL, { mode: 'xc' }), values, {
      serverTimeZone,
      serverUtcOffsetMinutes,
    });

    expect(url).toContain(`/45/${expectedTime}/`);
  }
);

it('subtracts catchup-correction from the start', () => {
  const channel = createChannel('http://a/', {
    mode: 'append',
    source: '{H}{M}',
    correctionHours: 1.5,
  });

  expect(getCatchupUrl(channel, VALUES, UNKNOWN_CLOCK)).toBe('http://a/1330');
});

it.each([
  [{ mode: 'xc', days: 2 }, 48, true],
  [{ mode: 'xc', days: 2 }, 49, false],
  [{ mode: 'xc', days: 2 }, -1, false],
  [{ mode: 'xc' }, 168, true],
  [undefined, 1, false],
])('with catchup=%j, a start %d hours ago has isInArchive=%s', (catchup, ageHours, expected) => {
  expect(
    isInArchive(
      createChannel(XTREAM_URL, catchup),
      { startSec: START_SEC },
      START_SEC + ageHours * 3600
    )
  ).toBe(expected);
});

it.each([
  ['9', true],
  [null, false],
])('with a {catchup-id} template, catchupId=%s has isInArchive=%s', (catchupId, expected) => {
  const channel = createChannel('http://a/', { mode: 'vod', source: 'http://b/{catchup-id}' });

  expect(isInArchive(channel, { startSec: START_SEC, catchupId }, START_SEC)).toBe(expected);
});

it.each([
  ['http://b/1?p={pass', 'word}'],
  ['http://b/1', '?p={pass{utc:wor}d}'],
])('assembles no password placeholder from %s and %s', (streamUrl, source) => {
  const channel = createChannel(streamUrl, { mode: 'append', source });

  expect(getCatchupUrl(channel, VALUES, UNKNOWN_CLOCK)).toBe('http://b/1?p=%7Bpassword%7D');
});
