import { z } from 'zod';

import type { CryptoService, SecretStore } from '~/services/secrets';

export const PIN_LENGTH = 4;
export const PIN_SECRET_KEY = 'parental.pin';
export const MAX_ATTEMPT_COUNT = 5;

const LOCKOUT_DURATION_MS = 60_000;
const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  remainingAttemptCount: z.number(),
  /** On the clock of `getUptimeMs`. 0 when the last attempt started no lockout. */
  lockoutEndMs: z.number(),
});

type PinRecord = z.infer<typeof pinRecordSchema>;
type PinServices = { secrets: SecretStore; crypto: CryptoService };

export type PinAttempts = {
  remainingAttemptCount: number;
  /** Unix time, for a countdown; 0 outside a lockout. Setting the clock or a sleep outdates it. */
  lockoutEndMs: number;
};

const INITIAL_ATTEMPTS = { remainingAttemptCount: MAX_ATTEMPT_COUNT, lockoutEndMs: 0 };

export async function savePin({ secrets, crypto }: PinServices, pin: string): Promise<void> {
  if (!PIN_PATTERN.test(pin)) throw new Error(`pin must have PIN_LENGTH=${PIN_LENGTH} digits`);
  const salt = crypto.createSalt();
  const hash = await crypto.hashText(salt + pin);
  await writePinRecord(secrets, { salt, hash, ...INITIAL_ATTEMPTS });
}

/** Resolves to false for every `pin` during a lockout. Rejects when secure storage fails. */
export async function verifyPin({ secrets, crypto }: PinServices, pin: string): Promise<boolean> {
  const record = await readPinRecord(secrets);
  if (getRemainingLockoutMs(record) > 0) return false;

  // Storing the attempt first means that neither a failed write nor a forced quit yields a free one.
  await writePinRecord(secrets, consumeAttempt(record));
  const isCorrect = (await crypto.hashText(record.salt + pin)) === record.hash;
  if (isCorrect) await writePinRecord(secrets, { ...record, ...INITIAL_ATTEMPTS });
  return isCorrect;
}

/** Rejects when the PIN record is absent or unreadable. */
export async function readPinAttempts(secrets: SecretStore): Promise<PinAttempts> {
  const record = await readPinRecord(secrets);
  const remainingMs = getRemainingLockoutMs(record);
  return {
    remainingAttemptCount: record.remainingAttemptCount,
    lockoutEndMs: remainingMs > 0 ? Date.now() + remainingMs : 0,
  };
}

/**
 * In React Native, `performance.now()` counts the phone's waking time since it was switched on.
 * Neither the date setting nor a restart of the app changes it.
 */
function getUptimeMs(): number {
  return Math.floor(performance.now());
}

function getRemainingLockoutMs({ lockoutEndMs }: PinRecord): number {
  if (lockoutEndMs === 0) return 0;
  const startMs = lockoutEndMs - LOCKOUT_DURATION_MS;
  const uptimeMs = getUptimeMs();
  // An `uptimeMs` below `startMs` follows a reboot, so at least `uptimeMs` has elapsed.
  const elapsedMs = uptimeMs < startMs ? uptimeMs : uptimeMs - startMs;
  return Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
}

function consumeAttempt(record: PinRecord): PinRecord {
  return record.remainingAttemptCount > 1
    ? { ...record, remainingAttemptCount: record.remainingAttemptCount - 1, lockoutEndMs: 0 }
    : { ...record, ...INITIAL_ATTEMPTS, lockoutEndMs: getUptimeMs() + LOCKOUT_DURATION_MS };
}

async function readPinRecord(secrets: SecretStore): Promise<PinRecord> {
  const json = await secrets.getSecret(PIN_SECRET_KEY);
  if (json === null) throw new Error(`No secret has key=${PIN_SECRET_KEY}`);
  return pinRecordSchema.parse(JSON.parse(json));
}

function writePinRecord(secrets: SecretStore, record: PinRecord): Promise<void> {
  return secrets.setSecret(PIN_SECRET_KEY, JSON.stringify(record));
}
