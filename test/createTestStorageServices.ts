import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { openCatalogFile, openEpgFile, openUserFile } from '~/db/storage';

import { createNodeStorageServices } from '../dev/node/createNodeStorageServices';
import { getFilePath } from '../dev/node/filePaths';

const DATABASE_TYPES = [
  { namePattern: /^user\.db$/, openFile: openUserFile },
  { namePattern: /^catalog-/, openFile: openCatalogFile },
  { namePattern: /^epg-/, openFile: openEpgFile },
];

const migratedFilesByType = new Map();

/** Migrates the first new database of each type, and copies it for the later ones. */
async function createMigratedFile(services, location, filePath) {
  const type = DATABASE_TYPES.find(({ namePattern }) => namePattern.test(location.name));
  if (!type) return;
  if (migratedFilesByType.has(type)) return writeFileSync(filePath, migratedFilesByType.get(type));

  const database = await type.openFile(services, location);
  await database.close();
  migratedFilesByType.set(type, readFileSync(filePath));
}

/**
 * Real SQLite files without fsync, journal files or repeated migrations, which would take a third
 * of a test's time. A test that needs an empty database uses `createNodeStorageServices`.
 */
export function createTestStorageServices(dataDirectory) {
  const services = createNodeStorageServices(dataDirectory);

  async function openConnection(location) {
    const filePath = getFilePath(dataDirectory, location);
    if (!existsSync(filePath)) await createMigratedFile(services, location, filePath);

    const connection = await services.sql.openConnection(location);
    await connection.executeScript('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY');
    return {
      ...connection,
      executeSql: async (sql, parameters) =>
        sql.startsWith('PRAGMA synchronous') ? [] : connection.executeSql(sql, parameters),
    };
  }

  return { ...services, sql: { openConnection } };
}
