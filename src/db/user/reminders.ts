import { asc, eq, getTableColumns, inArray, lt } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import { saveReference, type ItemReference } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { itemReferences } from './schema.itemReferences';
import { reminders } from './schema.reminders';

export type ReminderFields = Omit<typeof reminders.$inferSelect, 'id' | 'referenceId'>;

export type StoredReminder = ReminderFields & { id: number; reference: ItemReference };

/** Includes removed, ended and locked reminders, in the order of their start times. */
export function listStoredReminders(
  database: Database,
  playlistId: string
): Promise<StoredReminder[]> {
  return selectReminders(database)
    .where(eq(itemReferences.playlistId, playlistId))
    .orderBy(asc(reminders.startSec), asc(reminders.id));
}

export async function findStoredReminder(
  database: Database,
  id: number
): Promise<StoredReminder | null> {
  const [reminder] = await selectReminders(database).where(eq(reminders.id, id));
  return reminder ?? null;
}

function selectReminders(database: Database) {
  return database
    .select({ ...getTableColumns(reminders), reference: itemReferences })
    .from(reminders)
    .innerJoin(itemReferences, eq(itemReferences.id, reminders.referenceId));
}

export async function insertReminder(
  database: Database,
  playlistId: string,
  target: ItemTarget,
  fields: ReminderFields
): Promise<void> {
  const referenceId = await saveReference(database, playlistId, target);
  await database.insert(reminders).values({ ...fields, referenceId });
}

export async function updateReminder(
  database: Database,
  id: number,
  changes: Partial<ReminderFields>
): Promise<void> {
  await database.update(reminders).set(changes).where(eq(reminders.id, id));
}

export async function deleteReminders(database: Database, ids: number[]): Promise<void> {
  await database.delete(reminders).where(inArray(reminders.id, selectValues(ids)));
}

export async function deleteEndedReminders(database: Database, beforeSec: number): Promise<void> {
  await database.delete(reminders).where(lt(reminders.endSec, beforeSec));
}
