import type { BatchItem } from 'drizzle-orm/batch';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import type { CatalogCategory } from '~/db/catalog/categories';
import type { Database } from '~/db/database';
import {
  createCategoryDeletion,
  createCategoryUpsert,
  createExemptionUpdate,
  createRenamedLockUpdate,
  findKnownCategories,
  formatAddress,
  listEntityCategories,
  listKindHistories,
  type CategoryAddress,
  type KindHistory,
  type KnownCategory,
} from '~/db/user/knownCategories';
import { CONTENT_KINDS } from '~/iptv/types';

import {
  canReplaceLock,
  createKnownCategory,
  matchAddedCategory,
  NAMES_PER_TASK,
} from './categoryMatching';

type Statement = BatchItem<'sqlite'>;

type CatalogOrigin = {
  isNewCatalog: boolean;
  /** The categories that have received a locked item. Unknown without the previous catalog. */
  lockedItemDestinations?: CategoryAddress[];
};

type Recording = {
  userDatabase: Database;
  playlistId: string;
  listedAddresses: Set<string>;
  historiesByKind: Record<string, KindHistory>;
};

/**
 * Returns the statements that store a catalog's categories in user.db. Run them in the transaction
 * that activates the catalog, so that it is never readable without its locks.
 */
export async function createCategoryStatements(
  userDatabase: Database,
  playlistId: string,
  categories: CatalogCategory[],
  { isNewCatalog, lockedItemDestinations }: CatalogOrigin
): Promise<Statement[]> {
  const listedAddresses = new Set(categories.map(formatAddress));
  const destinationAddresses = new Set(lockedItemDestinations?.map(formatAddress));
  const histories = await listKindHistories(userDatabase, playlistId, [...listedAddresses]);
  const historiesByKind = keyBy(histories, 'kind');
  const importNumber = Math.max(0, ...histories.map((history) => history.importNumber ?? 0)) + 1;

  const statements: Statement[] = [];
  const addedCategories: KnownCategory[] = [];
  for (const page of chunk(categories, NAMES_PER_TASK)) {
    const names = page.map(({ name }) => name ?? '');
    const storedCategories = await findKnownCategories(userDatabase, playlistId, { names });
    const storedByAddress = keyBy(storedCategories, formatAddress);
    const keptCategories: KnownCategory[] = [];
    for (const category of page) {
      const listed = {
        ...createKnownCategory(playlistId, category),
        importNumber,
        itemCount: category.itemCount,
        isAdult: category.isAdult || null,
      };
      const stored = storedByAddress[formatAddress(category)];
      if (stored) {
        const needsReview =
          destinationAddresses.has(formatAddress(category)) ||
          canReplaceLock(stored, listed, historiesByKind[category.kind]);
        keptCategories.push({ ...listed, needsReview });
      } else {
        addedCategories.push(listed);
      }
    }
    if (keptCategories.length > 0)
      statements.push(createCategoryUpsert(userDatabase, keptCategories));
  }

  const recording = { userDatabase, playlistId, listedAddresses, historiesByKind };
  statements.push(...(await createAdditionStatements(recording, addedCategories)));
  // Version 1 kept the locks of removed categories, so its own catalog has not just lost them.
  if (isNewCatalog) {
    const kinds = CONTENT_KINDS.filter((kind) => !historiesByKind[kind]?.importNumber);
    statements.push(createExemptionUpdate(userDatabase, playlistId, importNumber, kinds));
  }
  return [
    ...statements,
    createRenamedLockUpdate(
      userDatabase,
      playlistId,
      importNumber,
      lockedItemDestinations ?? categories
    ),
  ];
}

async function createAdditionStatements(
  { userDatabase, playlistId, listedAddresses, historiesByKind }: Recording,
  addedCategories: KnownCategory[]
): Promise<Statement[]> {
  const addedByBaseKey = groupBy(addedCategories, 'baseKey');
  const entityCategories = await listEntityCategories(userDatabase, playlistId);
  const statements: Statement[] = [];
  const renamedCategories: KnownCategory[] = [];
  for (const page of chunk(addedCategories, NAMES_PER_TASK)) {
    const storedCategories = await findKnownCategories(userDatabase, playlistId, {
      names: page.map(({ name }) => name),
      keys: page,
    });
    const matches = page.map((added) =>
      matchAddedCategory(added, {
        storedCategories,
        entityCategories,
        listedAddresses,
        addedCategories: addedByBaseKey[added.baseKey] ?? [],
        history: historiesByKind[added.kind],
      })
    );
    const matchedCategories = matches.map(({ category }) => category);
    statements.push(createCategoryUpsert(userDatabase, matchedCategories));
    renamedCategories.push(...matches.flatMap((match) => match.renamedCategories));
  }
  return [...statements, createCategoryDeletion(userDatabase, playlistId, renamedCategories)];
}
