import { DAY_SEC, getNowSec } from '~/utils/clock';

import { createPasswordMasker } from '../credentials';
import { createStreamItemId } from '../ids';
import { createChannelRecord, createTitleRecord } from '../itemRecords';
import type { XtreamAccount } from './account';
import type { CategoryIndex } from './categories';
import { readImageUrl, readRating, readTmdbId, readYear } from './details';
import { isHeading } from '../names/headings';
import type { ContentKind, ItemRecord, StreamOptions } from '../types';
import {
  readExtension,
  readFlag,
  readId,
  readName,
  readObject,
  readPositiveInteger,
  readText,
  readTimeSec,
  type JsonObject,
} from './fields';
import { getMaskedStreamUrlPrefix, type XtreamLogin } from './urls';

type ItemSource = {
  kind: ContentKind;
  login: XtreamLogin;
  liveExtension: XtreamAccount['liveExtension'];
  categoryIndex: CategoryIndex;
};

/** Returns null for a heading, and for a row without an id or a name. */
type MapItemRow = (row: unknown) => ItemRecord | null;

export function createItemMapper({
  kind,
  login,
  liveExtension,
  categoryIndex,
}: ItemSource): MapItemRow {
  const maskPassword = createPasswordMasker(login);
  const urlPrefix = getMaskedStreamUrlPrefix(login, kind);
  // A time in the future would keep a title first in Recently Added. One day allows for time zones.
  const maxAddedAtSec = getNowSec() + DAY_SEC;

  return (value) => {
    const row = readObject(value);
    const providerId = readId(kind === 'series' ? row.series_id : row.stream_id);
    const name = readName(row.name) ?? readName(row.title);
    if (providerId === null || name === null || isHeading(name)) return null;

    const categories = categoryIndex.getItemCategories(row);
    const identity = {
      id: createStreamItemId(kind, providerId),
      keepsRepeats: false,
      providerName: maskPassword(name),
      imageUrl: readImageUrl(kind === 'series' ? row.cover : row.stream_icon, maskPassword),
    };
    if (kind === 'live') {
      const channel = createChannelRecord(identity, categories, readText(row.epg_channel_id));
      channel.streamUrl = `${urlPrefix}${providerId}.${liveExtension}`;
      channel.streamOptions = readArchiveOptions(row);
      channel.isRadio ||= row.stream_type === 'radio_streams';
      return channel;
    }

    const item = createTitleRecord(identity, categories, readYear(row));
    item.tmdbId = readTmdbId(row);
    item.rating = readRating(row);
    // A series has only `last_modified`, which each new episode updates.
    const addedAtSec = readTimeSec(row.added) ?? readTimeSec(row.last_modified);
    item.addedAtSec = addedAtSec !== null && addedAtSec <= maxAddedAtSec ? addedAtSec : null;
    if (kind === 'movie')
      item.streamUrl = `${urlPrefix}${providerId}.${readExtension(row.container_extension)}`;
    return item;
  };
}

function readArchiveOptions(row: JsonObject): StreamOptions | null {
  if (!readFlag(row.tv_archive)) return null;
  const days = readPositiveInteger(row.tv_archive_duration) ?? undefined;
  return { catchup: { mode: 'xc', days } };
}
