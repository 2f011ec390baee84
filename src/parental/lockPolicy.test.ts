import { observable } from '@legendapp/state';

import { appState$ } from '~/store/store-appState';

import { createLockPolicy, observePinExpiry } from './lockPolicy';
import { importGroups } from '../../test/importGroups';

const GROUPS = { Kids: ['Pofuduk', 'Midnight'], XXX: ['Midnight'] };

let library;
let storage;
let playlistId;
let policy;

beforeEach(async () => {
  library = await importGroups('api', GROUPS);
  ({ storage, playlistId, policy } = library);
});

describe('openScope', () => {
  it('excludes nothing while parental controls are off', async () => {
    const scope = await createLockPolicy(observable(false)).openScope(storage, playlistId);

    expect(scope.lockedCategoryIds).toEqual([]);
  });

  it.each([
    [false, []],
    [true, ['live:2']],
  ])('with ignoresUnlock=%s, excludes %j during an unlock', async (ignoresUnlock, expectedIds) => {
    policy.startUnlock();

    const scope = await policy.openScope(storage, playlistId, { ignoresUnlock });

    expect(scope.lockedCategoryIds).toEqual(expectedIds);
  });
});

describe('findProtectingCategory', () => {
  it.each([
    ['an open channel that a new category lists too', 'live:1', undefined],
    ['an adult channel that an open category lists too', 'live:2', 'XXX'],
    ['a channel of a new category', 'live:3', 'Popular'],
    ['an absent channel', 'live:4', undefined],
  ])('handles %s', async (_title, itemId, expectedName) => {
    await library.refreshGroups({ ...GROUPS, Popular: ['Pofuduk', 'Ring'] });

    const category = await policy.findProtectingCategory(storage, {
      playlistId,
      itemType: 'live',
      itemId,
    });

    expect(category?.name).toBe(expectedName);
  });
});

describe('isStoredCategoryProtected', () => {
  it.each([
    ['Kids', false],
    ['TR | KIDS', false],
    ['XXX', true],
    ['Never listed', true],
  ])('returns for %s, without a catalog, %s', async (name, expected) => {
    await library.purgeCatalog();

    expect(
      await policy.isStoredCategoryProtected(storage, playlistId, { kind: 'live', name })
    ).toBe(expected);
  });
});

describe('observeLocks', () => {
  it.each([
    ['the end of an unlock', () => policy.endUnlock()],
    ['a new category lock', () => library.updateGroup('Kids', { locked: true })],
  ])('reports %s', async (_title, changeLock) => {
    policy.startUnlock();
    const listener = jest.fn();
    const unsubscribe = policy.observeLocks(listener);

    await changeLock();
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('observePinExpiry', () => {
  it.each([
    ['background', 2],
    ['inactive', 0],
  ])('reports a change to %s and back %d times', (appState, expectedCallCount) => {
    const listener = jest.fn();
    const unsubscribe = observePinExpiry(listener);

    appState$.set(appState);
    appState$.set('active');
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('a category lock', () => {
  it.each([
    ['Kids', [{ locked: true }, { isAdult: true }, { isAdult: false }], true],
    ['Kids', [{ isAdult: true }, { isAdult: false }], false],
    ['Kids', [{ locked: false }, { isAdult: true }], true],
    ['XXX', [{ isAdult: false }], false],
    ['XXX', [{ locked: false }, { isAdult: false }, { isAdult: true }], true],
  ])('of %s after %j is %s', async (name, changeList, expected) => {
    for (const changes of changeList) await library.updateGroup(name, changes);

    expect((await library.findCategory(name)).locked).toBe(expected);
  });
});
