import { findProgrammeDetails } from '~/db/epg/programmes';
import { searchProgrammes } from '~/db/epg/search';
import { addFavorites } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { updateCategories } from '~/parental/categories';

import { formatChannel, formatGuide } from '../../../test/formatGuide';
import {
  createGuideFixture,
  formatCurrentProgramme,
  formatScheduleGuide,
  getTimeSec,
  KUZEY_ENTRY,
  NOW_SEC,
} from '../../../test/guideFixture';
import { openScope } from '../../../test/testStorage';

describe('stored programmes that the next guide omits', () => {
  const createEntry = (dayCount) => ({
    name: 'Kuzey',
    attributes: `tvg-id="kuzey.tr" catchup="shift" catchup-days="${dayCount}"`,
  });

  it.each([
    ['stay while the archive holds them', 'A -49..-48, B -47..-46', 'C 0..1', 'B -47..-46, C 0..1'],
    [
      'fill a gap of the new guide',
      'A -9..-8, B -5..-4',
      'C -9..-8, D 0..1',
      'C -9..-8, B -5..-4, D 0..1',
    ],
    ['end where the new guide starts', 'A -3..-1, B -1..1', 'C -2..1', 'A -3..-2, C -2..1'],
    ['go when they have not started', 'A 0..1, B 5..6', 'A 0..1', 'A 0..1'],
  ])('%s', async (_, oldSchedule, newSchedule, expectedSchedule) => {
    const { importGuides, readSchedule } = await createGuideFixture([createEntry(2)]);
    await importGuides([formatScheduleGuide(oldSchedule)]);

    await importGuides([formatScheduleGuide(newSchedule)]);

    expect(await readSchedule()).toBe(expectedSchedule);
  });

  it.each([
    ['an archive of 14 days', createEntry(14), 'A 0..1, B 240..241'],
    ['no archive', KUZEY_ENTRY, 'B 240..241'],
  ])('are judged after 10 days with %s', async (_, entry, expectedSchedule) => {
    const { importGuides, readSchedule } = await createGuideFixture([entry]);
    await importGuides([formatScheduleGuide('A 0..1')]);

    await importGuides([formatScheduleGuide('B 240..241')], { nowSec: getTimeSec(240) });

    expect(await readSchedule()).toBe(expectedSchedule);
  });

  const OTHER_GUIDE = formatScheduleGuide('C 0..99').replaceAll('kuzey.tr', 'volta.tr');
  const VOLTA_ENTRY = { name: 'Volta', attributes: 'tvg-id="volta.tr"' };

  it.each([
    ['stay within the archive', 12, 'A'],
    ['go after the archive', 48, undefined],
  ])('%s when two guides in turn lack their channel', async (_, lastImportHour, expectedTitle) => {
    const { importGuides, openEpgScope, channels } = await createGuideFixture([
      createEntry(2),
      VOLTA_ENTRY,
    ]);
    await importGuides([formatScheduleGuide('A -2..-1, B 0..1')]);

    await importGuides([OTHER_GUIDE]);
    await importGuides([OTHER_GUIDE], { nowSec: getTimeSec(lastImportHour) });

    const programme = await findProgrammeDetails(await openEpgScope(), channels[0], getTimeSec(-2));
    expect(programme?.title).toBe(expectedTitle);
  });

  it('do not let an outdated guide replace a current one', async () => {
    const { importGuides } = await createGuideFixture([createEntry(2)]);
    await importGuides([formatScheduleGuide('A -1..1, B 1..2')]);

    await expect(importGuides([formatScheduleGuide('C -9..-8')])).rejects.toMatchObject({
      code: 'incomplete',
    });
  });

  const formatNumberedGuide = (name, schedule, id = '7') =>
    formatScheduleGuide(schedule)
      .replaceAll('kuzey.tr', id)
      .replace('<tv>', `<tv>${formatChannel(id, name)}`);

  it('follow their channel to another id', async () => {
    const { importGuides, readSchedule } = await createGuideFixture([createEntry(2)]);
    await importGuides([formatNumberedGuide('Kuzey', 'A -2..-1')]);

    await importGuides([formatNumberedGuide('Kuzey', 'B 0..1', '8')]);

    expect(await readSchedule()).toBe('A -2..-1, B 0..1');
  });

  it('do not pass to another channel that gets their numeric id', async () => {
    const { importGuides, openEpgScope, channels } = await createGuideFixture([
      createEntry(2),
      { ...createEntry(2), name: 'Volta' },
    ]);
    await importGuides([formatNumberedGuide('Kuzey', 'A -2..-1')]);

    await importGuides([formatNumberedGuide('Volta', 'B 0..1')]);

    expect(
      await findProgrammeDetails(await openEpgScope(), channels[1], getTimeSec(-2))
    ).toBeNull();
  });
});

describe('a hidden channel', () => {
  const GUIDE = formatGuide(['kuzey.tr', 'volta.tr'].map((id) => formatCurrentProgramme(id)));

  async function hideVolta(visibleEntry = KUZEY_ENTRY) {
    const fixture = await createGuideFixture([
      visibleEntry,
      { name: 'TR: Volta', group: 'Sports', attributes: 'tvg-id="volta.tr"' },
    ]);
    const { storage, playlistId, channels } = fixture;
    await updateCategories(storage, playlistId, [channels[1].categoryId], { hidden: true });
    return fixture;
  }

  it('gets no programmes', async () => {
    const { importGuides, readCurrentTitles } = await hideVolta();

    await importGuides([GUIDE]);

    expect(await readCurrentTitles()).toEqual(['kuzey.tr', null]);
  });

  it('gets programmes when it is a favorite', async () => {
    const { storage, playlistId, channels, importGuides, readCurrentTitles } = await hideVolta();
    await addFavorites(storage.userDatabase, playlistId, [describeItem(channels[1])]);

    await importGuides([GUIDE]);

    expect(await readCurrentTitles()).toEqual(['kuzey.tr', 'volta.tr']);
  });

  it('shares its guide with a visible version', async () => {
    const { importGuides, readCurrentTitles } = await hideVolta({ name: 'TR: Volta HD' });

    await importGuides([GUIDE]);

    expect(await readCurrentTitles()).toEqual(['volta.tr', 'volta.tr']);
  });
});

describe('translations', () => {
  const GUIDE = formatScheduleGuide('A 0..1').replace(
    '<title>A</title>',
    '<title lang="tr">Haber</title><title lang="en">News</title><desc lang="en">Today</desc><desc lang="tr">Bugün</desc>'
  );

  it.each([
    ['tr', { title: 'Haber', description: 'Bugün' }],
    ['en', { title: 'News', description: 'Today' }],
  ])('follow language=%s without another import', async (language, expectedTexts) => {
    const { channels, importGuides, openEpgScope } = await createGuideFixture();
    await importGuides([GUIDE]);

    const programme = await findProgrammeDetails(
      await openEpgScope({ language }),
      channels[0],
      NOW_SEC
    );

    expect(programme).toMatchObject(expectedTexts);
  });

  it.each(['haber', 'news'])('are found with %j', async (text) => {
    const { storage, playlistId, importGuides, openEpgScope } = await createGuideFixture();
    await importGuides([GUIDE]);
    const query = { text, range: { startSec: NOW_SEC, endSec: getTimeSec(1) }, limit: 1 };

    const matches = await searchProgrammes(
      await openEpgScope(),
      await openScope(storage, playlistId),
      query
    );

    expect(matches).toMatchObject([{ programme: { title: 'News' } }]);
  });
});
