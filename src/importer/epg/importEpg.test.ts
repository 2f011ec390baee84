import { gzipSync } from 'node:zlib';

import range from 'lodash/range';

import { findPlaylist } from '~/db/user/playlists';
import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import { READ_CHUNK_BYTES } from '~/services/files';

import { isEpgStale } from './importEpg';
import { formatChannel, formatGuide } from '../../../test/formatGuide';
import {
  createGuideFixture,
  formatCurrentProgramme,
  formatScheduleGuide,
  KUZEY_ENTRY,
} from '../../../test/guideFixture';

const VOLTA_ENTRY = { name: 'Volta Sport', attributes: 'tvg-id="volta.tr"' };
const OLD_GUIDE = formatGuide([formatCurrentProgramme('kuzey.tr', 'Old')]);
const NEW_GUIDE = formatGuide([formatCurrentProgramme('kuzey.tr', 'New')]);
const VOLTA_GUIDE = formatGuide([formatCurrentProgramme('volta.tr', 'Match')]);

describe('schedule', () => {
  it.each([
    ['sorts programmes', 'B 1..2, A 0..1', 'A 0..1, B 1..2'],
    ['ends a programme without a stop at the next start', 'A 0, B 5..6', 'A 0..5, B 5..6'],
    ['ends a programme without a stop after 24 hours', 'A 0, B 30..31', 'A 0..24, B 30..31'],
    ['gives a last programme without a stop 2 hours', 'A 0', 'A 0..2'],
    ['ignores a stop before the start', 'A 1..0', 'A 1..3'],
    ['truncates an overlap at the next start', 'A 0..2, B 1..3', 'A 0..1, B 1..3'],
    ['continues a show after a newsflash', 'A 0..4, B 1..1.25', 'A 0..1, B 1..1.25, A 1.25..4'],
    [
      'continues a show after each newsflash',
      'A 0..6, B 1..2, C 2..3, D 4..5',
      'A 0..1, B 1..2, C 2..3, A 3..4, D 4..5, A 5..6',
    ],
    ['continues nested shows', 'A 0..5, B 1..4, C 2..3', 'A 0..1, B 1..2, C 2..3, B 3..4, A 4..5'],
    ['starts a show after a newsflash with the same start', 'B 0..1, A 0..4', 'B 0..1, A 1..4'],
    ['fills no gap with a programme of over 24 hours', 'A 0..99, B 1..2', 'A 0..1, B 1..2'],
    ['keeps a gap', 'A 0..1, B 3..4', 'A 0..1, B 3..4'],
    ['keeps the first of two programmes with one start', 'A 0..2, B 0..1', 'A 0..2'],
    ['drops a zero-length programme before another', 'A 0..0, B 0..1', 'B 0..1'],
    ['drops what ended over 7 days ago', 'A -170..-169, B -169..-167', 'B -169..-167'],
    ['drops what starts in 7 days or later', 'A 167..168, B 168..169', 'A 167..168'],
  ])('%s', async (_, schedule, expectedSchedule) => {
    const { importGuides, readSchedule } = await createGuideFixture();

    await importGuides([formatScheduleGuide(schedule)]);

    expect(await readSchedule()).toBe(expectedSchedule);
  });
});

