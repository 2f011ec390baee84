import {
  formatAddress,
  type CategoryAddress,
  type CategoryKey,
  type KindHistory,
  type KnownCategory,
} from '~/db/user/knownCategories';
import { parseCategoryName } from '~/iptv/names/categories';
import { getNameKeyRange } from '~/iptv/names/nameKeys';
import { normalizeName } from '~/iptv/names/normalizeName';

/** Bounds one JavaScript task: `createKnownCategory` parses a name, which is slow. */
export const NAMES_PER_TASK = 25;

type MatchContext = {
  /** Includes every stored category with the name or the `baseKey` of the matched one. */
  storedCategories: KnownCategory[];
  /** The result of `listEntityCategories`. */
  entityCategories: KnownCategory[];
  /** The `formatAddress` of every category of the new catalog. */
  listedAddresses: ReadonlySet<string>;
  /** The categories of the new catalog that have the same `baseKey`, and a name not yet stored. */
  addedCategories: CategoryKey[];
  history: KindHistory | undefined;
};

type CategoryMatch = {
  category: KnownCategory;
  /** The stored categories of the same kind that `category` is the new name of. */
  renamedCategories: KnownCategory[];
};

/** Returns a category that no import has listed, without preferences. */
export function createKnownCategory(
  playlistId: string,
  { kind, name }: CategoryAddress
): KnownCategory {
  const { nameKey, code, displayName, label } = parseCategoryName(kind, name);
  return {
    playlistId,
    kind,
    name: name ?? '',
    baseKey: getNameKeyRange(nameKey).start,
    code,
    displayName,
    tags: label,
    importNumber: 0,
    itemCount: 0,
    needsReview: false,
    mayBeRenamedLock: false,
    isAdult: null,
    locked: null,
    hidden: null,
    pinned: null,
    movedTo: null,
  };
}

export function hasLock({ locked, isAdult }: Pick<KnownCategory, 'locked' | 'isAdult'>): boolean {
  return locked ?? isAdult ?? false;
}

/** Ignores a code that only one side has, where that leaves one key. */
export function filterByKey<Row extends CategoryKey>(rows: Row[], key: CategoryKey): Row[] {
  const compatibleRows = rows.filter((row) => areKeysCompatible(row, key));
  const equalRows = compatibleRows.filter(({ code }) => code === key.code);
  if (equalRows.length > 0) return equalRows;
  return new Set(compatibleRows.map(({ code }) => code)).size === 1 ? compatibleRows : [];
}

/** Gives a category whose name is not stored the preferences of the one that it replaces. */
export function matchAddedCategory(added: KnownCategory, context: MatchContext): CategoryMatch {
  const { storedCategories, entityCategories, listedAddresses, addedCategories, history } = context;
  const similarCategories = storedCategories.filter(
    (stored) => areKeysCompatible(stored, added) || isReclassified(stored, added)
  );
  const isAbsent = (stored: KnownCategory) => !listedAddresses.has(formatAddress(stored));
  const absentCategories = similarCategories.filter(isAbsent);
  const renamedCategories = [
    ...filterByKey(absentCategories, added).filter((stored) =>
      filterByKey(addedCategories, stored).includes(added)
    ),
    ...entityCategories.filter((stored) => isAbsent(stored) && isTruncatedAtEntity(stored, added)),
  ];
  const predecessors =
    renamedCategories.length > 0
      ? renamedCategories
      : absentCategories.filter((stored) => isReclassified(stored, added));
  // `SPORT HD` and `SPORT 4K` have one key, and can have different preferences.
  const predecessor = predecessors.find(({ tags }) => tags === added.tags) ?? predecessors[0];

  // An unlock and a cleared adult flag are never inherited. An uncertain match inherits any lock.
  const lockedSources = (predecessor ? predecessors : similarCategories).filter(hasLock);
  const category = {
    ...added,
    needsReview: predecessor
      ? predecessors.some((stored) => stored.needsReview || canReplaceLock(stored, added, history))
      : Boolean(history?.importNumber),
    mayBeRenamedLock: predecessors.some((stored) => stored.mayBeRenamedLock),
    isAdult: added.isAdult || lockedSources.some(({ isAdult }) => isAdult) || null,
    locked: lockedSources.some(({ locked }) => locked) || null,
    hidden: predecessor?.hidden ?? null,
    pinned: predecessor?.pinned ?? null,
    movedTo: predecessor?.movedTo ?? null,
  };
  return { category, renamedCategories };
}

/** Returns true when `listed`, which is `stored` in a new catalog, can hold an absent lock's streams. */
export function canReplaceLock(
  stored: KnownCategory,
  listed: KnownCategory,
  history: KindHistory | undefined
): boolean {
  const lockImportNumber = history?.absentLockImportNumber;
  if (!lockImportNumber) return false;
  // The provider can have given the locked category its earlier name again.
  if (stored.importNumber < lockImportNumber) return true;
  // The streams of a category that the API omits become uncategorized.
  const isLockNewlyAbsent = stored.importNumber === lockImportNumber;
  return listed.name === '' && (isLockNewlyAbsent || listed.itemCount > stored.itemCount);
}

function areKeysCompatible(first: CategoryKey, second: CategoryKey): boolean {
  return (
    first.baseKey === second.baseKey &&
    (first.code === second.code || first.code === null || second.code === null)
  );
}

function isReclassified(stored: KnownCategory, added: KnownCategory): boolean {
  return stored.name === added.name && stored.kind !== added.kind;
}

/** Version 1 split an M3U group at an entity's `;`, and stored `Kids &amp; Teens` as `Kids &amp`. */
function isTruncatedAtEntity(stored: KnownCategory, added: KnownCategory): boolean {
  const namePrefix = normalizeName(`${stored.name};`);
  return stored.kind === added.kind && namePrefix !== '' && added.name.startsWith(namePrefix);
}
