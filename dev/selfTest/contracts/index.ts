import { downloadContract, mediaTransferContract } from './downloads';
import { createEngineContract } from './engines';
import { fileContract } from './files';
import { notificationContract } from './notifications';
import { secretContract } from './secrets';
import { sqlContract } from './sql';

export const HEADLESS_CONTRACTS = [
  sqlContract,
  fileContract,
  downloadContract,
  mediaTransferContract,
  secretContract,
  notificationContract,
];

/** The engines need a decoder and a mounted view, so Jest cannot run theirs. */
export const CONTRACTS = [
  ...HEADLESS_CONTRACTS,
  createEngineContract('native', 'Native engine'),
  createEngineContract('alt', 'Alternate engine'),
];
