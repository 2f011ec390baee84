import { listItemPage } from '~/db/catalog/itemPages';

import { moveCategories } from './categoryMoves';
import { importGroups } from '../../test/importGroups';

const GROUPS = { News: ['Kuzey'], Arşiv: ['Deep Hush'] };

let library;

async function moveGroup(name, target) {
  const { id } = await library.findCategory(name);
  await moveCategories(library.storage, library.playlistId, [id], target);
  await library.refreshGroups();
}

async function listMovies() {
  const scope = await library.policy.openScope(library.storage, library.playlistId);
  const { items } = await listItemPage(scope, { kind: 'movie', categoryId: null }, null);
  return items.map(({ title }) => title);
}

describe('a group that was moved to Movies', () => {
  beforeEach(async () => {
    library = await importGroups('m3u', GROUPS);
    await moveGroup('Arşiv', 'movie');
  });

  it('is omitted from Live', async () => {
    expect(await library.listChannels()).toEqual(['Kuzey']);
  });

  it.each(['Arşiv', 'TR | ARŞİV'])('stays there when a refresh names it %s', async (name) => {
    await library.refreshGroups({ News: ['Kuzey'], [name]: ['Deep Hush', 'Kum'] });

    expect(await listMovies()).toEqual(['Deep Hush', 'Kum']);
  });

  it.each(['Arşiv', 'TR | ARŞİV'])('moves back under the name %s', async (name) => {
    await library.refreshGroups({ News: ['Kuzey'], [name]: ['Deep Hush'] });

    await moveGroup(name, 'live');

    expect(await library.listChannels()).toEqual(['Kuzey', 'Deep Hush']);
  });

  it('takes a lock back to Live', async () => {
    await library.updateGroup('Arşiv', { locked: true });

    await moveGroup('Arşiv', 'live');

    expect(await library.findCategory('Arşiv')).toMatchObject({ kind: 'live', locked: true });
  });
});

it('keeps the lock of a moved group', async () => {
  library = await importGroups('m3u', GROUPS);
  await library.updateGroup('Arşiv', { locked: true });

  await moveGroup('Arşiv', 'movie');

  expect(await library.findCategory('Arşiv')).toMatchObject({ kind: 'movie', locked: true });
});

it('keeps the lock of a stream that a moved open group lists too', async () => {
  library = await importGroups('m3u', { Popular: ['Midnight', 'Kum'], XXX: ['Midnight'] });

  await moveGroup('Popular', 'movie');

  expect(await listMovies()).toEqual(['Kum']);
});

it('does not move another group with the same key', async () => {
  library = await importGroups('m3u', { ...GROUPS, 'Arşiv HD': ['Lodos'] });

  await moveGroup('Arşiv', 'movie');

  expect(await library.listChannels()).toEqual(['Kuzey', 'Lodos']);
});

it('moves the episodes of a series group to Movies', async () => {
  library = await importGroups('m3u', { News: ['Kuzey'], Arşiv: ['Liman S01E01', 'Liman S01E02'] });

  await moveGroup('Arşiv', 'movie');

  expect(await listMovies()).toEqual(['Liman S01E01', 'Liman S01E02']);
});
