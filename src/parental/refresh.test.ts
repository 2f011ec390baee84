import { skipPendingReviews } from './categories';
import { importGroups } from '../../test/importGroups';
import { provider } from '../../test/testProvider';

const KIDS = ['Pofuduk'];
const SPORTS = ['Ring', 'Volta'];
const ADULT = ['Midnight'];

async function importLockedSports(type) {
  const library = await importGroups(type, { Kids: KIDS, Sports: SPORTS, XXX: ADULT });
  await library.updateGroup('Sports', { locked: true });
  return library;
}

describe.each([
  ['[]', 'incomplete'],
  ['{"error":"Database is busy"}', 'provider-unavailable'],
])('get_live_categories answering %s', (body, code) => {
  let library;

  beforeEach(async () => {
    library = await importGroups('api', { Kids: KIDS, XXX: ADULT, '': ['Kuzey'] });
    provider.bodiesByAction.set('get_live_categories', body);
  });

  it('fails the refresh', async () => {
    await expect(library.refreshGroups()).rejects.toMatchObject({ code });
  });

  it('changes no lock', async () => {
    await expect(library.refreshGroups()).rejects.toThrow();
    expect(await library.listChannels()).toEqual(['Pofuduk', 'Kuzey']);

    await library.refreshGroups({ Kids: KIDS, XXX: ADULT, '': ['Kuzey'] });
    expect(await library.listChannels()).toEqual(['Pofuduk', 'Kuzey']);
  });
});

it('fails a refresh without categories after a purge too', async () => {
  const library = await importGroups('api', { XXX: ADULT, '': ['Kuzey'] });
  await library.purgeCatalog();

  const refresh = library.refreshGroups({ '': ['Midnight', 'Kuzey'] });

  await expect(refresh).rejects.toMatchObject({ code: 'incomplete' });
});

it("locks an omitted adult category that has an open one's earlier id", async () => {
  const { refreshGroups, listChannels } = await importGroups('api', { Kids: KIDS, XXX: ADULT });
  const streams = [
    { stream_id: 1, name: 'Pofuduk', category_id: 2 },
    { stream_id: 2, name: 'Midnight', category_id: 1 },
  ];
  provider.bodiesByAction.set(
    'get_live_categories',
    '[{"category_id":2,"category_name":"TR | Kids"}]'
  );
  provider.bodiesByAction.set('get_live_streams', JSON.stringify(streams));

  await refreshGroups();

  expect(await listChannels()).toEqual(['Pofuduk']);
});

it('refreshes an API playlist that has never listed categories', async () => {
  const { refreshGroups, listChannels } = await importGroups('api', { '': KIDS });

  await refreshGroups({ '': ['Pofuduk', 'Kuzey'] });

  expect(await listChannels()).toEqual(['Pofuduk', 'Kuzey']);
});

it("needs no review for a kind's first import", async () => {
  const { refreshGroups, findCategory } = await importGroups('api', { Kids: KIDS });
  provider.bodiesByAction.set('get_vod_categories', '[{"category_id":1,"category_name":"Drama"}]');
  provider.bodiesByAction.set('get_vod_streams', '[{"stream_id":1,"name":"Kum","category_id":1}]');

  await refreshGroups();

  expect(await findCategory('Drama')).toMatchObject({ needsReview: false, locked: false });
});

it("needs a review for a kind's first import when a locked category disappears with it", async () => {
  const { refreshGroups, findCategory } = await importLockedSports('m3u');

  await refreshGroups({ Kids: KIDS, Boxing: ['Ring S01E01'] });

  expect(await findCategory('Boxing')).toMatchObject({ kind: 'series', needsReview: true });
});

