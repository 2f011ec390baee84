import sortBy from 'lodash/sortBy';

import { findItem, type ItemByKind, type Movie, type Series } from '~/db/catalog/items';
import { listVersions } from '~/db/catalog/versions';
import { findPlayedVersionId } from '~/db/user/history';
import type { VersionPreference } from '~/store/store-versions';

import type { WatchContext } from './seriesRecords';

type TitleVersions<Version> = {
  /** The usable versions, in provider order. */
  versions: Version[];
  playedVersionId: string | undefined;
};

/** An item that is absent or locked has no versions. */
export async function readTitleVersions<Kind extends 'movie' | 'series'>(
  { scope, userDatabase, playlistId }: WatchContext,
  kind: Kind,
  itemId: string
): Promise<TitleVersions<ItemByKind[Kind]>> {
  const item = await findItem(scope, kind, itemId);
  if (!item) return { versions: [], playedVersionId: undefined };
  return {
    versions: await listVersions(scope, { kind, id: item.id, groupKey: item.groupKey }),
    playedVersionId: await findPlayedVersionId(userDatabase, playlistId, item.groupKey),
  };
}

export function createVersionPreference(version: Movie | Series): VersionPreference {
  const { id, code, translation, quality } = version;
  return { itemId: id, code, translation, quality };
}

/** The first rule that tells the versions apart decides. */
export function selectTitleVersion<Version extends Movie | Series>(
  { versions, playedVersionId }: TitleVersions<Version>,
  preference: VersionPreference | null,
  openedId: string,
  downloadedIds: string[] = []
): Version | undefined {
  const rules: VersionRule[] = [
    ({ id }) => id === preference?.itemId,
    ({ id }) => downloadedIds.includes(id),
    ({ id }) => id === playedVersionId,
    ...(preference ? listPreferenceRules(preference) : []),
    ({ id }) => id === openedId,
  ];
  return sortBy(
    versions,
    rules.map((rule) => (version: Version) => !rule(version))
  )[0];
}

type VersionRule = (version: Movie | Series) => boolean;

function listPreferenceRules({ code, translation, quality }: VersionPreference): VersionRule[] {
  return [
    (version) =>
      version.code === code && version.translation === translation && version.quality === quality,
    // The language matters most: a viewer who chose Turkish dubbing does not want Polish dubbing.
    (version) => code === null || version.code === null || version.code === code,
    (version) => translation === null || version.translation === translation,
    (version) => quality === null || version.quality === quality,
    (version) => code === null || version.code === code,
  ];
}
