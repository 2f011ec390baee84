import chunk from 'lodash/chunk';
import compact from 'lodash/compact';

import type { Database } from '~/db/database';
import type { ItemReference } from '~/db/user/itemReferences';

import { describeReferences } from './descriptions';
import { updateReference } from './matchReferences';
import { applyRules, IDENTITY_RULES } from './matchRules';

// Bounds the duration of one JavaScript task.
const REFERENCES_PER_TASK = 100;

/** Points unlisted `references`, which are not stored yet, at their items in `catalog`. */
export async function matchRestoredReferences(
  catalog: Database,
  references: ItemReference[]
): Promise<ItemReference[]> {
  const results: ItemReference[] = [];
  for (const batch of chunk(references, REFERENCES_PER_TASK)) {
    const descriptions = new Map(await describeReferences(batch, async () => []));
    const matches = await applyRules(catalog, IDENTITY_RULES, compact([...descriptions.values()]));
    for (const reference of batch) {
      const description = descriptions.get(reference.id);
      results.push(
        description ? updateReference(reference, description, matches.get(description)) : reference
      );
    }
  }
  return results;
}
