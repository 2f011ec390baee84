export type ProviderChannel = {
  streamId: number;
  name: string;
  group: string;
  /** File name in dev/artwork. */
  artwork: string | null;
  epgChannelId: string | null;
  /** 0 when the channel has no catch-up archive. */
  archiveDays: number;
};

export type ProviderMovie = {
  streamId: number;
  /** As providers write it, with the year and tags. */
  name: string;
  group: string;
  artwork: string | null;
};

export type ProviderEpisode = { streamId: number; season: number; number: number; title: string };

export type ProviderSeries = {
  seriesId: number;
  name: string;
  group: string;
  artwork: string | null;
  episodes: ProviderEpisode[];
};

/** The content of one subscription. Every call lists the same items in the same order. */
export type ProviderLibrary = {
  listChannels(): Iterable<ProviderChannel>;
  listMovies(): Iterable<ProviderMovie>;
  listSeries(): Iterable<ProviderSeries>;
};

const padNumber = (value: number) => String(value).padStart(2, '0');

export function formatEpisodeName(
  series: ProviderSeries,
  { season, number, title }: ProviderEpisode
): string {
  return `${series.name} S${padNumber(season)}E${padNumber(number)} ${title}`.trim();
}
