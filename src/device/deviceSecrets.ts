import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { CryptoService, SecretStore } from '~/services/secrets';

// Readable while the phone is locked, for background playback, and never restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};

export const deviceCryptoService: CryptoService = {
  createSalt: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
