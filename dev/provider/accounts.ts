import once from 'lodash/once';
import type { Credentials } from '~/iptv/types';

import { DEMO_CHANNELS, demoLibrary } from './demoLibrary';
import { generateLibrary } from './generateLibrary';
import type { ProviderLibrary } from './library';
import { longTitleLibrary } from './longTitleLibrary';
import { generateChannels } from './reseller/generateChannels';
import { generateMovies, generateSeries } from './reseller/generateTitles';

export type ProviderAccount = Credentials & {
  description: string;
  library: ProviderLibrary;
  /** Absent for an active account. */
  status?: 'Expired' | 'Banned';
  remainingDays?: number;
  /** Absent for an account without a limit. */
  maxConnectionCount?: number;
  /** With `ts`, the account offers raw MPEG-TS and no HLS. */
  liveExtension?: 'm3u8' | 'ts';
};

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

export const RESELLER_ACCOUNT: ProviderAccount = {
  description: 'A reseller: 40 countries, duplicates and untidy names',
  username: 'reseller',
  password: 'seyir-demo',
  maxConnectionCount: 3,
  library: {
    listChannels: once(generateChannels),
    listMovies: once(generateMovies),
    listSeries: once(generateSeries),
  },
};

export const EXPIRED_ACCOUNT: ProviderAccount = {
  ...DEMO_ACCOUNT,
  description: 'Expired subscription',
  username: 'expired',
  status: 'Expired',
  remainingDays: -3,
};

export const ONE_CONNECTION_ACCOUNT: ProviderAccount = {
  ...DEMO_ACCOUNT,
  description: 'One connection, expires in 5 days',
  username: 'single',
  remainingDays: 5,
  maxConnectionCount: 1,
};

export const RAW_TS_ACCOUNT: ProviderAccount = {
  ...DEMO_ACCOUNT,
  description: 'Raw MPEG-TS channels, which need a phone',
  username: 'rawts',
  liveExtension: 'ts',
};

export const LONG_TITLE_ACCOUNT: ProviderAccount = {
  ...DEMO_ACCOUNT,
  description: 'Long titles and no artwork',
  username: 'long',
  library: longTitleLibrary,
};

export const NO_GUIDE_ACCOUNT: ProviderAccount = {
  ...DEMO_ACCOUNT,
  description: 'Channels only, without a guide',
  username: 'noguide',
  library: {
    listChannels: () => DEMO_CHANNELS.map((channel) => ({ ...channel, epgChannelId: null })),
    listMovies: () => [],
    listSeries: () => [],
  },
};

export const DEFAULT_ACCOUNTS = [
  DEMO_ACCOUNT,
  RESELLER_ACCOUNT,
  LARGE_ACCOUNT,
  EXPIRED_ACCOUNT,
  ONE_CONNECTION_ACCOUNT,
  RAW_TS_ACCOUNT,
  LONG_TITLE_ACCOUNT,
  NO_GUIDE_ACCOUNT,
];

/** `login` is a request's query or path parameters. */
export function findAccount(
  accounts: ProviderAccount[],
  login: Record<string, unknown>
): ProviderAccount | undefined {
  return accounts.find(
    ({ username, password }) => username === login.username && password === login.password
  );
}
