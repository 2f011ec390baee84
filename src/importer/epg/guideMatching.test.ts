import { formatChannel, formatGuide } from '../../../test/formatGuide';
import { createGuideFixture, formatCurrentProgramme } from '../../../test/guideFixture';

/** `namesById` describes the guide. Returns the id of the guide channel that each entry matches. */
async function matchEntries(entries, namesById) {
  const { importGuides, readCurrentTitles } = await createGuideFixture(entries);
  await importGuides([
    formatGuide([
      ...Object.entries(namesById).map(([id, name]) => formatChannel(id, name)),
      ...Object.keys(namesById).map((id) => formatCurrentProgramme(id)),
    ]),
  ]);
  return readCurrentTitles();
}

// Without any match there is no guide to read.
async function matchEntry(entry, namesById) {
  const [id] = await matchEntries([entry, { name: 'Other' }], { ...namesById, other: 'Other' });
  return id;
}

it.each([
  ['TR: Vadi TV FHD', 'Vadi TV'],
  ['Vadi 1 (720p) [Not 24/7]', 'VADİ1 HD'],
  ['Vadi TV', 'VADİ'],
  ['Vadi Fernsehen', 'vadi.tv'],
  ['V2TV', 'V2'],
  ['The Vadi Channel', 'Vadi'],
  ['Vadi (Liman)', 'Vadi'],
  ['TR: Vadi Türkiye', 'Vadi'],
  ['ZIRVE: Vadi', 'Vadi'],
])('matches %j to %j', async (name, guideName) => {
  expect(await matchEntry({ name }, { a: guideName })).toBe('a');
});

it.each([
  ['Vadi 2', 'Vadi'],
  ['Vadi', 'Vadi +1'],
  ['Vadi 8.5', 'Vadi 85'],
  ['Kanal 9', 'TV 9'],
  ['Vadi (West)', 'Vadi'],
  ['Vadi (Germany)', 'Vadi'],
  ['TR: Vadi Türk', 'Vadi TV'],
  ['⚽', '★'],
])('does not match %j to %j', async (name, guideName) => {
  expect(await matchEntry({ name }, { a: guideName })).toBeNull();
});

it('prefers the clean name to the name without filler words', async () => {
  expect(await matchEntry({ name: 'Vadi TV HD' }, { a: 'Vadi', b: 'Vadi TV' })).toBe('b');
});

it("does not give a radio station a television channel's guide", async () => {
  expect(await matchEntry({ name: 'Vadi Pop', group: 'Radyo' }, { a: 'Vadi Pop TV' })).toBeNull();
});

describe('countries', () => {
  it.each([
    ['name', { name: 'TR: Vadi' }],
    ['category', { name: 'Vadi', group: 'TR | ULUSAL' }],
    ['unmatched id', { name: 'Vadi', attributes: 'tvg-id="old.tr"' }],
  ])("takes the guide of the country in the channel's %s", async (_, entry) => {
    expect(await matchEntry(entry, { 'a.at': 'Vadi', b: 'Vadi', 'c.tr': 'Vadi' })).toBe('c.tr');
  });

  it.each([
    ['id', { 'a.at': 'Vadi' }],
    ['name', { a: 'AT: Vadi' }],
  ])('takes no guide channel with another country in its %s', async (_, namesById) => {
    expect(await matchEntry({ name: 'TR: Vadi' }, namesById)).toBeNull();
  });

  it('gives a channel without a country the guide of the only country with its name', async () => {
    expect(await matchEntry({ name: 'Vadi' }, { 'a.tr': 'Vadi' })).toBe('a.tr');
  });

  it('does not guess between countries for a channel without one', async () => {
    expect(await matchEntry({ name: 'Vadi' }, { 'a.at': 'Vadi', 'b.tr': 'Vadi' })).toBeNull();
  });
});

describe('versions', () => {
  const VERSIONS = [{ name: 'TR: Vadi 4K' }, { name: 'TR: Vadi HD', attributes: 'tvg-id="b"' }];

  it("share the guide of one version's id, before any match by name", async () => {
    expect(await matchEntries(VERSIONS, { a: 'Vadi', b: 'Eski Ad' })).toEqual(['b', 'b']);
  });

  it('keep the guides of their own ids', async () => {
    const entries = [...VERSIONS, { name: 'TR: Vadi SD', attributes: 'tvg-id="c"' }];

    expect((await matchEntries(entries, { b: 'B', c: 'C' })).slice(1)).toEqual(['b', 'c']);
  });
});

it('reads a guide that version 1 matched by name', async () => {
  const { importGuides, openEpgScope, readCurrentTitles } = await createGuideFixture();
  await importGuides([formatGuide([formatCurrentProgramme('kuzey.tr', 'Bulletin')])]);
  const { database } = await openEpgScope();

  await database.executeSql("UPDATE channel_keys SET key = 'name:kuzey news'");

  expect(await readCurrentTitles()).toEqual(['Bulletin']);
});
