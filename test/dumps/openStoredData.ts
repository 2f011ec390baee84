import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openStorage } from '~/db/storage';
import { createIndexedSecretStore } from '~/db/user/secretIndex';

import {
  createMemorySecretStore,
  createNodeStorageServices,
} from '../../dev/node/createNodeStorageServices';
import { createDataDirectory } from '../testStorage';

const DIRECTORIES_BY_VERSION = { '1.0.0': __dirname, '1.1.0': path.join(__dirname, '1.1.0') };

export const DUMPED_VERSIONS = Object.keys(DIRECTORIES_BY_VERSION);

// The file names are part of the stored format too.
const LOCATIONS_BY_DUMP = {
  user: { directory: 'user', name: 'user.db' },
  catalog: { directory: 'catalogs', name: 'catalog-home-1.db' },
  epg: { directory: 'catalogs', name: 'epg-home-1.db' },
};

function readDump(version, fileName) {
  return readFileSync(path.join(DIRECTORIES_BY_VERSION[version], fileName), 'utf8');
}

/** Returns the strings that `version` stored in `mmkv` or `secrets`, by key. */
export function readStoredValues(version, storeName) {
  return new Map(Object.entries(JSON.parse(readDump(version, `${storeName}.json`))));
}

/**
 * Returns storage services with the databases and secrets that `version` stored. `scriptsByDump`
 * adds SQL to a dump, and a value of null omits that database.
 */
export async function installStoredData(version, scriptsByDump = {}) {
  const services = createNodeStorageServices(createDataDirectory());
  for (const [dumpName, location] of Object.entries(LOCATIONS_BY_DUMP)) {
    const { [dumpName]: script = '' } = scriptsByDump;
    if (script === null) continue;
    const connection = await services.sql.openConnection(location);
    await connection.executeScript(readDump(version, `${dumpName}.sql`) + script);
    await connection.close();
  }
  const secrets = createMemorySecretStore(readStoredValues(version, 'secrets'));
  return { ...services, secrets: createIndexedSecretStore(secrets) };
}

/** Opens the data of version 1.0.0. */
export async function openStoredData(scriptsByDump = {}) {
  return openStorage(await installStoredData('1.0.0', scriptsByDump));
}
