import { createNodeStorageServices } from '../dev/node/createNodeStorageServices';

/** Real SQLite files without fsync, which would take a fifth of a test's time. */
export function createTestStorageServices(dataDirectory) {
  const services = createNodeStorageServices(dataDirectory);

  async function openConnection(location) {
    const connection = await services.sql.openConnection(location);
    await connection.executeScript('PRAGMA synchronous = OFF');
    return connection;
  }

  return { ...services, sql: { openConnection } };
}