describe('matching', () => {
  it.each([
    ['the exact id before another letter case', 'tvg-id="Kuzey.TR"', 'Kuzey.TR'],
    ['the id in another letter case', 'tvg-id="VOLTA.tr"', 'volta.tr'],
    ['the id without its feed suffix', 'tvg-id="volta.tr@SD"', 'volta.tr'],
    ['tvg-name before the title', 'tvg-id="unknown" tvg-name="Volta_Spor"', 'volta.tr'],
    ['the title in another letter case', 'tvg-id=""', 'isik.tr'],
  ])('matches %s', async (_, attributes, expectedId) => {
    const { importGuides, readCurrentTitles } = await createGuideFixture([
      { name: 'IŞIK TV', attributes },
    ]);
    const ids = ['', 'isik.tr', 'kuzey.tr', 'Kuzey.TR', 'volta.tr'];

    await importGuides([
      formatGuide([
        formatChannel('isik.tr', 'Işık TV'),
        formatChannel('volta.tr', 'Volta Sport', 'Volta Spor'),
        ...ids.map((id) => formatCurrentProgramme(id)),
      ]),
    ]);

    expect(await readCurrentTitles()).toEqual([expectedId]);
  });

  it('matches by a name that is declared after the programmes', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();

    await importGuides([
      formatGuide([formatCurrentProgramme('17', 'Bulletin'), formatChannel('17', 'Kuzey News')]),
    ]);

    expect(await readCurrentTitles()).toEqual(['Bulletin']);
  });

  it('matches by name when the channel with the id has no programmes', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();

    await importGuides([
      formatGuide([
        formatChannel('kuzey.tr'),
        formatChannel('17', 'Kuzey News'),
        formatCurrentProgramme('17', 'Bulletin'),
      ]),
    ]);

    expect(await readCurrentTitles()).toEqual(['Bulletin']);
  });

  it('matches one guide channel to every stream with its id', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture([
      KUZEY_ENTRY,
      VOLTA_ENTRY,
      { ...KUZEY_ENTRY, name: 'Kuzey HD' },
    ]);

    await importGuides([NEW_GUIDE]);

    expect(await readCurrentTitles()).toEqual(['New', null, 'New']);
  });

  it('stores only the matched channels of a guide that spans several transactions', async () => {
    const { importGuides, readSchedule } = await createGuideFixture([
      { name: 'Channel 7' },
      { name: 'Channel 5999' },
    ]);
    const ids = range(6000).map(String);

    await importGuides([
      formatGuide([
        ...ids.map((id) => formatChannel(id, `Channel ${id}`)),
        ...ids.map((id) => formatCurrentProgramme(id)),
      ]),
    ]);

    expect(await readSchedule()).toBe('7 0..1, 5999 0..1');
  });
});

describe('sources', () => {
  it.each([
    ['a byte order mark', `\ufeff${NEW_GUIDE}`],
    ['gzip', gzipSync(NEW_GUIDE)],
    [
      'several gzip members',
      Buffer.concat([gzipSync(NEW_GUIDE.slice(0, 80)), gzipSync(NEW_GUIDE.slice(80))]),
    ],
    ['several gzip chunks', gzipSync(`<!--${range(20_000).join()}-->${NEW_GUIDE}`)],
  ])('reads a guide with %s', async (_, body) => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();

    await importGuides([body]);

    expect(await readCurrentTitles()).toEqual(['New']);
  });

  it('takes each channel from the first source that has it', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture([
      KUZEY_ENTRY,
      VOLTA_ENTRY,
    ]);

    await importGuides([NEW_GUIDE, OLD_GUIDE, VOLTA_GUIDE]);

    expect(await readCurrentTitles()).toEqual(['New', 'Match']);
  });

  it('imports the other sources when one fails', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();

    await importGuides(['Blocked', NEW_GUIDE]);

    expect(await readCurrentTitles()).toEqual(['New']);
  });
});

