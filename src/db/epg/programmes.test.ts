import { findGuideRange, findProgrammeDetails, listProgrammes } from './programmes';
import { formatGuide, formatProgramme } from '../../../test/formatGuide';
import {
  createGuideFixture,
  formatScheduleGuide,
  getTimeSec,
  summarizeSchedule,
} from '../../../test/guideFixture';

const SCHEDULE = 'A -4..-2, B -2..1, C 1..2, D 5..6, E 6..7';

async function openGuide({ attributes = '', offsetMinutes = 0 } = {}) {
  const entry = { name: 'Kuzey News', attributes: `tvg-id="kuzey.tr" ${attributes}` };
  const { channels, importGuides, openEpgScope } = await createGuideFixture([entry]);
  await importGuides([formatScheduleGuide(SCHEDULE)]);
  return { channel: channels[0], scope: await openEpgScope({ offsetMinutes }) };
}

async function listProgrammesBetween({ scope, channel }, startHour, endHour) {
  const range = { startSec: getTimeSec(startHour), endSec: getTimeSec(endHour) };
  return (await listProgrammes(scope, [channel], range))[channel.id];
}

it.each([
  [0, 0.5, 'BC'],
  [0, 1.5, 'BCD'],
  [1, 1.5, 'CD'],
  [3, 4, 'D'],
  [-9, -8, 'A'],
  [6.5, 9, 'E'],
  [7, 9, ''],
])(
  'lists the overlapping programmes and the next for hours %d to %d',
  async (startHour, endHour, expectedTitles) => {
    const programmes = await listProgrammesBetween(await openGuide(), startHour, endHour);

    expect(programmes.map(({ title }) => title).join('')).toBe(expectedTitles);
  }
);

it("adds tvg-shift and the playlist's offset", async () => {
  const guide = await openGuide({ attributes: 'tvg-shift="-2"', offsetMinutes: 30 });

  const programmes = await listProgrammesBetween(guide, 0, 0.25);

  expect(summarizeSchedule(programmes)).toBe('C -0.5..0.5, D 3.5..4.5');
});

it("lists a programme's catchupId", async () => {
  const { channels, importGuides, openEpgScope } = await createGuideFixture();
  const range = { startSec: getTimeSec(0), endSec: getTimeSec(1) };
  const programme = formatProgramme({ ...range, title: 'A', attributes: 'catchup-id="9"' });
  await importGuides([formatGuide([programme])]);

  const programmes = await listProgrammes(await openEpgScope(), channels, range);

  expect(programmes[channels[0].id]).toMatchObject([{ catchupId: '9' }]);
});

it('finds details by the shifted start time', async () => {
  const { scope, channel } = await openGuide({ offsetMinutes: 60 });

  expect(await findProgrammeDetails(scope, channel, getTimeSec(2))).toMatchObject({ title: 'C' });
});

it('finds the range of the start times', async () => {
  const { scope } = await openGuide();

  expect(await findGuideRange(scope)).toMatchObject({
    startSec: getTimeSec(-4),
    endSec: getTimeSec(6),
  });
});
