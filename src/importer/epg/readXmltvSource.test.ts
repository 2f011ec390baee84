import range from 'lodash/range';

import { INPUT_BYTES_PER_BATCH } from '~/db/bulkInsert';
import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';

import { formatChannel, formatGuide, formatProgramme } from '../../../test/formatGuide';
import {
  createGuideFixture,
  formatCurrentProgramme,
  getTimeSec,
  NOW_SEC,
} from '../../../test/guideFixture';

it('drops a catchup-id that holds the password placeholder', async () => {
  const { importGuides, openEpgScope } = await createGuideFixture();
  const attributes = 'catchup-id="http://other.example/{password}"';

  await importGuides([
    formatGuide([formatProgramme({ title: 'A', startSec: NOW_SEC, attributes })]),
  ]);

  const { database } = await openEpgScope();
  expect(await database.executeSql('SELECT title, catchup_id FROM programmes')).toEqual([
    ['A', null],
  ]);
});

it('keeps no programme of a source that is truncated after several batches', async () => {
  const { importGuides, readSchedule } = await createGuideFixture();
  const longGuide = formatGuide(
    range(600).map((index) =>
      formatProgramme({ title: 'Cut', startSec: NOW_SEC + index, description: 'a'.repeat(1000) })
    )
  );

  await importGuides([
    longGuide.slice(0, -20),
    formatGuide([formatCurrentProgramme('kuzey.tr', 'Complete')]),
  ]);

  expect(await readSchedule()).toBe('Complete 0..1');
});

describe('order of elements', () => {
  const BATCH_PADDING = ' '.repeat(INPUT_BYTES_PER_BATCH);
  const CHANNELS = [formatChannel('other', 'Other'), formatChannel('17', 'Kuzey News')];

  const formatHour = (channelId, title, hour) =>
    formatProgramme({ channelId, title, startSec: getTimeSec(hour), endSec: getTimeSec(hour + 1) });
  const formatProgrammes = (channelId) => [
    ...range(10).map((hour) => formatHour('other', 'Unmatched', hour)),
    formatHour(channelId, 'A', 0),
  ];

  it.each([
    ['leading channels', [...CHANNELS, ...formatProgrammes('17')]],
    ['trailing channels', [...formatProgrammes('17'), BATCH_PADDING, ...CHANNELS]],
    ['no channels', formatProgrammes('kuzey.tr')],
  ])('counts no unmatched programme of a guide with %s', async (_, elements) => {
    const { importGuides, readSchedule } = await createGuideFixture();
    const limits = { ...DEFAULT_IMPORT_LIMITS, maxEntryCount: 3 };

    await importGuides([formatGuide(elements)], { limits });

    expect(await readSchedule()).toBe('A 0..1');
  });

  it('keeps the order of the programmes before and after their channel', async () => {
    const { importGuides, readSchedule } = await createGuideFixture();

    await importGuides([
      formatGuide([
        formatHour('17', 'A', 0),
        BATCH_PADDING,
        ...CHANNELS,
        formatHour('17', 'Repeated start', 0),
        formatHour('17', 'B', 1),
      ]),
    ]);

    expect(await readSchedule()).toBe('A 0..1, B 1..2');
  });

  it('reads a guide with leading channels once', async () => {
    const { storage, importGuides } = await createGuideFixture();
    const readChunks = jest.spyOn(storage.files, 'readChunks');

    await importGuides([formatGuide([...CHANNELS, ...formatProgrammes('17')])]);

    const fullReads = readChunks.mock.calls.filter(([, chunkBytes]) => chunkBytes === undefined);
    expect(fullReads).toHaveLength(1);
  });
});
