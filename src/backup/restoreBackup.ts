import type { BatchItem } from 'drizzle-orm/batch';

import { findCatalogDatabase, type Storage } from '~/db/storage';
import { PASSWORD_REF_PREFIX } from '~/db/user/playlistSecrets';
import { playlists } from '~/db/user/schema.playlists';
import { matchRestoredReferences } from '~/importer/references/matchRestoredReferences';
import { invalidateCategories } from '~/parental/categories';

import type { SectionRow } from './format';
import { createCategoryMerge } from './mergeCategories';
import type { PlannedPlaylist } from './planRestore';
import { createReferenceMerge, listReferences } from './referenceRows';
import { createSectionMerge, readSectionRows } from './sectionRows';
import { SECTIONS } from './sections';

/** Merges the planned playlists into user.db in one transaction. It updates no playlist's row. */
export async function restoreBackup(storage: Storage, plan: PlannedPlaylist[]): Promise<void> {
  const statements: BatchItem<'sqlite'>[] = [];
  for (const planned of plan) statements.push(...(await createStatements(storage, planned)));
  const [first, ...others] = statements;
  if (first) await storage.userDatabase.batch([first, ...others]);
  invalidateCategories();
}

async function createStatements(
  storage: Storage,
  { source, target, isNew }: PlannedPlaylist
): Promise<BatchItem<'sqlite'>[]> {
  const { userDatabase: database } = storage;
  const playlistId = target.id;
  const statements: BatchItem<'sqlite'>[] = [];
  if (isNew) {
    const passwordRef = PASSWORD_REF_PREFIX + playlistId;
    statements.push(database.insert(playlists).values({ ...target, passwordRef }));
  }
  statements.push(...(await createCategoryMerge(database, playlistId, source.categories)));

  // Without a catalog, the references stay unlisted until the next import.
  const unlisted = source.references.map((fields) => ({ ...fields, playlistId, groupKey: null }));
  const catalog = await findCatalogDatabase(storage, playlistId);
  const references = catalog ? await matchRestoredReferences(catalog, unlisted) : unlisted;
  const storedReferences = await listReferences(database, playlistId);
  statements.push(
    createReferenceMerge(database, { stored: storedReferences, restored: references })
  );

  const rowsBySection: Record<string, SectionRow[]> = source.sections;
  for (const [name, section] of Object.entries(SECTIONS)) {
    const storedRows = await readSectionRows(database, playlistId, section);
    statements.push(
      createSectionMerge(database, playlistId, section, {
        stored: { rows: storedRows, references: storedReferences },
        restored: { rows: rowsBySection[name] ?? [], references },
      })
    );
  }
  return statements;
}