describe('refresh', () => {
  const listEpgFileNames = async ({ files }) =>
    (await files.listFileNames('catalogs')).filter((name) => name.startsWith('epg-'));

  it('replaces the previous guide', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();
    await importGuides([OLD_GUIDE]);
    await readCurrentTitles();

    await importGuides([NEW_GUIDE]);

    expect(await readCurrentTitles()).toEqual(['New']);
  });

  it('keeps only the file of the active guide', async () => {
    const { storage, importGuides } = await createGuideFixture();

    for (const body of [OLD_GUIDE, NEW_GUIDE, 'Blocked'])
      await importGuides([body]).catch(() => undefined);

    expect(await listEpgFileNames(storage)).toHaveLength(1);
  });

  it.each([
    ['an error page', '<html>Blocked</html>', {}, 'invalid-format'],
    ['a truncated guide', NEW_GUIDE.slice(0, -7), {}, 'incomplete'],
    ['a truncated gzip file', gzipSync(NEW_GUIDE).subarray(0, -20), {}, 'incomplete'],
    ['an XZ file', Buffer.from('fd377a585a0000', 'hex'), {}, 'invalid-format'],
    ['an empty guide', formatGuide([]), {}, 'incomplete'],
    ['a cancel', NEW_GUIDE, { signal: AbortSignal.abort() }, 'cancelled'],
    [
      'too many entries',
      NEW_GUIDE,
      { limits: { ...DEFAULT_IMPORT_LIMITS, maxEntryCount: 0 } },
      'size-limit-exceeded',
    ],
    [
      'a gzip file that inflates above maxBodyBytes',
      gzipSync(NEW_GUIDE.padEnd(5000)),
      { limits: { ...DEFAULT_IMPORT_LIMITS, maxBodyBytes: 1000 } },
      'size-limit-exceeded',
    ],
  ])('keeps the previous guide after %s', async (_, body, options, code) => {
    const { importGuides, readCurrentTitles } = await createGuideFixture();
    await importGuides([OLD_GUIDE]);

    await expect(importGuides([body], options)).rejects.toMatchObject({ code });

    expect(await readCurrentTitles()).toEqual(['Old']);
  });

  it('reads no further chunk after a cancel during the wait for the scheduler', async () => {
    const { importGuides } = await createGuideFixture();
    const controller = new AbortController();
    const waitForNextChunk = jest.fn(async () => controller.abort());

    const result = importGuides([NEW_GUIDE.padEnd(3 * READ_CHUNK_BYTES)], {
      signal: controller.signal,
      scheduler: { waitForNextChunk, runTransfer: (transfer) => transfer() },
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(waitForNextChunk).toHaveBeenCalledTimes(1);
  });

  it('keeps the previous guide when a failed source would remove channels', async () => {
    const { importGuides, readCurrentTitles } = await createGuideFixture([
      KUZEY_ENTRY,
      VOLTA_ENTRY,
    ]);
    await importGuides([OLD_GUIDE, VOLTA_GUIDE]);

    await expect(importGuides([NEW_GUIDE, 'Blocked'])).rejects.toMatchObject({
      code: 'incomplete',
    });

    expect(await readCurrentTitles()).toEqual(['Old', 'Match']);
  });

  it('records an empty guide as no guide', async () => {
    const { storage, playlistId, importGuides } = await createGuideFixture();

    await importGuides([formatGuide([])]);

    expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
      epgGeneration: null,
      epgRefreshedAt: expect.any(String),
    });
  });

  it('postpones the next import after an oversized guide', async () => {
    const { storage, playlistId, importGuides } = await createGuideFixture();
    const limits = { ...DEFAULT_IMPORT_LIMITS, maxEntryCount: 0 };

    await importGuides([NEW_GUIDE], { limits }).catch(() => undefined);

    const playlist = await findPlaylist(storage.userDatabase, playlistId);
    expect(isEpgStale(playlist, Date.now() / 1000)).toBe(false);
  });

  it('removes the guide of a playlist that no longer has a source', async () => {
    const { storage, importGuides } = await createGuideFixture();
    await importGuides([OLD_GUIDE]);

    await importGuides([]);

    expect(await listEpgFileNames(storage)).toEqual([]);
  });

  it.each([
    ['no catalog', null, null, false],
    ['no guide', '2030-03-01T00:00:00Z', null, true],
    ['a guide older than the catalog', '2030-03-10T11:00:00Z', '2030-03-10T10:00:00Z', true],
    ['a guide of 12 hours', '2030-03-01T00:00:00Z', '2030-03-10T00:00:00Z', false],
    ['a guide of over 12 hours', '2030-03-01T00:00:00Z', '2030-03-09T23:59:00Z', true],
    ['a guide dated in the future', '2030-03-01T00:00:00Z', '2031-03-10T12:00:00Z', true],
  ])(
    'decides whether a playlist with %s is stale',
    (_, lastRefreshedAt, epgRefreshedAt, expected) => {
      const nowSec = Date.parse('2030-03-10T12:00:00Z') / 1000;

      expect(isEpgStale({ lastRefreshedAt, epgRefreshedAt }, nowSec)).toBe(expected);
    }
  );
});
