import uniqBy from 'lodash/uniqBy';

import type { CatalogScope, LiveChannel } from '~/db/catalog/items';
import { listVersions } from '~/db/catalog/versions';

/**
 * Returns the other streams of `channel` that `scope` allows, whether or not lists merge them.
 * Each has the provider's name, which tells it from the others.
 */
export async function findChannelVariants(
  scope: CatalogScope,
  channel: LiveChannel
): Promise<LiveChannel[]> {
  const versions = await listVersions({ ...scope, mergesVersions: true }, channel);
  return uniqBy(versions, 'streamUrl')
    .filter(({ streamUrl }) => streamUrl !== channel.streamUrl)
    .map((version) => ({ ...version, name: version.providerName }));
}
