import type { Download } from '~/db/user/downloads';
import { getCatalogItemId, getTargetKind } from '~/db/user/itemTargets';
import { createUnlistedItemId } from '~/iptv/ids';
import { parseCategoryName } from '~/iptv/names/categories';
import { parseTitleName, type TitleName } from '~/iptv/names/titles';
import type { StoredStream } from '~/playback/streamSource';

const FILE_PROTOCOL_PATTERN = /^https?:\/\//i;
const MANIFEST_PATH_PATTERN = /^[^?#]*\.(?:m3u8?|mpd)(?:[?#]|$)/i;

/** False for HLS, DASH, DRM and protocols that transfer no file. */
export function isDownloadable({ streamUrl, streamOptions }: StoredStream): boolean {
  return (
    FILE_PROTOCOL_PATTERN.test(streamUrl) &&
    !MANIFEST_PATH_PATTERN.test(streamUrl) &&
    !streamOptions?.hasDrm
  );
}

export function getDownloadType({ reference }: Download): 'movie' | 'episode' {
  return reference.episodeKey === null ? 'movie' : 'episode';
}

/** False when the provider has removed the title, or a refresh has given it another kind. */
export function isListed(download: Download): boolean {
  const { groupKey, itemType } = download.reference;
  return groupKey !== null && itemType === getDownloadType(download);
}

/** Returns the id that plays `download`. The catalog can reuse the id of an unlisted item. */
export function getPlaybackId(download: Download): string {
  return isListed(download)
    ? download.reference.itemId
    : createUnlistedItemId(download.referenceId);
}

/** Identifies one version of a movie or series. It is equal for that series' episodes. */
export function getTitleKey({ reference }: Download): string {
  return JSON.stringify([getCatalogItemId(reference), reference.groupKey, reference.providerName]);
}

/** For an episode, returns the name of its series. It needs no catalog. */
export function parseDownloadName({ reference }: Download): TitleName {
  const category = parseCategoryName(getTargetKind(reference), reference.categoryName);
  return parseTitleName(reference.providerName ?? '', category, reference.year);
}
