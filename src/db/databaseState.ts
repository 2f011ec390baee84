import type { FileLocation } from '~/services/files';
import type { StorageServices } from '~/services/services';
import { logError } from '~/utils/diagnostics';

/** `empty` is a file that is missing, has zero bytes or has no migration applied. */
type DatabaseState = 'empty' | 'corrupt' | 'valid';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB, and for an invalid schema format number.
const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format/;

/** Reads the header and the schema, and with `checksAllPages` the whole file. */
export async function readDatabaseState(
  { sql, files }: StorageServices,
  location: FileLocation,
  { checksAllPages = false } = {}
): Promise<DatabaseState> {
  // Opening a missing file would create it.
  if (!(await files.listFileNames(location.directory)).includes(location.name)) return 'empty';

  let connection;
  try {
    connection = await sql.openConnection(location);
    const tables = await connection.executeSql('SELECT name FROM sqlite_schema LIMIT 1');
    if (tables.length === 0) return 'empty';
    if (!checksAllPages) return 'valid';
    const [result] = await connection.executeSql('PRAGMA quick_check(1)');
    return result?.[0] === 'ok' ? 'valid' : 'corrupt';
  } catch (error) {
    if (!CORRUPTION_PATTERN.test(String(error))) throw error;
    logError('readDatabaseState', error);
    return 'corrupt';
  } finally {
    await connection?.close();
  }
}
