import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import { listMoveCandidates, saveCategoryMove, type MoveCandidate } from '~/db/user/categoryMoves';
import { formatAddress, type CategoryAddress } from '~/db/user/knownCategories';
import type { FindMoveTarget } from '~/iptv/m3u/groups';
import { CONTENT_KINDS, type MoveTarget } from '~/iptv/types';

import { invalidateCategories, openCatalog } from './categories';
import { createKnownCategory, filterByKey } from './categoryMatching';
import { hasLockOrReview } from './lockPolicy';

/** `address` has the kind that the importer's own classification gives. */
type FindMove = (address: CategoryAddress) => MoveCandidate | undefined;

/** Makes every later import of an M3U playlist put the entries of the categories in `target`. */
export async function moveCategories(
  storage: Storage,
  playlistId: string,
  categoryIds: string[],
  target: MoveTarget
): Promise<void> {
  const { categories } = await openCatalog(storage, playlistId);
  const ids = new Set(categoryIds);
  const movedCategories = categories.filter(({ id }) => ids.has(id));

  // The entries of a category can have come from another kind, by an earlier move.
  const findMove = await readCategoryMoves(storage.userDatabase, playlistId);
  const earlierMoves = movedCategories.flatMap(({ name, kind: currentKind }) =>
    CONTENT_KINDS.flatMap((kind) => findMove({ kind, name }) ?? []).filter(
      ({ movedTo }) => movedTo === currentKind
    )
  );
  await saveCategoryMove(storage.userDatabase, playlistId, {
    sources: [...movedCategories, ...earlierMoves],
    target,
    lockedNames: movedCategories.filter(hasLockOrReview).map(({ name }) => name),
  });
  invalidateCategories();
}

/** The returned function can parse a name, so call it once for each group. */
export async function readMoveTargets(
  userDatabase: Database,
  playlistId: string
): Promise<FindMoveTarget> {
  const findMove = await readCategoryMoves(userDatabase, playlistId);
  return (kind, name) => findMove({ kind, name })?.movedTo ?? null;
}

/** The returned function follows a renamed group by its key. */
async function readCategoryMoves(userDatabase: Database, playlistId: string): Promise<FindMove> {
  const candidates = await listMoveCandidates(userDatabase, playlistId);
  const candidatesByAddress = keyBy(candidates, formatAddress);
  const candidatesByBaseKey = groupBy(candidates, 'baseKey');
  const movedKinds = new Set(candidates.map(({ kind }) => kind));

  return (address) => {
    const candidate = candidatesByAddress[formatAddress(address)];
    if (candidate || !movedKinds.has(address.kind)) return candidate;
    const key = createKnownCategory(playlistId, address);
    return filterByKey(candidatesByBaseKey[key.baseKey] ?? [], key)[0];
  };
}
