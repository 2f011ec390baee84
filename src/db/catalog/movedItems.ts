import { runWithPreviousDatabase } from '../attach';
import type { Database } from '../database';

/** Both list categories of the previous catalog. */
type Move = { sourceIds: string[]; unreviewedIds: string[] };

// Items are compared by name, because a refresh can change every id and URL. The `title` of a
// channel of version 1.0 is its `provider_name`. The uncategorized group is never established: it
// receives every item that loses its category.
const SELECT_DESTINATION_IDS = `
  WITH sources AS (
    SELECT position, name FROM previous.categories WHERE id IN (SELECT value FROM json_each(?))
  ), removed_titles AS (
    SELECT title FROM previous.items WHERE category_position IN (SELECT position FROM sources)
    EXCEPT
    SELECT title FROM main.items WHERE category_position IN (
      SELECT position FROM main.categories WHERE name IN (SELECT name FROM sources))
  ), established AS MATERIALIZED (
    SELECT kind, name FROM previous.categories
    WHERE name IS NOT NULL AND id NOT IN (SELECT value FROM json_each(?))
  )
  SELECT id FROM main.categories AS candidate
  WHERE position NOT IN (SELECT position FROM main.categories JOIN established USING (kind, name))
    AND EXISTS (
      SELECT 1 FROM main.items WHERE category_position = candidate.position
        AND (title IN removed_titles OR provider_name IN removed_titles))`;

/**
 * Returns the categories of `newCatalog` that list an item which has left those of `sourceIds`,
 * except the established ones: those that `previousCatalog` has too, outside `unreviewedIds`.
 */
export async function listMoveDestinationIds(
  previousCatalog: Database,
  newCatalog: Database,
  { sourceIds, unreviewedIds }: Move
): Promise<string[]> {
  const parameters = [JSON.stringify(sourceIds), JSON.stringify(unreviewedIds)];
  const rows = await runWithPreviousDatabase(newCatalog, previousCatalog, () =>
    newCatalog.executeSql(SELECT_DESTINATION_IDS, parameters)
  );
  return rows.flat().map(String);
}
