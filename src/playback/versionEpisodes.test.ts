import { findEpisode } from '~/db/catalog/episodes';

import { findNextInOtherVersion, listAlternativeVersions } from './versionEpisodes';
import { importEntries } from '../../test/importEntries';
import { openWatchHistory } from '../../test/watchHistory';

describe('findNextInOtherVersion', () => {
  /** Looks for the episode after the only one of a dubbed 4K version, S1 E2. */
  async function findNextNumber(otherNames, lockedCategoryIds = []) {
    const { context, listEpisodeTargets } = await openWatchHistory(
      await importEntries([
        { name: 'Liman (2021) Dublaj 4K S01E02', kind: 'series' },
        ...otherNames.map((name) => ({
          name: `Liman (2021) ${name}`,
          kind: 'series',
          group: 'Salon',
        })),
      ])
    );
    const scope = { ...context.scope, lockedCategoryIds };
    const [{ itemId }] = await listEpisodeTargets('Liman 4K', 1);
    return (await findNextInOtherVersion(scope, await findEpisode(scope, itemId)))?.number;
  }

  it('continues in a version of another quality', async () => {
    expect(await findNextNumber(['Dublaj S01E02', 'Dublaj S01E03'])).toBe(3);
  });

  it.each([
    ['has another translation', ['Altyazılı S01E02', 'Altyazılı S01E03'], []],
    ['numbers its episodes differently', ['Dublaj S01E01', 'Dublaj S02E01'], []],
    ['is locked', ['Dublaj S01E02', 'Dublaj S01E03'], ['series;Salon']],
  ])('ignores a version that %s', async (_description, otherNames, lockedCategoryIds) => {
    expect(await findNextNumber(otherNames, lockedCategoryIds)).toBeUndefined();
  });
});

it('lists no version in another language as an alternative', () => {
  const versions = ['TR', 'TR', 'PL', null].map((code, id) => ({ id, code }));

  expect(listAlternativeVersions(versions[0], versions).map(({ id }) => id)).toEqual([1, 3]);
});
