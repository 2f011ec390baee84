import type { LiveChannel } from '~/db/catalog/items';
import { escapePlaceholder, PASSWORD_PLACEHOLDER } from '~/iptv/credentials';
import { getArchiveDurationSec, type Programme } from '~/iptv/xmltv/programmes';
import { DAY_SEC, HOUR_SEC } from '~/utils/clock';
import { splitOnce } from '~/utils/text';

import { formatServerTime, type ServerClock } from './catchupServerTime';
import { fillCatchupTemplate, type TemplateValues } from './catchupTemplate';

export type CatchupRange = { startSec: number; durationSec: number };

type CatchupChannel = Pick<LiveChannel, 'streamUrl' | 'streamOptions'>;

const CATCHUP_ID_PLACEHOLDER = '{catchup-id}';
const SERVER_TIME_PLACEHOLDER = '{server-time}';
const XTREAM_URL_PATTERN =
  /^(https?:\/\/[^/]+[^?]*?)(?:\/live)?\/([^/]+\/[^/]+)\/(\d+)(\.\w+)?(\?.*)?$/i;
const FLUSSONIC_URL_PATTERN = /^(https?:\/\/[^?]+)\/([^/?]*?)(\.m3u8)?(\?.*)?$/i;

/** Returns 0 for a channel without an archive. */
export function getArchiveDayCount(channel: CatchupChannel): number {
  if (getModeTemplate(channel) === null) return 0;
  return getArchiveDurationSec(channel.streamOptions) / DAY_SEC;
}

export function isInArchive(
  channel: CatchupChannel,
  { startSec, catchupId }: Programme,
  nowSec: number
): boolean {
  const retentionDays = getArchiveDayCount(channel);
  const isRetained = startSec <= nowSec && startSec >= nowSec - retentionDays * DAY_SEC;
  return isRetained && findCatchupTemplate(channel, catchupId) !== null;
}

/** Returns the archive URL with the password masked, or null when the channel has none. */
export function getCatchupUrl(
  channel: CatchupChannel,
  values: TemplateValues,
  serverClock: ServerClock
): string | null {
  const template = findCatchupTemplate(channel, values.catchupId);
  if (template === null) return null;

  // Kodi, which defines `catchup-correction`, subtracts it.
  const correctionHours = channel.streamOptions?.catchup?.correctionHours ?? 0;
  const startSec = values.startSec - Math.round(correctionHours * HOUR_SEC);
  const url = fillCatchupTemplate(template, { ...values, startSec }).replace(
    SERVER_TIME_PLACEHOLDER,
    () => formatServerTime(startSec, serverClock)
  );
  // A template can assemble the placeholder from parts, to obtain a password that it never held.
  const holdsPassword = [
    channel.streamUrl,
    channel.streamOptions?.catchup?.source,
    values.catchupId,
  ].some((text) => text?.includes(PASSWORD_PLACEHOLDER));
  return holdsPassword ? url : escapePlaceholder(url);
}

function findCatchupTemplate(
  channel: CatchupChannel,
  catchupId: Programme['catchupId']
): string | null {
  const template = getModeTemplate(channel);
  return template?.includes(CATCHUP_ID_PLACEHOLDER) && !catchupId ? null : template;
}

function getModeTemplate({ streamUrl, streamOptions }: CatchupChannel): string | null {
  // As in a stream URL, request headers can follow a pipe.
  const [source] = splitOnce(streamOptions?.catchup?.source ?? '', '|');
  switch (streamOptions?.catchup?.mode) {
    case 'default':
      return source.includes('://') ? source : appendTemplate(streamUrl, source);
    case 'vod':
      return source || CATCHUP_ID_PLACEHOLDER;
    case 'append':
      return appendTemplate(streamUrl, source);
    case 'shift':
    case 'timeshift':
      return appendTemplate(streamUrl, '?utc={utc}&lutc={lutc}');
    case 'fs':
    case 'flussonic':
    case 'flussonic-hls':
    case 'flussonic-ts':
      return getFlussonicTemplate(streamUrl);
    case 'xc':
      return getXtreamTemplate(streamUrl);
    default:
      return null;
  }
}

function appendTemplate(streamUrl: string, template: string): string | null {
  if (template === '') return null;
  return streamUrl + template.replace(/^[?&]/, streamUrl.includes('?') ? '&' : '?');
}

function getFlussonicTemplate(streamUrl: string): string | null {
  const [, baseUrl, name, hlsExtension, query = ''] = FLUSSONIC_URL_PATTERN.exec(streamUrl) ?? [];
  if (!baseUrl) return null;
  if (!hlsExtension) return `${baseUrl}/timeshift_abs-{utc}.ts${query}`;
  return `${baseUrl}/${name === 'index' ? '' : `${name}-`}timeshift_rel-{offset}.m3u8${query}`;
}

function getXtreamTemplate(streamUrl: string): string | null {
  const [, baseUrl, login, streamId, extension = '.ts', query = ''] =
    XTREAM_URL_PATTERN.exec(streamUrl) ?? [];
  if (!baseUrl) return null;
  return `${baseUrl}/timeshift/${login}/{duration:60}/${SERVER_TIME_PLACEHOLDER}/${streamId}${extension}${query}`;
}
