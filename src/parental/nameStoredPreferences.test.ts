import { knownCategories, unnamedPreferences } from '~/db/user/schema.categories';

import { invalidateCategories } from './categories';
import { importGroups } from '../../test/importGroups';

const GROUPS = { Kids: ['Pofuduk'], Sports: ['Ring'], XXX: ['Midnight'] };

/** Leaves the storage as the migration of version 1 does. */
async function importVersion1(type, preferences) {
  const library = await importGroups(type, GROUPS);
  const { storage, playlistId } = library;
  const catalog = await storage.catalogs.getDatabase(playlistId);
  await catalog.executeSql("UPDATE items SET name_key = ''");
  await storage.userDatabase.delete(knownCategories);
  await storage.userDatabase
    .insert(unnamedPreferences)
    .values(preferences.map((preference) => ({ playlistId, ...preference })));
  invalidateCategories();
  return library;
}

it('keeps every preference of the stored catalog', async () => {
  const { listCategories } = await importVersion1('api', [
    { categoryId: 'live:1', hidden: true, pinned: true },
    { categoryId: 'live:2', locked: true },
    { categoryId: 'live:3', isAdult: false, locked: false },
  ]);

  expect(await listCategories()).toMatchObject([
    { name: 'Kids', hidden: true, pinned: true, locked: false, needsReview: false },
    { name: 'Sports', locked: true },
    { name: 'XXX', isAdult: false, locked: false, needsReview: false },
  ]);
});

it("fills an API category's preferences from the M3U group of the same name", async () => {
  const { findCategory } = await importVersion1('api', [
    { categoryId: 'live;Sports', locked: true, pinned: true },
    { categoryId: 'live:2', locked: false },
  ]);

  expect(await findCategory('Sports')).toMatchObject({ locked: false, pinned: true });
});

it('locks nothing else for the lock of a group that the stored catalog lacks', async () => {
  const library = await importVersion1('m3u', [{ categoryId: 'live;Boxing', locked: true }]);

  await library.refreshGroups(GROUPS);

  expect(await library.listChannels()).toEqual(['Pofuduk', 'Ring']);
});

it('takes names from the stored catalog when a refresh renumbers it before any read', async () => {
  const library = await importVersion1('api', [{ categoryId: 'live:2', locked: true }]);

  await library.refreshGroups({ SPORTS: ['Ring'], Kids: ['Pofuduk'] });

  expect(await library.listChannels()).toEqual(['Pofuduk']);
});

describe('after the catalog was purged', () => {
  it.each([
    ['api', { categoryId: 'live:2', locked: true }, { Kids: ['Pofuduk'], Athletics: ['Ring'] }],
    ['api', { categoryId: 'live:2', locked: false }, { Kids: ['Pofuduk'], XXX: ['Midnight'] }],
    ['m3u', { categoryId: 'live;Sports', locked: true }, { Kids: ['Pofuduk'], SPORTS: ['Ring'] }],
  ])('an %s playlist with %j locks the second group of %j', async (type, preference, groups) => {
    const library = await importVersion1(type, [preference]);
    await library.purgeCatalog();

    await library.refreshGroups(groups);

    expect(await library.listChannels()).toEqual(['Pofuduk']);
  });

  it('opens no channel of a locked M3U group that has an unrelated name', async () => {
    const library = await importVersion1('m3u', [{ categoryId: 'live;Sports', locked: true }]);
    await library.purgeCatalog();

    await library.refreshGroups({ Kids: ['Pofuduk'], Athletics: ['Ring'] });

    expect(await library.listChannels()).not.toContain('Ring');
  });

  it('keeps a lock until a catalog has its id', async () => {
    const library = await importVersion1('api', [{ categoryId: 'live:2', locked: true }]);
    await library.purgeCatalog();

    await library.refreshGroups({ Kids: ['Pofuduk'] });
    await library.refreshGroups(GROUPS);

    expect(await library.findCategory('Sports')).toMatchObject({ locked: true });
  });
});
