import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';
import { createDeviceMediaTransfers } from '~/device/createDeviceMediaTransfers';

import { HEADLESS_CONTRACTS } from '.';
import { mediaTransferContract } from './downloads';
import { createTestServices } from '../../../test/createTestServices';
import { Paths } from '../../../test/doubles/expoFileSystem';
import { createSubscription, listFiles } from '../../../test/subscription';
import { provider } from '../../../test/testProvider';
import { createDataDirectory } from '../../../test/testStorage';
import { runCheck } from '../check';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/doubles/expoFileSystem'));

const PASSED = { status: 'passed', message: null };

function runOnServices(check, services) {
  return runCheck(check, { services, platform: 'node', providerUrl: provider.url });
}

describe.each(HEADLESS_CONTRACTS)('$title on the stand-ins', ({ checks }) => {
  it.each(checks)('$title', async (check) => {
    expect(await runOnServices(check, createTestServices())).toEqual(PASSED);
  });
});

describe.each(['ios', 'android'])('Movie downloads on the device adapter for %s', (platform) => {
  it.each(mediaTransferContract.checks)('$title', async (check) => {
    Platform.OS = platform;
    Paths.document.uri = createDataDirectory();
    const services = createTestServices(Paths.document.uri);
    services.mediaTransfers = createDeviceMediaTransfers();

    expect(await runOnServices(check, services)).toEqual(PASSED);
  });
});

it("leaves the viewer's files, secrets and notifications as they were", async () => {
  const { storage, dataDirectory } = await createSubscription('api');
  const services = { ...createTestServices(dataDirectory), secrets: storage.secrets };
  await services.notifications.scheduleNotification({ id: 'reminder-1', title: 'News' });
  const readState = async () => ({
    files: listFiles(dataDirectory).map((name) => [
      name,
      readFileSync(path.join(dataDirectory, name), 'base64'),
    ]),
    secretKeys: await services.secrets.getSecret('secret-index'),
    notifications: await services.notifications.listNotifications(),
  });
  const previousState = await readState();

  for (const check of HEADLESS_CONTRACTS.flatMap(({ checks }) => checks))
    await runOnServices(check, services);

  expect(await readState()).toEqual(previousState);
});
