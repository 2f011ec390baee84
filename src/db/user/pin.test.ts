import { createHash, randomUUID } from 'node:crypto';

import { PIN_SECRET_KEY, readPinAttempts, savePin, verifyPin } from './pin';
import { createMemorySecretStore } from '../../../dev/node/createNodeStorageServices';

const START_MS = Date.UTC(2027, 0, 8, 18);

const hashText = async (text) => createHash('sha256').update(text).digest('hex');

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  services = { secrets: createMemorySecretStore(), crypto: { createSalt: randomUUID, hashText } };
  await savePin(services, '0258');
});

afterEach(() => jest.useRealTimers());

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await verifyPin(services, '1111');
}

async function readStoredRecord() {
  return JSON.parse(await services.secrets.getSecret(PIN_SECRET_KEY));
}

describe('savePin', () => {
  it('stores a salt and the hash of the salted PIN, and not the PIN', async () => {
    services.crypto.createSalt = () => 'salt';

    await savePin(services, '0258');

    expect(await readStoredRecord()).toEqual({
      salt: 'salt',
      hash: await hashText('salt0258'),
      remainingAttemptCount: 5,
      lockoutEndMs: 0,
    });
  });

  it('stores a different hash each time for the same PIN', async () => {
    const firstRecord = await readStoredRecord();

    await savePin(services, '0258');

    expect((await readStoredRecord()).hash).not.toBe(firstRecord.hash);
  });

  it.each(['', '123', '12345', '12a4', '12 4', '1234\n'])('rejects %j', async (pin) => {
    await expect(savePin(services, pin)).rejects.toThrow('PIN_LENGTH=4');
  });
});

describe('verifyPin', () => {
  it.each([
    ['0258', true],
    ['0259', false],
    ['258', false],
  ])('resolves %s to %s', async (pin, expected) => {
    expect(await verifyPin(services, pin)).toBe(expected);
  });

  it('starts no lockout when the fifth attempt is correct', async () => {
    await enterWrongPins(4);

    await verifyPin(services, '0258');

    expect(await readPinAttempts(services.secrets)).toEqual({
      remainingAttemptCount: 5,
      lockoutEndMs: 0,
    });
  });

  it.each([
    [59_999, false],
    [60_000, true],
  ])(
    '%i ms after five wrong attempts, resolves the correct PIN to %s',
    async (elapsedMs, expected) => {
      await enterWrongPins(5);

      jest.setSystemTime(START_MS + elapsedMs);

      expect(await verifyPin(services, '0258')).toBe(expected);
    }
  );

  it('starts another lockout after five more wrong attempts', async () => {
    await enterWrongPins(5);
    jest.setSystemTime(START_MS + 60_000);

    await enterWrongPins(5);

    expect((await readPinAttempts(services.secrets)).lockoutEndMs).toBe(START_MS + 120_000);
  });

  it.each(['0258', '1111'])('rejects for %s when the attempt cannot be stored', async (pin) => {
    services.secrets.setSecret = () => Promise.reject(new Error('Keychain is unavailable'));

    await expect(verifyPin(services, pin)).rejects.toThrow('Keychain is unavailable');
  });

  it.each(['', '{', '{}', 'null'])('rejects when the record is %j', async (json) => {
    await services.secrets.setSecret(PIN_SECRET_KEY, json);

    await expect(verifyPin(services, '0258')).rejects.toThrow();
  });
});

describe('readPinAttempts', () => {
  it('limits a lockout to 60 s when the clock is set back', async () => {
    await enterWrongPins(5);
    jest.setSystemTime(START_MS - 3_600_000);

    await readPinAttempts(services.secrets);

    expect((await readStoredRecord()).lockoutEndMs).toBe(START_MS - 3_540_000);
  });
});
