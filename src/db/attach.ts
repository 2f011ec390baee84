import type { Database } from './database';

/** While `runTask` runs, `database` can read the tables of `previousDatabase` as `previous.*`. */
export async function runWithPreviousDatabase<Result>(
  database: Database,
  previousDatabase: Database,
  runTask: () => Promise<Result>
): Promise<Result> {
  const [filePathRow] = await previousDatabase.executeSql(
    "SELECT file FROM pragma_database_list WHERE name = 'main'"
  );
  await database.executeSql('ATTACH ? AS previous', filePathRow);
  try {
    return await runTask();
  } finally {
    await database.executeSql('DETACH previous');
  }
}
