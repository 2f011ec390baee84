import { runWithPreviousDatabase } from '../attach';
import type { Database } from '../database';

type Move = {
  /** Categories of the previous catalog. */
  sourceIds: string[];
  /** Categories of the new catalog. */
  candidateIds: string[];
};

// Items are compared by name, because a refresh can change every id and URL. The `title` of a
// channel of version 1.0 is its `provider_name`.
const SELECT_DESTINATION_IDS = `
  WITH sources AS (
    SELECT position, name FROM previous.categories WHERE id IN (SELECT value FROM json_each(?))
  ), removed_titles AS (
    SELECT title FROM previous.items WHERE category_position IN (SELECT position FROM sources)
    EXCEPT
    SELECT title FROM main.items WHERE category_position IN (
      SELECT position FROM main.categories WHERE name IN (SELECT name FROM sources))
  )
  SELECT id FROM main.categories AS candidate
  WHERE id IN (SELECT value FROM json_each(?)) AND EXISTS (
    SELECT 1 FROM main.items WHERE category_position = candidate.position
      AND (title IN removed_titles OR provider_name IN removed_titles))`;

/** Returns the `candidateIds` that list an item which has left the categories of `sourceIds`. */
export async function listMoveDestinationIds(
  previousCatalog: Database,
  newCatalog: Database,
  { sourceIds, candidateIds }: Move
): Promise<string[]> {
  const parameters = [JSON.stringify(sourceIds), JSON.stringify(candidateIds)];
  const rows = await runWithPreviousDatabase(newCatalog, previousCatalog, () =>
    newCatalog.executeSql(SELECT_DESTINATION_IDS, parameters)
  );
  return rows.flat().map(String);
}
