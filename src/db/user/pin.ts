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
  /** Unix time in milliseconds. */
  lockoutEndMs: z.number(),
});

type PinRecord = z.infer<typeof pinRecordSchema>;
type PinServices = { secrets: SecretStore; crypto: CryptoService };

export type PinAttempts = Pick<PinRecord, 'remainingAttemptCount' | 'lockoutEndMs'>;

const INITIAL_ATTEMPTS: PinAttempts = { remainingAttemptCount: MAX_ATTEMPT_COUNT, lockoutEndMs: 0 };

export async function savePin({ secrets, crypto }: PinServices, pin: string): Promise<void> {
  if (!PIN_PATTERN.test(pin)) throw new Error(`pin must have PIN_LENGTH=${PIN_LENGTH} digits`);
  const salt = crypto.createSalt();
  const hash = await crypto.hashText(salt + pin);
  await writePinRecord(secrets, { salt, hash, ...INITIAL_ATTEMPTS });
}

/** Resolves to false for every `pin` during a lockout. Rejects when secure storage fails. */
export async function verifyPin({ secrets, crypto }: PinServices, pin: string): Promise<boolean> {
  const record = await readPinRecord(secrets);
  if (Date.now() < record.lockoutEndMs) return false;

  // Storing the attempt first means that neither a failed write nor a forced quit yields a free one.
  await writePinRecord(secrets, { ...record, ...consumeAttempt(record) });
  const isCorrect = (await crypto.hashText(record.salt + pin)) === record.hash;
  if (isCorrect) await writePinRecord(secrets, { ...record, ...INITIAL_ATTEMPTS });
  return isCorrect;
}

/** Rejects when the PIN record is absent or unreadable. */
export async function readPinAttempts(secrets: SecretStore): Promise<PinAttempts> {
  const record = await readPinRecord(secrets);
  // Setting the clock back would otherwise extend a lockout by the same amount.
  const lockoutEndMs = Math.min(record.lockoutEndMs, Date.now() + LOCKOUT_DURATION_MS);
  if (lockoutEndMs < record.lockoutEndMs)
    await writePinRecord(secrets, { ...record, lockoutEndMs });
  return { remainingAttemptCount: record.remainingAttemptCount, lockoutEndMs };
}

function consumeAttempt({ remainingAttemptCount }: PinAttempts): PinAttempts {
  return remainingAttemptCount > 1
    ? { remainingAttemptCount: remainingAttemptCount - 1, lockoutEndMs: 0 }
    : { remainingAttemptCount: MAX_ATTEMPT_COUNT, lockoutEndMs: Date.now() + LOCKOUT_DURATION_MS };
}

async function readPinRecord(secrets: SecretStore): Promise<PinRecord> {
  const json = await secrets.getSecret(PIN_SECRET_KEY);
  if (json === null) throw new Error(`No secret has key=${PIN_SECRET_KEY}`);
  return pinRecordSchema.parse(JSON.parse(json));
}

function writePinRecord(secrets: SecretStore, record: PinRecord): Promise<void> {
  return secrets.setSecret(PIN_SECRET_KEY, JSON.stringify(record));
}
