import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import snakeCase from 'lodash/snakeCase';

import type { Database } from '~/db/database';
import type { ItemReference } from '~/db/user/itemReferences';

import type { SectionRow } from './format';
import type { Section } from './sections';

/** The `referenceId` of each row is the `id` of one of `references`. */
type SectionContent = { rows: SectionRow[]; references: ItemReference[] };

type Entry = { row: SectionRow; reference: ItemReference | undefined };

// The same transaction inserts the references, so their ids are not known beforehand.
const REFERENCE_ID = sql`(
  SELECT max(item_references.id) FROM item_references
  WHERE playlist_id = value->>'playlistId' AND item_id = value->>'$.reference.itemId'
    AND provider_name IS value->>'$.reference.providerName')`;

const belongsToItem = ({ table }: Section) => 'referenceId' in getTableColumns(table);

/** Equal for the references that `REFERENCE_ID` does not tell apart. */
export function getVersionKey({ itemId, providerName }: ItemReference): string {
  return JSON.stringify([itemId, providerName]);
}

export function readSectionRows(
  database: Database,
  playlistId: string,
  section: Section
): Promise<SectionRow[]> {
  const { table, fields, selectedFields, orderBy = sql`rowid` } = section;
  const columns = pick(getTableColumns(table), ['referenceId', ...Object.keys(fields)]);
  const isInPlaylist = belongsToItem(section)
    ? sql`reference_id IN (SELECT id FROM item_references WHERE playlist_id = ${playlistId})`
    : sql`playlist_id = ${playlistId}`;
  return database
    .select({ ...columns, ...selectedFields })
    .from(table)
    .where(isInPlaylist)
    .orderBy(orderBy);
}

/** Returns the statement that writes what `restored` adds to `stored`. It deletes nothing. */
export function createSectionMerge(
  database: Database,
  playlistId: string,
  section: Section,
  { stored, restored }: Record<'stored' | 'restored', SectionContent>
): BatchItem<'sqlite'> {
  const storedEntries = indexEntries(section, stored);
  const changedEntries = [...indexEntries(section, restored)].flatMap(([key, entry]) => {
    const storedEntry = storedEntries.get(key);
    const mergedEntry = mergeEntries(section, storedEntry, entry);
    return isEqual(mergedEntry, storedEntry) ? [] : mergedEntry;
  });
  return createUpsert(database, playlistId, section, changedEntries);
}

/** Merges rows of one identity, which exist after a refresh has merged two items. */
function indexEntries(section: Section, { rows, references }: SectionContent): Map<string, Entry> {
  const referencesById = keyBy(references, 'id');
  const needsReference = belongsToItem(section);
  const entries = new Map<string, Entry>();
  for (const row of rows) {
    const reference = needsReference ? referencesById[row.referenceId ?? ''] : undefined;
    if (needsReference && !reference) continue;
    const key = getIdentity(section, { row, reference });
    entries.set(key, mergeEntries(section, entries.get(key), { row, reference }));
  }
  return entries;
}

function getIdentity(
  { keyFields = [], spansVersions }: Section,
  { row, reference }: Entry
): string {
  const item = reference && ((spansVersions && reference.groupKey) || getVersionKey(reference));
  return JSON.stringify([item, ...keyFields.map((field) => row[field])]);
}

function mergeEntries({ timeField }: Section, first: Entry | undefined, second: Entry): Entry {
  if (!first) return second;
  if (timeField)
    return String(second.row[timeField]) > String(first.row[timeField]) ? second : first;
  const filledFields = Object.keys(first.row).filter((field) => first.row[field] === null);
  return { ...first, row: { ...first.row, ...pick(second.row, filledFields) } };
}

function createUpsert(
  database: Database,
  playlistId: string,
  section: Section,
  entries: Entry[]
): BatchItem<'sqlite'> {
  const { table, fields, insertedColumns } = section;
  const columns = pick(getTableColumns(table), Object.keys(fields));
  const values: Record<string, SQL> = {
    ...(belongsToItem(section)
      ? { referenceId: REFERENCE_ID }
      : { playlistId: sql`${playlistId}` }),
    ...mapValues(columns, (_, field) => sql`value->>${field}`),
    ...insertedColumns,
  };
  const rows = entries.map(({ row, reference }) => ({
    ...row,
    ...mapValues(columns, (column, field) =>
      row[field] === null ? null : column.mapToDriverValue(row[field])
    ),
    playlistId,
    reference: pick(reference, 'itemId', 'providerName'),
  }));
  return createJsonUpsert(database, table, values, rows);
}

/** Binds any number of `rows` as one parameter. `values` reads each column from a row's `value`. */
export function createJsonUpsert(
  database: Database,
  table: SQLiteTable,
  values: Record<string, SQL>,
  rows: object[]
): BatchItem<'sqlite'> {
  return database.run(sql`
    INSERT OR REPLACE INTO ${table} (${sql.raw(Object.keys(values).map(snakeCase).join())})
    SELECT ${sql.join(Object.values(values), sql`, `)} FROM json_each(${JSON.stringify(rows)})`);
}
