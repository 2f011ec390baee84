import type { SqlConnection } from '~/services/sql';
import { createErrorLogger } from '~/utils/diagnostics';

/** The caller must have exclusive use of `connection` until the returned promise settles. */
export async function runTransaction<Result>(
  connection: Pick<SqlConnection, 'executeSql'>,
  runStatements: () => Promise<Result>
): Promise<Result> {
  await connection.executeSql('BEGIN');
  try {
    const result = await runStatements();
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await connection.executeSql('ROLLBACK').catch(createErrorLogger('rollBackTransaction'));
    throw error;
  }
}
