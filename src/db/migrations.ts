import type { SqlConnection } from '~/services/sql';

import { runTransaction } from './transaction';

/** The default export of a `migrations.js` that drizzle-kit generates. */
export type Migrations = { migrations: Record<string, string> };

/** `PRAGMA user_version` holds the number of applied migrations. Drizzle's migrator needs Node. */
export async function applyMigrations(
  connection: SqlConnection,
  { migrations }: Migrations
): Promise<void> {
  const scripts = Object.values(migrations);
  const [row] = await connection.executeSql('PRAGMA user_version');
  const appliedCount = Number(row?.[0]);
  if (appliedCount > scripts.length) {
    throw new Error(`user_version=${appliedCount} exceeds migrationCount=${scripts.length}`);
  }
  if (appliedCount === scripts.length) return;

  await runTransaction(connection, async () => {
    for (const script of scripts.slice(appliedCount)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${scripts.length}`);
  });
}
