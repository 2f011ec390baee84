import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { MoveTarget } from '~/iptv/types';

import type { Database } from '../database';
import { matchAddresses, type CategoryAddress, type KnownCategory } from './knownCategories';
import { knownCategories } from './schema.categories';

export type MoveCandidate = Pick<KnownCategory, 'kind' | 'name' | 'baseKey' | 'code' | 'movedTo'>;

type CategoryMove = {
  sources: CategoryAddress[];
  target: MoveTarget;
  /** An existing category of `target` with one of these names receives locked entries. */
  lockedNames: (string | null)[];
};

/** Returns the moved categories, and those that share a `baseKey` with one. */
export function listMoveCandidates(
  database: Database,
  playlistId: string
): Promise<MoveCandidate[]> {
  const { kind, name, baseKey, code, movedTo } = knownCategories;
  const isInPlaylist = eq(knownCategories.playlistId, playlistId);
  const movedKeys = database
    .select({ baseKey })
    .from(knownCategories)
    .where(and(isInPlaylist, isNotNull(movedTo)));
  return database
    .select({ kind, name, baseKey, code, movedTo })
    .from(knownCategories)
    .where(and(isInPlaylist, inArray(baseKey, movedKeys)));
}

export async function saveCategoryMove(
  database: Database,
  playlistId: string,
  { sources, target, lockedNames }: CategoryMove
): Promise<void> {
  const lockedAddresses = lockedNames.map((name) => ({ kind: target, name }));
  await database.batch([
    database
      .update(knownCategories)
      .set({ movedTo: target })
      .where(matchAddresses(playlistId, sources)),
    database
      .update(knownCategories)
      .set({ locked: true })
      .where(matchAddresses(playlistId, lockedAddresses)),
  ]);
}
