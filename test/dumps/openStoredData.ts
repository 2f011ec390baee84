import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openStorage } from '~/db/storage';

import { createNodeStorageServices } from '../../dev/node/createNodeStorageServices';
import { createDataDirectory } from '../testStorage';

// The file names are part of the stored format too.
const LOCATIONS_BY_DUMP = {
  user: { directory: 'user', name: 'user.db' },
  catalog: { directory: 'catalogs', name: 'catalog-home-1.db' },
  epg: { directory: 'catalogs', name: 'epg-home-1.db' },
};

/**
 * Opens the databases that version 1.0.0 stored. `scriptsByDump` adds SQL to a dump, and a value of
 * null omits that database.
 */
export async function openStoredData(scriptsByDump = {}) {
  const services = createNodeStorageServices(createDataDirectory());
  for (const [dumpName, location] of Object.entries(LOCATIONS_BY_DUMP)) {
    const { [dumpName]: script = '' } = scriptsByDump;
    if (script === null) continue;
    const connection = await services.sql.openConnection(location);
    await connection.executeScript(
      readFileSync(path.join(__dirname, `${dumpName}.sql`), 'utf8') + script
    );
    await connection.close();
  }
  return openStorage(services);
}
