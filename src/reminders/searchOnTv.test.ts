import range from 'lodash/range';

import { countHiddenProgrammes, searchOnTv } from './searchOnTv';
import {
  createGuideFixture,
  formatScheduleGuide,
  KUZEY_ENTRY,
  NOW_SEC,
  summarizeSchedule,
} from '../../test/guideFixture';
import { openScope } from '../../test/testStorage';

async function searchLodos(schedule, entries) {
  const { storage, playlistId, importGuides, openEpgScope } = await createGuideFixture(entries);
  await importGuides([formatScheduleGuide(schedule)]);
  return searchOnTv(await openEpgScope(), await openScope(storage, playlistId), {
    text: 'lodos',
    nowSec: NOW_SEC,
    limitPerPeriod: 2,
  });
}

const summarizeMatches = (matches) => summarizeSchedule(matches.map(({ programme }) => programme));

it('lists a programme that spans two periods once', async () => {
  const { matches } = await searchLodos('Lodos -1..1, Lodos 12..14');

  expect(summarizeMatches(matches)).toBe('Lodos -1..1, Lodos 12..14');
});

it('lists a later programme when the running ones exceed the limit', async () => {
  const entries = range(5).map((index) => ({ ...KUZEY_ENTRY, name: `Copy ${index}` }));

  const { matches } = await searchLodos('Lodos -1..1, Lodos 30..31', entries);

  expect(summarizeMatches(matches.slice(1, 3))).toBe('Lodos -1..1, Lodos 30..31');
});

it('lists only the channels whose name states an event', async () => {
  const entries = [KUZEY_ENTRY, { name: 'Lodos Cinema' }, { name: 'PPV 3: Lodos vs Poyraz' }];

  const { eventChannels } = await searchLodos('News 0..1', entries);

  expect(eventChannels).toMatchObject([{ name: 'PPV 3: Lodos vs Poyraz' }]);
});

it.each([
  [1, 'another channel', 'Volta'],
  [0, 'a version of a visible channel', 'Kuzey News HD'],
])('counts %i hidden programmes on %s', async (expectedCount, _, name) => {
  const { storage, playlistId, channels, importGuides, openEpgScope } = await createGuideFixture([
    { ...KUZEY_ENTRY, name, group: 'Sports' },
    KUZEY_ENTRY,
  ]);
  await importGuides([formatScheduleGuide('Lodos 0..1')]);
  const scope = {
    ...(await openScope(storage, playlistId)),
    hiddenCategoryIds: [channels[0].categoryId],
  };
  const query = { text: 'lodos', nowSec: NOW_SEC, limitPerPeriod: 2 };

  expect(await countHiddenProgrammes(await openEpgScope(), scope, query)).toBe(expectedCount);
});
