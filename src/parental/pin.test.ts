import { createHash, randomUUID } from 'node:crypto';

import { PIN_SECRET_KEY, readPinAttempts, savePin, verifyPin } from './pin';
import { createMemorySecretStore } from '../../dev/node/createNodeStorageServices';

const START_MS = Date.UTC(2027, 0, 8, 18);
const HOUR_MS = 3_600_000;

const hashText = async (text) => createHash('sha256').update(text).digest('hex');

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  jest.advanceTimersByTime(HOUR_MS);
  services = { secrets: createMemorySecretStore(), crypto: { createSalt: randomUUID, hashText } };
  await savePin(services, '0258');
});

afterEach(() => jest.useRealTimers());

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await verifyPin(services, '1111');
}

async function readRemainingLockoutMs() {
  const { lockoutEndMs } = await readPinAttempts(services.secrets);
  return Math.max(0, lockoutEndMs - Date.now());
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

      jest.advanceTimersByTime(elapsedMs);

      expect(await verifyPin(services, '0258')).toBe(expected);
    }
  );

  it('starts another lockout after five more wrong attempts', async () => {
    await enterWrongPins(5);
    jest.advanceTimersByTime(60_000);

    await enterWrongPins(5);

    expect(await readRemainingLockoutMs()).toBe(60_000);
  });

  it('refuses the correct PIN when the clock is set past the end of a lockout', async () => {
    await enterWrongPins(5);

    jest.setSystemTime(Date.now() + HOUR_MS);

    expect(await verifyPin(services, '0258')).toBe(false);
  });

  it('accepts the PIN of a stored record whose lockoutEndMs is a past Unix time', async () => {
    const record = { ...(await readStoredRecord()), lockoutEndMs: START_MS };
    await services.secrets.setSecret(PIN_SECRET_KEY, JSON.stringify(record));

    expect(await verifyPin(services, '0258')).toBe(true);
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
  it.each([HOUR_MS, -HOUR_MS])(
    'keeps the remaining time when the clock moves by %i ms',
    async (shiftMs) => {
      await enterWrongPins(5);
      jest.advanceTimersByTime(20_000);

      jest.setSystemTime(Date.now() + shiftMs);

      expect(await readRemainingLockoutMs()).toBe(40_000);
    }
  );

  it.each([
    [45_000, 15_000],
    [60_000, 0],
  ])('%i ms after a reboot, has %i ms of a lockout left', async (uptimeMs, expectedMs) => {
    await enterWrongPins(5);

    // A new fake clock starts `performance.now()` at 0.
    jest.useFakeTimers();
    jest.advanceTimersByTime(uptimeMs);

    expect(await readRemainingLockoutMs()).toBe(expectedMs);
  });
});
