import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { countryChoices, knownCategories } from './schema.categories';
import { favorites } from './schema.favorites';
import { itemReferences } from './schema.itemReferences';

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

/** Returns the codes of the categories that have a favorite. */
export async function listFavoriteCodes(
  database: Database,
  playlistId: string
): Promise<CountryCode[]> {
  const { itemType, categoryName } = itemReferences;
  const rows = await database
    .selectDistinct({ code: knownCategories.code })
    .from(favorites)
    .innerJoin(itemReferences, eq(itemReferences.id, favorites.referenceId))
    .innerJoin(
      knownCategories,
      and(
        eq(knownCategories.playlistId, itemReferences.playlistId),
        eq(knownCategories.name, categoryName),
        eq(knownCategories.kind, sql`replace(${itemType}, 'episode', 'series')`)
      )
    )
    .where(eq(itemReferences.playlistId, playlistId));
  return rows.map(({ code }) => code);
}
