import { importPlaylist } from '~/importer/importPlaylist';

import { listGuideCandidates } from './guideChannels';
import { listProgrammes } from './programmes';
import { formatChannel, formatGuide, formatProgramme } from '../../../test/formatGuide';
import { formatPlaylist } from '../../../test/formatPlaylist';
import {
  createGuideFixture,
  formatCurrentProgramme,
  getTimeSec,
  NOW_SEC,
} from '../../../test/guideFixture';
import { serveBody } from '../../../test/testProvider';
import { openScope } from '../../../test/testStorage';
import { findItem } from '../catalog/items';
import { saveChosenVersion, saveGuideChoice } from '../user/channelPreferences';

const NAMES_BY_ID = {
  'europe.de': 'Usturlap Europe',
  'tarih.tr': 'Usturlap Tarih Belgesel',
  'kuzey.tr': 'Kuzey News',
};
const TARIH = { id: 'tarih.tr', name: 'Usturlap Tarih Belgesel' };

/** Each channel's current programme has the channel's id as its title. */
function formatNamedGuide(namesById, otherElements = []) {
  return formatGuide([
    ...Object.entries(namesById).map(([id, name]) => formatChannel(id, name)),
    ...Object.keys(namesById).map((id) => formatCurrentProgramme(id)),
    ...otherElements,
  ]);
}

async function openGuide(
  entries = [{ name: 'TR: Usturlap TV' }],
  guide = formatNamedGuide(NAMES_BY_ID)
) {
  const fixture = await createGuideFixture(entries);
  const { storage, playlistId, channels } = fixture;
  await fixture.importGuides([guide]);
  async function listCandidates(search = '', exclusions = {}) {
    const scope = { ...(await openScope(storage, playlistId)), ...exclusions };
    const query = { channel: channels[0], search, nowSec: NOW_SEC };
    return (await listGuideCandidates(await fixture.openEpgScope(), scope, query)).candidates;
  }
  const saveChoice = (choice) =>
    saveGuideChoice(storage.userDatabase, playlistId, channels[0], choice);
  return { ...fixture, listCandidates, saveChoice };
}

describe('candidates', () => {
  it("have similar names, the channel's country first, and their current programme", async () => {
    const { listCandidates } = await openGuide();

    expect(await listCandidates()).toMatchObject([
      { ...TARIH, country: 'TR', currentProgramme: { title: 'tarih.tr' } },
      { name: 'Usturlap Europe', country: 'DE', currentProgramme: { title: 'europe.de' } },
    ]);
  });

  it.each([
    ['news KÜZ', ['kuzey.tr']],
    ['europe.de', ['europe.de']],
    ['%', []],
  ])('for the search %j are %j', async (search, expectedIds) => {
    const { listCandidates } = await openGuide();

    expect((await listCandidates(search)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('start with the chosen one', async () => {
    const { listCandidates, saveChoice } = await openGuide();

    await saveChoice({ id: 'kuzey.tr', name: 'Kuzey News' });

    expect((await listCandidates())[0]).toMatchObject({ id: 'kuzey.tr', isChosen: true });
  });

  it.each([
    ['the guide channel of a locked channel', 'kuzey'],
    ['an unmatched adult channel', 'xxx'],
  ])('omit %s while a lock is active', async (_, search) => {
    const { listCandidates, channels } = await openGuide(
      [{ name: 'Vadi' }, { name: 'Kuzey News', group: 'Night' }],
      formatNamedGuide({ ...NAMES_BY_ID, night: 'Night XXX' })
    );

    expect(await listCandidates(search, { lockedCategoryIds: [channels[1].categoryId] })).toEqual(
      []
    );
  });
});

describe('a manual match', () => {
  it('applies without another import', async () => {
    const { saveChoice, readCurrentTitles } = await openGuide();

    await saveChoice(TARIH);

    expect(await readCurrentTitles()).toEqual(['tarih.tr']);
  });

  it('applies to every version, before their ids', async () => {
    const { saveChoice, readCurrentTitles } = await openGuide([
      { name: 'TR: Vadi' },
      { name: 'TR: Vadi HD', attributes: 'tvg-id="kuzey.tr"' },
    ]);

    await saveChoice(TARIH);

    expect(await readCurrentTitles()).toEqual(['tarih.tr', 'tarih.tr']);
  });

  it('gets the whole schedule at the next import', async () => {
    const laterProgramme = formatProgramme({
      channelId: 'tarih.tr',
      title: 'Later',
      startSec: getTimeSec(48),
    });
    const { saveChoice, importGuides, readSchedule } = await openGuide();
    await saveChoice(TARIH);

    await importGuides([formatNamedGuide(NAMES_BY_ID, [laterProgramme])]);

    expect(await readSchedule()).toBe('tarih.tr 0..1, Later 48..50');
  });

  it.each([
    [null, 'kuzey.tr'],
    ['none', null],
  ])('that is replaced with %j gives the title %j', async (choice, expectedTitle) => {
    const { saveChoice, importGuides, readCurrentTitles } = await openGuide([
      { name: 'Kuzey News' },
    ]);
    await saveChoice(TARIH);
    await importGuides([formatNamedGuide(NAMES_BY_ID)]);

    await saveChoice(choice);

    expect(await readCurrentTitles()).toEqual([expectedTitle]);
  });

  it.each([
    ['renames', { 1: 'Yeni Ad', 2: 'Liman' }, '1'],
    ['renumbers', { 1: 'Liman', 2: 'Tarih' }, '2'],
  ])('survives a guide that %s its channels', async (_, namesById, expectedTitle) => {
    const { saveChoice, importGuides, readCurrentTitles } = await openGuide();
    await saveChoice({ id: '1', name: 'Tarih' });

    await importGuides([formatNamedGuide(namesById)]);

    expect(await readCurrentTitles()).toEqual([expectedTitle]);
  });

  it('survives a refresh that renames the channel', async () => {
    const { storage, playlistId, saveChoice, openEpgScope } = await openGuide();
    await saveChoice(TARIH);
    serveBody(
      formatPlaylist([{ name: 'TR | USTURLAP TV FHD', group: 'Ulusal' }]),
      '/playlist-0.m3u'
    );

    await importPlaylist(storage, playlistId);

    const channel = await findItem(
      await openScope(storage, playlistId),
      'live',
      'live;Ulusal;TR | USTURLAP TV FHD'
    );
    const programmes = await listProgrammes(await openEpgScope(), [channel], {
      startSec: NOW_SEC,
      endSec: NOW_SEC,
    });
    expect(programmes[channel.id]).toMatchObject([{ title: 'tarih.tr' }]);
  });

  it('survives the choice of a version', async () => {
    const { storage, playlistId, channels, saveChoice, readCurrentTitles } = await openGuide();
    await saveChoice(TARIH);

    await saveChosenVersion(storage.userDatabase, playlistId, channels[0], channels[0]);

    expect(await readCurrentTitles()).toEqual(['tarih.tr']);
  });
});
