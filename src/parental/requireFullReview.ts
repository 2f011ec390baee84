import type { Database } from '~/db/database';
import { createCategoryUpsert } from '~/db/user/knownCategories';
import { listPlaylists } from '~/db/user/playlists';
import { knownCategories } from '~/db/user/schema.categories';
import { CONTENT_KINDS } from '~/iptv/types';

import { createKnownCategory } from './categoryMatching';

/** Makes every category of every playlist await the guardian's review, also one not stored yet. */
export async function requireFullReview(userDatabase: Database): Promise<void> {
  // A kind's first import is exempt from the review, so each kind gets one imported category.
  const uncategorizedGroups = (await listPlaylists(userDatabase)).flatMap(({ id }) =>
    CONTENT_KINDS.map((kind) => ({
      ...createKnownCategory(id, { kind, name: null }),
      importNumber: 1,
    }))
  );
  await userDatabase.batch([
    createCategoryUpsert(userDatabase, uncategorizedGroups),
    userDatabase.update(knownCategories).set({ needsReview: true }),
  ]);
}
