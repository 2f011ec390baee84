import { chooseCountries } from './categories';
import { importGroups } from '../../test/importGroups';

const GROUPS = { 'TR | Haber': ['Kuzey'], 'DE | Sport': ['Nord'], Music: ['Tambur'] };

describe('a choice of countries', () => {
  let library;

  beforeEach(async () => {
    library = await importGroups('m3u', GROUPS);
    await chooseCountries(library.storage, { playlistId: library.playlistId, codes: ['TR'] });
  });

  it('hides other countries, and categories without one', async () => {
    expect(await library.listChannels()).toEqual(['Kuzey']);
  });

  it.each([
    ['DE | Sport', false, ['Kuzey', 'Nord']],
    ['TR | Haber', true, []],
  ])('yields to %s having hidden=%s', async (name, hidden, expectedChannels) => {
    await library.updateGroup(name, { hidden });

    expect(await library.listChannels()).toEqual(expectedChannels);
  });

  it.each([
    ['TR | Spor', false],
    ['DE | Kinder', true],
    ['FR | Sport', true],
  ])('gives %s, which arrives later, hidden=%s', async (name, hidden) => {
    await library.refreshGroups({ ...GROUPS, [name]: ['Volta'] });

    expect(await library.findCategory(name)).toMatchObject({ hidden });
  });
});
