import type { Database } from './database';

/** While `runTask` runs, `database` can read the tables of `previousDatabase` as `previous.*`. */
export async function runWithPreviousDatabase(
  database: Database,
  previousDatabase: Database,
  runTask: () => Promise<unknown>
): Promise<void> {
  const [filePathRow] = await previousDatabase.executeSql(
    "SELECT file FROM pragma_database_list WHERE name = 'main'"
  );
  await database.executeSql('ATTACH ? AS previous', filePathRow);
  try {
    await runTask();
  } finally {
    await database.executeSql('DETACH previous');
  }
}
