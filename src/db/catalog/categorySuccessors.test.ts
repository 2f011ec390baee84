import { applyCategoryPreferences, listCategories } from './categories';
import { importEntries } from '../../../test/importEntries';
import { listCategoryPreferences, updateCategoryPreferences } from '../user/categoryPreferences';
import { addFavorite, listFavoriteIds } from '../user/favorites';

const NAMES = ['Alpha', 'Beta', 'Gamma'];

function createGroup(group, names = NAMES, directory = 'a') {
  return names.map((name) => ({
    name,
    group,
    url: `http://tv.example/${directory}/${encodeURIComponent(name)}.m3u8`,
  }));
}

/** Sets `flag` on the first category, refreshes, and lists the names of the categories with it. */
async function listFlaggedNames(flag, entries, newEntries, value = true) {
  const { storage, playlistId, scope, refreshEntries } = await importEntries(entries);
  const [{ id }] = await listCategories(scope.database);
  await updateCategoryPreferences(storage.userDatabase, playlistId, [id], { [flag]: value });
  const { database } = await refreshEntries(newEntries);
  const preferences = await listCategoryPreferences(storage.userDatabase, playlistId);
  return applyCategoryPreferences(await listCategories(database), preferences)
    .filter((category) => category[flag])
    .map(({ name }) => name);
}

it.each(['locked', 'hidden', 'pinned'])('keeps a renamed group %s', async (flag) => {
  expect(await listFlaggedNames(flag, createGroup('Old'), createGroup('New'))).toEqual(['New']);
});

it.each([
  ['new URLs', createGroup('New', NAMES, 'b'), ['New']],
  [
    'new channel names',
    createGroup('New').map((entry) => ({ ...entry, name: `TR ${entry.name}` })),
    ['New'],
  ],
  [
    'a split',
    [...createGroup('One', ['Alpha', 'Beta']), ...createGroup('Two', ['Gamma'])],
    ['One', 'Two'],
  ],
  ['a merge', createGroup('New', [...NAMES, 'Delta', 'Zeta', 'Eta', 'Theta']), ['New']],
  ['a group of namesakes', [...createGroup('New'), ...createGroup('Other', NAMES, 'b')], ['New']],
])('follows a locked group through a renaming with %s', async (_title, entries, expectedNames) => {
  expect(await listFlaggedNames('locked', createGroup('Old'), entries)).toEqual(expectedNames);
});

it('keeps a renamed group of series locked', async () => {
  const createEntries = (group) => [{ name: 'Alpha S01E01', kind: 'series', group }];

  const names = await listFlaggedNames('locked', createEntries('Old'), createEntries('New'));

  expect(names).toEqual(['New']);
});

it('keeps an adult group locked when its new name has no keyword', async () => {
  const names = await listFlaggedNames('locked', createGroup('XXX'), createGroup('Late'), null);

  expect(names).toEqual(['Late']);
});

it('does not pass an unlock to an adult group', async () => {
  const names = await listFlaggedNames('locked', createGroup('Old'), createGroup('XXX'), false);

  expect(names).toEqual(['XXX']);
});

it('does not lock an added group that shares one of three channels', async () => {
  const newEntries = createGroup('New', ['Alpha', 'Delta', 'Zeta']);

  expect(await listFlaggedNames('locked', createGroup('Old'), newEntries)).toEqual([]);
});

it('does not hide a larger group that a hidden one was merged into', async () => {
  const entries = createGroup('Old', ['Alpha']);

  expect(await listFlaggedNames('hidden', entries, createGroup('New'))).toEqual([]);
});

it.each([
  ['a namesake in another renamed group', 'SD', 'live;Old SD;Alpha', 'live;New SD;Alpha'],
  ['a repeat in its renamed group', 'HD', '2;live;Old HD;Alpha', '2;live;New HD;Alpha'],
])('keeps a favorite that has %s', async (_title, secondSuffix, itemId, expectedId) => {
  const createEntries = (prefix) => [
    ...createGroup(`${prefix} HD`),
    ...createGroup(`${prefix} ${secondSuffix}`, NAMES, 'b'),
  ];
  const { storage, playlistId, refreshEntries } = await importEntries(createEntries('Old'));
  await addFavorite(storage.userDatabase, playlistId, { itemType: 'live', itemId });

  await refreshEntries(createEntries('New'));

  expect(await listFavoriteIds(storage.userDatabase, playlistId, 'live')).toEqual([expectedId]);
});
