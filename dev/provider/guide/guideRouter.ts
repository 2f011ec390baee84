import { Router } from 'express';
import { DAY_SEC, getNowSec } from '~/utils/clock';

import { findAccount, type ProviderAccount } from '../accounts';
import { createFaultRouter, type Fault } from '../faults';
import type { GuideChannel, ProviderChannel } from '../library';
import { sendText } from '../sendText';
import { formatArchiveManifest, parseServerTime } from './archive';
import { formatXmltv } from './formatXmltv';
import { listSchedule } from './schedule';

type GuidedChannel = ProviderChannel & { guideChannel: GuideChannel };

const GUIDE_REACH_SEC = 3 * DAY_SEC;
/** As at real providers, most channels of a large account have no guide. */
const MAX_GUIDE_CHANNEL_COUNT = 1000;
const DEFAULT_LISTING_COUNT = 4;

const encodeBase64 = (text: string) => Buffer.from(text).toString('base64');

/** Serves `xmltv.php`, the short EPG and the catch-up archive, around the current time. */
export function createGuideRouter(accounts: ProviderAccount[], faults: Fault[]): Router {
  const faultRouter = createFaultRouter(faults);
  return Router()
    .use((request, response, next) => {
      const isGuideRequest =
        request.path === '/xmltv.php' || request.query.action === 'get_short_epg';
      if (isGuideRequest) faultRouter(request, response, next);
      else next();
    })
    .get('/xmltv.php', async ({ query }, response) => {
      const account = findAccount(accounts, query);
      if (!account) return response.sendStatus(401);
      const range = {
        startSec: getNowSec() - GUIDE_REACH_SEC,
        endSec: getNowSec() + GUIDE_REACH_SEC,
      };
      await sendText(response.type('xml'), formatXmltv(listGuideChannels(account), range));
    })
    .get('/player_api.php', ({ query }, response, next) => {
      const account = findAccount(accounts, query);
      if (!account || query.action !== 'get_short_epg') return next();
      const channel = findGuidedChannel(account, Number(query.stream_id));
      const listingCount = Number(query.limit ?? DEFAULT_LISTING_COUNT);
      response.json({
        epg_listings: channel ? formatListings(channel.guideChannel, listingCount) : [],
      });
    })
    .get(
      '/timeshift/:username/:password/:minutes/:start/:streamId.m3u8',
      ({ params }, response) => {
        const account = findAccount(accounts, params);
        if (!account) return response.sendStatus(401);
        const archiveDays = findGuidedChannel(account, Number(params.streamId))?.archiveDays ?? 0;
        const ageSec = getNowSec() - parseServerTime(params.start);
        const isArchived = ageSec >= 0 && ageSec < archiveDays * DAY_SEC;
        if (!isArchived) return response.sendStatus(404);
        const durationSec = Math.min(Number(params.minutes) * 60, DAY_SEC);
        response.type('application/vnd.apple.mpegurl').send(formatArchiveManifest(durationSec));
      }
    );
}

/** Returns the channels that have a guide, each with the guide's listing of it. */
function listGuidedChannels({ library }: ProviderAccount): GuidedChannel[] {
  const channels = [];
  for (const channel of library.listChannels()) {
    const { guideChannel = channel } = channel;
    if (guideChannel?.epgChannelId) channels.push({ ...channel, guideChannel });
    if (channels.length === MAX_GUIDE_CHANNEL_COUNT) break;
  }
  return channels;
}

function listGuideChannels(account: ProviderAccount): GuideChannel[] {
  return [...new Set(listGuidedChannels(account).map(({ guideChannel }) => guideChannel))];
}

function findGuidedChannel(account: ProviderAccount, streamId: number): GuidedChannel | undefined {
  return listGuidedChannels(account).find((channel) => channel.streamId === streamId);
}

function formatListings(channel: GuideChannel, listingCount: number): object[] {
  const range = { startSec: getNowSec(), endSec: getNowSec() + DAY_SEC };
  return [...listSchedule(channel, range)].slice(0, listingCount).map((programme) => ({
    title: encodeBase64(programme.title),
    description: encodeBase64(programme.description),
    start_timestamp: String(programme.startSec),
    stop_timestamp: String(programme.endSec),
  }));
}
