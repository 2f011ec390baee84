import { IMPORT_PRAGMAS } from '~/db/catalog/prepare';
import { readDatabaseState } from '~/db/databaseState';
import { copyDatabase } from '~/db/snapshots';
import { openCatalogFile, openEpgFile, openUserFile } from '~/db/storage';
import type { SqlConnection } from '~/services/sql';

import { assertEqual, assertRejects } from '../assertions';
import type { CheckContext, Contract } from '../check';
import { createTemporaryLocation } from '../fixtures';

const CREATE_NAMES = "CREATE TABLE names (name TEXT UNIQUE); INSERT INTO names VALUES ('Kuzey');";

async function openConnection(
  context: CheckContext,
  location = createTemporaryLocation(context, '.db')
): Promise<SqlConnection> {
  const connection = await context.services.sql.openConnection(location);
  context.addCleanup(() => connection.close());
  return connection;
}

export const sqlContract: Contract = {
  title: 'SQL',
  checks: [
    {
      title: 'Applies the migrations of all three databases',
      async run(context: CheckContext): Promise<void> {
        for (const openFile of [openUserFile, openCatalogFile, openEpgFile]) {
          const location = createTemporaryLocation(context, '.db');

          await (await openFile(context.services, location)).close();

          assertEqual('state', await readDatabaseState(context.services, location), 'valid');
        }
      },
    },
    {
      title: 'Returns bound text, large numbers and null unchanged',
      async run(context: CheckContext): Promise<void> {
        const connection = await openConnection(context);
        const values = ["Işık'ın 📺", 1_799_000_000_123, 0.5, null];

        assertEqual('rows', await connection.executeSql('SELECT ?, ?, ?, ?', values), [values]);
      },
    },
    {
      title: 'Finds a word prefix without its diacritics, with FTS5',
      async run(context: CheckContext): Promise<void> {
        const connection = await openConnection(context);
        await connection.executeScript(`
          CREATE VIRTUAL TABLE search USING fts5(
            tokens, content='', detail=none, tokenize='unicode61 remove_diacritics 2');
          INSERT INTO search (rowid, tokens) VALUES (1, 'Kuzey Haber'), (2, 'Çocuk Dünyası');`);

        const rows = await connection.executeSql('SELECT rowid FROM search(?)', ['"dunya"*']);

        assertEqual('rows', rows, [[2]]);
      },
    },
    {
      title: 'Has JSONB and ordered aggregates',
      async run(context: CheckContext): Promise<void> {
        const connection = await openConnection(context);

        const rows = await connection.executeSql(
          `WITH batch (row) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
          SELECT json_group_array(row->>0 ORDER BY row->>1) FROM batch`,
          ['[["b", 2], ["a", 1]]']
        );

        assertEqual('rows', rows, [['["a","b"]']]);
      },
    },
    {
      title: 'Sorts in temporary files, as an import does',
      async run(context: CheckContext): Promise<void> {
        const location = createTemporaryLocation(context, '.db', 'catalogs');
        const connection = await openConnection(context, location);
        for (const pragma of IMPORT_PRAGMAS) await connection.executeSql(pragma);

        // With this cache, the sorter holds 1 MB of the 4 MB in memory.
        await connection.executeScript(`
          PRAGMA cache_size = 10;
          CREATE TABLE names AS
            WITH numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 20000)
            SELECT hex(randomblob(100)) AS name FROM numbers;
          CREATE INDEX sorted_names ON names (name);`);

        assertEqual('integrity', await connection.executeSql('PRAGMA integrity_check'), [['ok']]);
      },
    },
    {
      title: 'Copies an open database with VACUUM INTO',
      async run(context: CheckContext): Promise<void> {
        const source = createTemporaryLocation(context, '.db');
        const destination = createTemporaryLocation(context, '.db');
        await (await openConnection(context, source)).executeScript(CREATE_NAMES);

        await copyDatabase(context.services.sql, source, destination.name);

        const copy = await openConnection(context, destination);
        assertEqual('rows', await copy.executeSql('SELECT name FROM names'), [['Kuzey']]);
      },
    },
    {
      title: 'Attaches another open database by its path',
      async run(context: CheckContext): Promise<void> {
        const previous = await openConnection(context);
        await previous.executeScript(CREATE_NAMES);
        const [filePathRow] = await previous.executeSql('SELECT file FROM pragma_database_list');
        const current = await openConnection(context);

        await current.executeSql('ATTACH ? AS previous', filePathRow);

        assertEqual('rows', await current.executeSql('SELECT * FROM previous.names'), [['Kuzey']]);
      },
    },
    {
      title: 'Hides an open transaction from a second connection',
      async run(context: CheckContext): Promise<void> {
        const location = createTemporaryLocation(context, '.db');
        const writer = await openConnection(context, location);
        await writer.executeScript(`${CREATE_NAMES} BEGIN; DELETE FROM names;`);

        const reader = await openConnection(context, location);

        assertEqual('rows', await reader.executeSql('SELECT name FROM names'), [['Kuzey']]);
      },
    },
    {
      title: 'Stays usable after a statement fails',
      async run(context: CheckContext): Promise<void> {
        const connection = await openConnection(context);
        await connection.executeScript(CREATE_NAMES);

        await assertRejects(connection.executeSql('INSERT INTO names VALUES (?)', ['Kuzey']));

        assertEqual('rows', await connection.executeSql('SELECT name FROM names'), [['Kuzey']]);
      },
    },
    {
      title: 'Reports a corrupt file with a message that the app recognizes',
      async run(context: CheckContext): Promise<void> {
        const location = createTemporaryLocation(context, '.db');
        await context.services.files.writeText(location, 'x'.repeat(4096));

        assertEqual('state', await readDatabaseState(context.services, location), 'corrupt');
      },
    },
  ],
};
