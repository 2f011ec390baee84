import { createVersionPreference, readTitleVersions, selectTitleVersion } from './titleVersions';
import { importEntries } from '../../test/importEntries';
import { openWatchHistory } from '../../test/watchHistory';

const createVersion = (id, code, translation = null, quality = null) => ({
  id,
  code,
  translation,
  quality,
});

const VERSIONS = {
  dubbed: createVersion('dubbed', 'TR', 'dubbed'),
  subtitled: createVersion('subtitled', 'TR', 'subtitled'),
  ultraHd: createVersion('ultraHd', null, null, '4K'),
  polishDubbed: createVersion('polishDubbed', 'PL', 'dubbed'),
  english: createVersion('english', 'en'),
};

function selectId(versionIds, choice, playedVersionId) {
  const versions = versionIds.map((id) => VERSIONS[id]);
  const preference = choice && createVersionPreference(choice);
  return selectTitleVersion({ versions, playedVersionId }, preference, versionIds[0]).id;
}

describe('selectTitleVersion', () => {
  it('selects the opened version without a preference', () => {
    const versions = { versions: Object.values(VERSIONS) };

    expect(selectTitleVersion(versions, null, 'ultraHd').id).toBe('ultraHd');
  });

  it.each([
    [['TR', 'subtitled'], ['dubbed', 'subtitled'], 'subtitled'],
    [['TR', 'subtitled', 'FHD'], ['dubbed', 'subtitled'], 'subtitled'],
    [['TR', null, '4K'], ['dubbed', 'ultraHd'], 'ultraHd'],
    [['TR', 'dubbed'], ['polishDubbed', 'subtitled'], 'subtitled'],
    [['en'], ['ultraHd', 'dubbed', 'english'], 'english'],
    [[null, null, '4K'], ['dubbed', 'english'], 'dubbed'],
  ])('after the choice %j for another title, selects among %j %s', (traits, ids, expected) => {
    expect(selectId(ids, createVersion('other', ...traits))).toBe(expected);
  });

  it('prefers the played version to a choice for another title', () => {
    const choice = createVersion('other', 'TR', 'dubbed');

    expect(selectId(['dubbed', 'subtitled'], choice, 'subtitled')).toBe('subtitled');
  });

  it('prefers a choice for this title to the played version', () => {
    expect(selectId(['dubbed', 'subtitled'], VERSIONS.subtitled, 'dubbed')).toBe('subtitled');
  });
});

describe('readTitleVersions', () => {
  let history;

  beforeEach(async () => {
    const entries = ['Dublaj', 'Altyazılı', '4K'].map((tag) => ({
      name: `Kum (2021) ${tag}`,
      group: `${tag} Filmler`,
      kind: 'movie',
    }));
    history = await openWatchHistory(await importEntries(entries));
  });

  async function readVersions(scopeChanges) {
    const { id } = await history.findByTitle('movie', 'Kum Dublaj');
    const scope = { ...history.context.scope, ...scopeChanges };
    return readTitleVersions({ ...history.context, scope }, 'movie', id);
  }

  it.each([
    [{}, ['Dublaj', 'Altyazılı', '4K']],
    [{ lockedCategoryIds: ['movie;4K Filmler'] }, ['Dublaj', 'Altyazılı']],
    [{ lockedCategoryIds: ['movie;Dublaj Filmler'] }, []],
    [{ mergesVersions: false }, ['Dublaj']],
  ])('lists in a scope with %j the versions %j', async (scopeChanges, expected) => {
    expect((await readVersions(scopeChanges)).versions.map(({ label }) => label)).toEqual(expected);
  });

  it('names the version that was played last', async () => {
    await history.playMovie('Kum Dublaj', 300);
    await history.playMovie('Kum 4K', 600);

    expect((await readVersions()).playedVersionId).toBe('movie;4K Filmler;Kum (2021) 4K');
  });
});
