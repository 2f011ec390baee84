export type ProviderChannel = {
  streamId: number;
  name: string;
  group: string;
  /** File name in dev/artwork. */
  artwork: string | null;
  epgChannelId: string | null;
  /** 0 when the channel has no catch-up archive. */
  archiveDays: number;
  isRadio?: boolean;
  /** How the guide lists this channel. When absent, it uses the channel's own id and name. */
  guideChannel?: GuideChannel | null;
};

export type GuideChannel = Pick<ProviderChannel, 'streamId' | 'name' | 'group' | 'epgChannelId'>;

export type ProviderTitle = {
  /** As providers write it, with the year and tags. */
  name: string;
  group: string;
  artwork: string | null;
  addedAtSec?: number;
  /** Out of 10, and 0 for an unrated title. */
  rating?: number;
};

export type ProviderMovie = ProviderTitle & { streamId: number };

export type ProviderEpisode = {
  streamId: number;
  season: number;
  number: number;
  title: string;
  plot?: string;
  /** `YYYY-MM-DD`. */
  airDate?: string;
};

export type ProviderSeries = ProviderTitle & { seriesId: number; episodes: ProviderEpisode[] };

/** The content of one subscription. Every call lists the same items in the same order. */
export type ProviderLibrary = {
  listChannels(): Iterable<ProviderChannel>;
  listMovies(): Iterable<ProviderMovie>;
  listSeries(): Iterable<ProviderSeries>;
};

const padNumber = (value: number) => String(value).padStart(2, '0');

/** The duration of `episode.mp4`. Unlisted, it would be that of a refusal clip. */
export const EPISODE_DURATION_SEC = 90;

export function formatEpisodeName(
  series: ProviderSeries,
  { season, number, title }: ProviderEpisode
): string {
  return `${series.name} S${padNumber(season)}E${padNumber(number)} ${title}`.trim();
}
