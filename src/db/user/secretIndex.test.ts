import { createIndexedSecretStore, deleteAllSecrets, deleteStaleSecrets } from './secretIndex';
import { createNodeStorageServices } from '../../../dev/node/createNodeStorageServices';
import { createDataDirectory } from '../../../test/testStorage';
import { openStorage } from '../storage';

let keychain;

function openSecretStore() {
  return createIndexedSecretStore({
    getSecret: async (key) => keychain.get(key) ?? null,
    setSecret: async (key, value) => void keychain.set(key, value),
    deleteSecret: async (key) => void keychain.delete(key),
  });
}

function createInstallation() {
  return { ...createNodeStorageServices(createDataDirectory()), secrets: openSecretStore() };
}

beforeEach(() => {
  keychain = new Map();
});

describe('createIndexedSecretStore', () => {
  it('lists each key once, also for overlapping writes', async () => {
    const secrets = openSecretStore();

    await Promise.all(['a', 'b', 'a', 'c'].map((key) => secrets.setSecret(key, 'value')));

    expect(keychain.get('secret-index')).toBe('a b c');
  });

  it('removes a deleted key from the index', async () => {
    const secrets = openSecretStore();
    await secrets.setSecret('a', 'value');
    await secrets.setSecret('b', 'value');

    await secrets.deleteSecret('a');

    expect(Object.fromEntries(keychain)).toEqual({ 'secret-index': 'b', b: 'value' });
  });
});

describe('deleteAllSecrets', () => {
  it('deletes the secrets that another process wrote', async () => {
    await openSecretStore().setSecret('a', 'value');
    await openSecretStore().setSecret('b', 'value');

    await deleteAllSecrets(openSecretStore());

    expect(Object.fromEntries(keychain)).toEqual({ 'secret-index': '' });
  });
});

describe('deleteStaleSecrets', () => {
  it('keeps the secrets of an existing installation that has no playlist', async () => {
    const services = createInstallation();
    await openStorage(services);
    await services.secrets.setSecret('a', 'value');

    await deleteStaleSecrets(services);

    expect(keychain.get('a')).toBe('value');
  });

  it('keeps the secrets when the user directory cannot be listed', async () => {
    const services = createInstallation();
    await services.secrets.setSecret('a', 'value');
    services.files.listFileNames = () => Promise.reject(new Error('EIO'));

    await expect(deleteStaleSecrets(services)).rejects.toThrow('EIO');

    expect(keychain.get('a')).toBe('value');
  });
});
