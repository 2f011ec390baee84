import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { countryChoices } from './schema.categories';

/** A country, language or region. Null stands for the categories that name none. */
export type CountryCode = string | null;

export type CountryChoice = typeof countryChoices.$inferSelect;

/** Returns null until the choice has been offered. */
export async function findCountryChoice(
  database: Database,
  playlistId: string
): Promise<CountryChoice | null> {
  const [choice] = await database
    .select()
    .from(countryChoices)
    .where(eq(countryChoices.playlistId, playlistId));
  return choice ?? null;
}

export async function saveCountryChoice(database: Database, choice: CountryChoice): Promise<void> {
  await database
    .insert(countryChoices)
    .values(choice)
    .onConflictDoUpdate({ target: countryChoices.playlistId, set: { codes: choice.codes } });
}