describe.each(['m3u', 'api'])('a refresh of an %s playlist', (type) => {
  it.each([
    ['moves a channel to a new group', { Kids: KIDS, Sports: ['Volta'], Boxing: ['Ring'] }],
    [
      'permutes ids and prefixes names',
      { 'TR | XXX': ADULT, 'TR | Kids': KIDS, 'TR | Sports': SPORTS },
    ],
    ['gives the group an unrelated name', { Kids: KIDS, Athletics: SPORTS }],
    ['removes the keyword from an adult group', { Kids: KIDS, Late: ADULT }],
    [
      'splits the group by country',
      { Kids: KIDS, 'TR: Sports': ['Ring'], 'DE: Sports': ['Volta'] },
    ],
  ])('keeps a lock when the provider %s', async (_title, groups) => {
    const { refreshGroups, listChannels } = await importLockedSports(type);

    await refreshGroups(groups);

    expect(await listChannels()).toEqual(['Pofuduk']);
  });

  it('locks an adult category that has the id of an unlocked one', async () => {
    const library = await importGroups(type, { Kids: KIDS, 'Adult Classics': ['Lodos'] });
    await library.updateGroup('Adult Classics', { locked: false });

    await library.refreshGroups({ Kids: KIDS, XXX: ADULT });

    expect(await library.findCategory('XXX')).toMatchObject({ locked: true });
  });

  it('keeps the lock of a group that is omitted once and then renamed', async () => {
    const { refreshGroups, findCategory } = await importLockedSports(type);

    await refreshGroups({ Kids: KIDS });
    await refreshGroups({ Kids: KIDS, SPORTS });

    expect(await findCategory('SPORTS')).toMatchObject({ locked: true, needsReview: false });
  });

  it.each(['SPORTS', 'Athletics'])('keeps a lock under the name %s after a purge', async (name) => {
    const { purgeCatalog, refreshGroups, listChannels } = await importLockedSports(type);
    await purgeCatalog();

    await refreshGroups({ Kids: KIDS, [name]: SPORTS });

    expect(await listChannels()).toEqual(['Pofuduk']);
  });

  it('locks the uncategorized channels when those of a locked group join them', async () => {
    const library = await importGroups(type, { Kids: KIDS, XXX: ADULT, '': ['Kuzey'] });

    await library.refreshGroups({ Kids: KIDS, '': ['Kuzey', 'Midnight'] });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('locks as many uncategorized channels as before when a purged lock disappears', async () => {
    const library = await importGroups(type, { Kids: KIDS, XXX: ADULT, '': ['Kuzey'] });
    await library.purgeCatalog();

    await library.refreshGroups({ Kids: KIDS, '': ADULT });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('locks the uncategorized channels when one locked channel loses its group', async () => {
    const library = await importGroups(type, { Kids: KIDS, XXX: SPORTS, '': ['Kuzey'] });

    await library.refreshGroups({ Kids: KIDS, XXX: ['Volta'], '': ['Ring'] });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('locks a group that returns with a locked channel', async () => {
    const library = await importGroups(type, { Kids: KIDS, XXX: SPORTS, Late: ['Kuzey'] });
    await library.refreshGroups({ Kids: KIDS, XXX: SPORTS });

    await library.refreshGroups({ Kids: KIDS, XXX: ['Volta'], Late: ['Ring'] });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  describe('before parental controls are turned on', () => {
    const MOVED = { Kids: KIDS, Sports: ['Volta'], XXX: ADULT, Boxing: ['TR: Ring HD'] };

    it.each([
      ['moves a locked channel to a new group', [MOVED]],
      [
        'moves it on to another new group',
        [MOVED, { ...MOVED, Boxing: ['Arena'], Fight: ['Ring'] }],
      ],
      ['removes the keyword from an adult group', [{ Kids: KIDS, Sports: SPORTS, Late: ADULT }]],
      ['omits a locked group and then renames it', [{ Kids: KIDS }, { Kids: KIDS, Arena: SPORTS }]],
    ])('keeps a lock when the provider %s', async (_title, refreshes) => {
      const library = await importLockedSports(type);
      for (const groups of refreshes) await library.refreshGroups(groups);

      await skipPendingReviews(library.storage);

      expect(await library.listChannels()).toEqual(['Pofuduk']);
    });

    it('keeps the lock of a moved channel after a purge', async () => {
      const library = await importLockedSports(type);
      await library.purgeCatalog();
      await library.refreshGroups(MOVED);

      await skipPendingReviews(library.storage);

      expect(await library.listChannels()).toEqual(['Pofuduk']);
    });

    it('opens a new group that has received no locked channel', async () => {
      const library = await importLockedSports(type);
      await library.refreshGroups({ ...MOVED, Popular: ['Kuzey', 'Volta'] });

      await skipPendingReviews(library.storage);

      expect(await library.listChannels()).toEqual(['Pofuduk', 'Kuzey']);
    });
  });

  describe('with a locked stream that an earlier group lists too', () => {
    let library;

    beforeEach(async () => {
      library = await importGroups(type, { 'Most watched': KIDS, Sports: SPORTS });
      await library.updateGroup('Sports', { locked: true });
      await library.refreshGroups({ 'Most watched': ['Ring', 'Pofuduk'], Sports: SPORTS });
    });

    it('locks the stream in that group', async () => {
      expect(await library.listChannels('Most watched')).toEqual(['Pofuduk']);
    });

    it('keeps the stream locked there when its own group gets unrelated names', async () => {
      await library.refreshGroups({ 'Most watched': ['Ring', 'Pofuduk'], Athletics: SPORTS });
      await library.refreshGroups({ 'Most watched': ['Ring', 'Pofuduk'], Arena: SPORTS });

      expect(await library.listChannels('Most watched')).toEqual(['Pofuduk']);
    });

    it('keeps the stream locked there when it moves to a new group', async () => {
      await library.refreshGroups({
        'Most watched': ['Ring', 'Pofuduk'],
        Sports: ['Volta', 'Arena'],
        Boxing: ['Ring'],
      });

      expect(await library.listChannels('Most watched')).toEqual(['Pofuduk']);
    });

    it('lists the stream in both groups during an unlock', async () => {
      library.policy.startUnlock();

      expect(await library.listChannels('Most watched')).toEqual(['Ring', 'Pofuduk']);
      expect(await library.listChannels('Sports')).toEqual(['Ring', 'Volta']);
    });
  });
});

describe('a renamed category', () => {
  async function renameGroup(name, changes, newName) {
    const library = await importGroups('m3u', { [name]: SPORTS });
    await library.updateGroup(name, changes);
    await library.refreshGroups({ [newName]: SPORTS });
    return library.findCategory(newName);
  }

  it.each(['locked', 'hidden', 'pinned', 'isAdult'])('keeps the flag %s', async (flag) => {
    const category = await renameGroup('TR | Spor', { [flag]: true }, '┃TR┃ SPOR ᴴᴰ');

    expect(category).toMatchObject({ [flag]: true, needsReview: false });
  });

  it.each([{ locked: false }, { isAdult: false }])('does not inherit %j', async (changes) => {
    expect(await renameGroup('Adults', changes, 'TR | ADULTS')).toMatchObject({ locked: true });
  });

  it.each([{ locked: false }, { isAdult: false }])(
    'keeps %j under the same name',
    async (changes) => {
      expect(await renameGroup('Adults', changes, 'Adults')).toMatchObject({ locked: false });
    }
  );

  it("does not match another country's category", async () => {
    const category = await renameGroup('TR | Sport', { pinned: true }, 'DE | Sport');

    expect(category).toMatchObject({ pinned: false, needsReview: true });
  });

  it('inherits the lock of one of two possible predecessors', async () => {
    const library = await importGroups('m3u', { 'TR | Sport': KIDS, 'DE | Sport': SPORTS });
    await library.updateGroup('DE | Sport', { locked: true });

    await library.refreshGroups({ Sport: SPORTS });

    expect(await library.findCategory('Sport')).toMatchObject({ locked: true });
  });

  it('takes the preferences of the predecessor with the same tags', async () => {
    const library = await importGroups('m3u', { 'Sport SD': ['Ring'], 'Sport 4K': ['Volta'] });
    await library.updateGroup('Sport SD', { hidden: true });

    await library.refreshGroups({ 'TR | Sport SD': ['Ring'], 'TR | Sport 4K': ['Volta'] });

    expect(await library.listChannels()).toEqual(['Volta']);
  });

  it('inherits from the first name when no predecessor has its tags', async () => {
    const library = await importGroups('m3u', { Kids: KIDS, 'Sport HD': SPORTS, Sport: SPORTS });
    await library.updateGroup('Sport', { hidden: true });

    await library.refreshGroups({ Kids: KIDS, 'Sport 4K': SPORTS });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it.each(['SPORTS', 'World Cup'])('stays locked when %s gets its earlier name', async (name) => {
    const library = await importGroups('m3u', { Kids: KIDS, Sports: SPORTS });
    await library.refreshGroups({ Kids: KIDS, [name]: SPORTS });
    await library.updateGroup(name, { locked: true });

    await library.refreshGroups({ Kids: KIDS, Sports: SPORTS });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });
});

describe('a new category', () => {
  let library;

  beforeEach(async () => {
    library = await importGroups('api', { Kids: KIDS });
    await library.refreshGroups({ Popular: ['Pofuduk', 'Ring'], Kids: KIDS });
  });

  it('locks only the streams that no open category lists', async () => {
    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('stays locked through a later refresh that renames it', async () => {
    await library.refreshGroups({ POPULAR: ['Ring'], Kids: KIDS });

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('opens after its review', async () => {
    await library.updateGroup('Popular', { needsReview: false });

    expect(await library.listChannels('Popular')).toEqual(['Pofuduk', 'Ring']);
  });

  it('opens when parental controls are turned on after its arrival', async () => {
    await skipPendingReviews(library.storage);

    expect(await library.listChannels('Popular')).toEqual(['Pofuduk', 'Ring']);
  });
});
