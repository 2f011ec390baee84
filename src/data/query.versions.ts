import { useValue } from '@legendapp/state/react';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ItemByKind } from '~/db/catalog/items';
import { getCatalogItemId } from '~/db/user/itemTargets';
import { readTitleVersions, selectTitleVersion } from '~/playback/titleVersions';
import { versionStore$ } from '~/store/store-versions';

import { useDownloads } from './query.downloads';
import { useWatchQuery } from './useWatchQuery';

type VersionsState<Version> = {
  query: UseQueryResult;
  versions: Version[];
  /** Undefined while `query` is pending, and for an item that is absent or locked. */
  selectedVersion: Version | undefined;
};

export function useTitleVersions<Kind extends 'movie' | 'series'>(
  kind: Kind,
  itemId: string
): VersionsState<ItemByKind[Kind]> {
  const preference = useValue(versionStore$.preference);
  const query = useWatchQuery(['versions', kind, itemId], (context) =>
    readTitleVersions(context, kind, itemId)
  );
  const downloadedIds = useDownloads((downloads) =>
    downloads.map(({ reference }) => getCatalogItemId(reference))
  ).data;
  return {
    query,
    versions: query.data?.versions ?? [],
    selectedVersion:
      query.data && selectTitleVersion(query.data, preference, itemId, downloadedIds),
  };
}
