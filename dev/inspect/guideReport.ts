import {
  countProgrammes,
  listEpgEntries,
  listProgrammes,
  type EpgChannel,
} from '~/db/epg/programmes';
import { openEpgScope } from '~/db/epg/scope';
import type { Storage } from '~/db/storage';
import { findNowNext } from '~/iptv/xmltv/programmes';

export type GuideReport = {
  entryCount: number;
  /** Returns the title of each channel's current programme, by channel id. */
  getCurrentTitles(channels: EpgChannel[]): Promise<Map<string, string>>;
  listEntries(): Promise<{ channelId: string; start: string; end: string; title: string }[]>;
};

const formatIsoTime = (timeSec: number) => new Date(timeSec * 1000).toISOString();

export async function createGuideReport(
  storage: Storage,
  playlistId: string,
  now: Date
): Promise<GuideReport> {
  const scope = await openEpgScope(storage, playlistId, 'en');
  if (!scope)
    return { entryCount: 0, getCurrentTitles: async () => new Map(), listEntries: async () => [] };

  const nowSec = now.getTime() / 1000;
  return {
    entryCount: await countProgrammes(scope.database),
    async getCurrentTitles(channels) {
      const range = { startSec: nowSec, endSec: nowSec };
      const programmesById = await listProgrammes(scope, channels, range);
      const titlesById = new Map<string, string>();
      for (const [channelId, programmes] of Object.entries(programmesById)) {
        const { current } = findNowNext(programmes, nowSec);
        if (current) titlesById.set(channelId, current.title);
      }
      return titlesById;
    },
    async listEntries() {
      return (await listEpgEntries(scope)).map(({ channelId, startSec, endSec, title }) => ({
        channelId,
        start: formatIsoTime(startSec),
        end: formatIsoTime(endSec),
        title,
      }));
    },
  };
}
