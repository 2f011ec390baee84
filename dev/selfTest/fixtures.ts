import uuid from 'react-native-uuid';
import type { ContentKind } from '~/iptv/types';
import type { DirectoryName, FileLocation } from '~/services/files';

import { waitUntil } from './assertions';
import type { CheckContext } from './check';
import { DEMO_ACCOUNT } from '../provider/accounts';
import type { StreamActivity } from '../provider/startProvider';

export const USER_AGENT = 'SelfTest/1 (TV)';

/** Returns a file name, key or id that the app itself never uses. */
export function createUniqueName(suffix = ''): string {
  return `self-test-${uuid.v4()}${suffix}`;
}

/** The file is deleted after the check, or after a crash by the app's cleanup at launch. */
export function createTemporaryLocation(
  { services, addCleanup }: CheckContext,
  suffix: string,
  directory: Extract<DirectoryName, 'downloads' | 'catalogs' | 'media'> = 'downloads'
): FileLocation {
  const location = { directory, name: createUniqueName(suffix) };
  addCleanup(() => services.files.deleteFile(location));
  return location;
}

export function getMediaUrl(
  { providerUrl }: CheckContext,
  kind: ContentKind,
  fileName: string,
  password = DEMO_ACCOUNT.password
): string {
  return `${providerUrl}/${kind}/${DEMO_ACCOUNT.username}/${password}/${fileName}`;
}

/** The provider answers this URL with status 401. */
export function getRefusedUrl(context: CheckContext): string {
  return getMediaUrl(context, 'movie', '1.mp4', 'wrong-password');
}

/** Returns what the provider has seen of `mediaUrl`, whose file name must be unique. */
export async function fetchActivity(
  { providerUrl, signal }: CheckContext,
  mediaUrl: string
): Promise<StreamActivity> {
  const response = await fetch(`${providerUrl}/activity/${mediaUrl.split('/').at(-1)}`, { signal });
  return response.json();
}

export async function waitUntilClosed(context: CheckContext, mediaUrl: string): Promise<void> {
  await waitUntil(
    'the connection is closed',
    async () => !(await fetchActivity(context, mediaUrl)).isOpen
  );
}
