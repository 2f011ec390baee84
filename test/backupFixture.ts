import { createBackup } from '~/backup/createBackup';
import { parseBackup } from '~/backup/format';
import { planRestore } from '~/backup/planRestore';
import { restoreBackup } from '~/backup/restoreBackup';

export async function createBackupText(storage, appState = {}) {
  const defaults = { hasParentalControls: false, activePlaylistId: null, preferences: {} };
  return JSON.stringify(await createBackup(storage, { ...defaults, ...appState }));
}

export async function restoreBackupText(storage, text) {
  await restoreBackup(storage, await planRestore(storage, parseBackup(text)));
}

/** Returns the rows of every table of user.db, by table name. */
export async function dumpUserDatabase({ userDatabase }) {
  const names = await userDatabase.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB '[a-z]*' AND name NOT GLOB 'sqlite_*'"
  );
  const rowsByTable = {};
  for (const [name] of names)
    rowsByTable[name] = await userDatabase.executeSql(`SELECT * FROM ${name}`);
  return rowsByTable;
}
