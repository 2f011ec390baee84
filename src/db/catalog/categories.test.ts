import { applyCategoryPreferences, listCategories } from './categories';
import { importEntries } from '../../../test/importEntries';
import { listCategoryPreferences, updateCategoryPreferences } from '../user/categoryPreferences';

const NEWS = { name: 'Kuzey News', group: 'News' };
const KIDS = { name: 'Pofuduk Kids', group: 'Kids' };
const API_CATEGORY = { id: 'live:12', kind: 'live', name: 'News', isAdult: false, itemCount: 1 };

it('lists categories in provider order with their item counts', async () => {
  const { scope } = await importEntries([NEWS, KIDS, { ...NEWS, name: 'Harborview TV' }]);

  expect(await listCategories(scope.database)).toMatchObject([
    { name: 'News', itemCount: 2 },
    { name: 'Kids', itemCount: 1 },
  ]);
});

it('keeps pinned and hidden categories through a refresh that reorders them', async () => {
  const { storage, playlistId, refreshEntries } = await importEntries([NEWS, KIDS]);
  const { userDatabase } = storage;
  await updateCategoryPreferences(userDatabase, playlistId, ['live;News'], { pinned: true });
  await updateCategoryPreferences(userDatabase, playlistId, ['live;Kids'], { hidden: true });

  const { database } = await refreshEntries([KIDS, NEWS]);

  const preferences = await listCategoryPreferences(userDatabase, playlistId);
  expect(applyCategoryPreferences(await listCategories(database), preferences)).toMatchObject([
    { name: 'Kids', pinned: false, hidden: true },
    { name: 'News', pinned: true, hidden: false },
  ]);
});

it('applies the preferences of an M3U group to the API category of the same name', () => {
  const preferences = [{ categoryId: 'live;News', locked: true, hidden: true, pinned: true }];

  expect(applyCategoryPreferences([API_CATEGORY], preferences)).toMatchObject([
    { locked: true, hidden: true, pinned: true },
  ]);
});

it("prefers an API category's own preference to that of the M3U group", () => {
  const preferences = [
    { categoryId: 'live;News', locked: true },
    { categoryId: 'live:12', locked: false },
  ];

  expect(applyCategoryPreferences([API_CATEGORY], preferences)).toMatchObject([{ locked: false }]);
});
