import range from 'lodash/range';

import { searchProgrammes } from './search';
import { formatGuide, formatProgramme } from '../../../test/formatGuide';
import {
  createGuideFixture,
  formatCurrentProgramme,
  formatScheduleGuide,
  getTimeSec,
  KUZEY_ENTRY,
  summarizeSchedule,
} from '../../../test/guideFixture';
import { openScope } from '../../../test/testStorage';
import { saveGuideChoice } from '../user/channelPreferences';

const ARCHIVE_ENTRY = { name: 'Kuzey News HD', attributes: 'tvg-id="kuzey.tr" catchup="shift"' };
const VOLTA_ENTRY = { name: 'Volta', group: 'Sports', attributes: 'tvg-id="volta.tr"' };
const DERBY_GUIDE = formatGuide(
  ['kuzey.tr', 'volta.tr'].map((id) => formatCurrentProgramme(id, 'Derby'))
);

async function openSearch(guide, entries = [KUZEY_ENTRY]) {
  const fixture = await createGuideFixture(entries);
  await fixture.importGuides([guide]);
  const scope = await openScope(fixture.storage, fixture.playlistId);
  async function searchGuide(text, { hours = [0, 24], exclusions = {}, ...options } = {}) {
    const [startSec, endSec] = hours.map(getTimeSec);
    const query = { text, range: { startSec, endSec }, limit: 10, ...options };
    return searchProgrammes(await fixture.openEpgScope(), { ...scope, ...exclusions }, query);
  }
  return { ...fixture, searchGuide };
}

const summarizeMatches = (matches) => summarizeSchedule(matches.map(({ programme }) => programme));
const listChannelNames = (matches) => matches.map(({ channel }) => channel.name);

it.each([
  ['Boğazspor – Kalespor', 'kale BOGAZ'],
  ['IŞIKLI İSTANBUL', 'ışıklı istanbul'],
  ['Kıyı Ligi', 'KİYİ'],
  ['Grey’s Harbor', "grey's"],
  ["L'Avventura", 'avventura'],
  ['Новый День', 'новый'],
  ['Ёлки', 'елки'],
  ['Κεντρικές Ειδήσεις', 'ΕΙΔΗΣΕΙΣ'],
  ['ΕΙΔΗΣΕΙΣ', 'ειδήσεις'],
  ['저녁 뉴스', '뉴스'],
  ['أخبار المساء', 'أخبار'],
  ['Fußball', 'fuß'],
  ['Rock AND Roll', '"AND" roll* ('],
])('finds %j with %j', async (title, text) => {
  const { searchGuide } = await openSearch(
    formatGuide([formatCurrentProgramme('kuzey.tr', title)])
  );

  expect(await searchGuide(text)).toMatchObject([{ programme: { title } }]);
});

it.each(['', '*', 'erby', 'derby final'])('finds nothing with %j', async (text) => {
  const { searchGuide } = await openSearch(DERBY_GUIDE);

  expect(await searchGuide(text)).toEqual([]);
});

it('lists the programmes that overlap the range, earliest first', async () => {
  const { searchGuide } = await openSearch(
    formatScheduleGuide('A 3..4, A -2..-1, A -1..1, A 24..25')
  );

  expect(summarizeMatches(await searchGuide('a'))).toBe('A -1..1, A 3..4');
});

it('adds tvg-shift before it applies the range', async () => {
  const entry = { name: 'Kuzey', attributes: 'tvg-id="kuzey.tr" tvg-shift="2"' };
  const { searchGuide } = await openSearch(formatScheduleGuide('A -2..-1, A 23..24'), [entry]);

  expect(summarizeMatches(await searchGuide('a'))).toBe('A 0..1');
});

it('lists a group once, with the version that has an archive', async () => {
  const { searchGuide } = await openSearch(DERBY_GUIDE, [KUZEY_ENTRY, ARCHIVE_ENTRY]);

  expect(await searchGuide('derby')).toMatchObject([
    { channel: { providerName: 'Kuzey News' }, archiveChannel: { providerName: 'Kuzey News HD' } },
  ]);
});

it.each([
  ['an archive', ARCHIVE_ENTRY, 'A -2..-1, A -50..-49'],
  ['no archive', KUZEY_ENTRY, ''],
])('lists the replays of a channel with %s, latest first', async (_, entry, expected) => {
  const { searchGuide } = await openSearch(formatScheduleGuide('A -50..-49, A -2..-1, A -1..1'), [
    entry,
  ]);

  expect(summarizeMatches(await searchGuide('a', { hours: [-99, 0], isReplay: true }))).toBe(
    expected
  );
});

it.each(['lockedCategoryIds', 'unreviewedCategoryIds', 'hiddenCategoryIds'])(
  'omits the channels of %s',
  async (field) => {
    const { searchGuide, channels } = await openSearch(DERBY_GUIDE, [KUZEY_ENTRY, VOLTA_ENTRY]);

    const matches = await searchGuide('derby', {
      exclusions: { [field]: [channels[0].categoryId] },
    });

    expect(listChannelNames(matches)).toEqual(['Volta']);
  }
);

it('reads past more locked hits than the limit', async () => {
  const guide = formatGuide([
    ...range(20).map((hour) => formatProgramme({ title: 'Derby', startSec: getTimeSec(hour) })),
    formatProgramme({ channelId: 'volta.tr', title: 'Derby', startSec: getTimeSec(22) }),
  ]);
  const { searchGuide, channels } = await openSearch(guide, [KUZEY_ENTRY, VOLTA_ENTRY]);
  const exclusions = { lockedCategoryIds: [channels[0].categoryId] };

  expect(listChannelNames(await searchGuide('derby', { limit: 2, exclusions }))).toEqual(['Volta']);
});

it('follows manual matches that are newer than the import', async () => {
  const { searchGuide, storage, playlistId, channels } = await openSearch(DERBY_GUIDE, [
    KUZEY_ENTRY,
    { name: 'Vadi' },
  ]);

  await saveGuideChoice(storage.userDatabase, playlistId, channels[0], 'none');
  await saveGuideChoice(storage.userDatabase, playlistId, channels[1], {
    id: 'kuzey.tr',
    name: 'kuzey.tr',
  });

  expect(listChannelNames(await searchGuide('derby'))).toEqual(['Vadi']);
});

it('finds a prefix that starts over 100 words', async () => {
  const titles = range(120).map((index) => `Derby${index} ${index}..${index + 1}`);
  const { searchGuide } = await openSearch(formatScheduleGuide(titles.join(', ')));

  expect(await searchGuide('der', { hours: [0, 150], limit: 200 })).toHaveLength(120);
});

it('indexes a guide with a programme that ends in the year 9999', async () => {
  const endSec = Date.parse('9999-12-31T00:00:00Z') / 1000;
  const guide = formatGuide([
    formatCurrentProgramme('kuzey.tr', 'Derby'),
    formatProgramme({ title: 'Off air', startSec: getTimeSec(1), endSec }),
  ]);
  const { searchGuide } = await openSearch(guide);

  expect(summarizeMatches(await searchGuide('derby'))).toBe('Derby 0..1');
});
