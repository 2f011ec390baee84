import { sql } from 'drizzle-orm';

import { openDatabase } from './database';
import { createNodeSqlService } from '../../dev/node/createNodeSqlService';
import { createDataDirectory } from '../../test/testStorage';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT NOT NULL); INSERT INTO notes VALUES ('a');";

let sqlService;

beforeEach(() => {
  sqlService = createNodeSqlService(createDataDirectory());
});

const openNotes = (...scripts) =>
  openDatabase(sqlService, { directory: 'user', name: 'notes.db' }, { migrations: { ...scripts } });

it('applies only the pending migrations', async () => {
  await openNotes(CREATE_NOTES);

  const database = await openNotes(CREATE_NOTES, "INSERT INTO notes VALUES ('b')");

  expect(await database.executeSql('SELECT body FROM notes')).toEqual([['a'], ['b']]);
});

it('rolls back a migration that fails', async () => {
  const database = await openNotes(CREATE_NOTES);

  await openNotes(CREATE_NOTES, 'DELETE FROM notes; INSERT INTO notes VALUES (NULL)').catch(
    () => {}
  );

  expect(await database.executeSql('SELECT body FROM notes')).toEqual([['a']]);
});

it('refuses a file that a later release wrote', async () => {
  await openNotes(CREATE_NOTES, 'DELETE FROM notes');

  await expect(openNotes(CREATE_NOTES)).rejects.toThrow('user_version=2 exceeds migrationCount=1');
});

it('keeps a concurrent write out of a batch that rolls back', async () => {
  const database = await openNotes(CREATE_NOTES);

  await Promise.allSettled([
    database.batch([
      database.run(sql`DELETE FROM notes`),
      database.run(sql`INSERT INTO notes VALUES (NULL)`),
    ]),
    database.executeSql("INSERT INTO notes VALUES ('b')"),
  ]);

  expect(await database.executeSql('SELECT body FROM notes')).toEqual([['a'], ['b']]);
});
