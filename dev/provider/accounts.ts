import type { Credentials } from '~/iptv/types';

import { demoLibrary } from './demoLibrary';
import { generateLibrary } from './generateLibrary';
import type { ProviderLibrary } from './library';

export type ProviderAccount = Credentials & { description: string; library: ProviderLibrary };

export const DEMO_ACCOUNT: ProviderAccount = {
  description: 'Demo library',
  username: 'demo',
  password: 'seyir-demo',
  library: demoLibrary,
};

export const LARGE_ACCOUNT: ProviderAccount = {
  description: '300,000 items',
  username: 'large',
  password: 'seyir-demo',
  library: generateLibrary(300_000),
};

export const DEFAULT_ACCOUNTS = [DEMO_ACCOUNT, LARGE_ACCOUNT];

/** `login` is a request's query or path parameters. */
export function findAccount(
  accounts: ProviderAccount[],
  login: Record<string, unknown>
): ProviderAccount | undefined {
  return accounts.find(
    ({ username, password }) => username === login.username && password === login.password
  );
}
