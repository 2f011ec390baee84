import type { ProviderAccount } from './accounts';
import { EPISODE_DURATION_SEC, formatEpisodeName } from './library';
import { getArtworkUrl, getStreamUrl } from './urls';

/** Yields the header, then one entry at a time, in the dialect of an Xtream `get.php`. */
export function* formatM3u(origin: string, account: ProviderAccount): Generator<string> {
  function formatEntry(
    name: string,
    { group, artwork }: { group: string; artwork: string | null },
    url: string,
    attributes = 'tvg-id=""',
    durationSec = -1
  ) {
    const logoUrl = getArtworkUrl(origin, artwork);
    return `#EXTINF:${durationSec} ${attributes} tvg-name="${name}" tvg-logo="${logoUrl}" group-title="${group}",${name}\n${url}\n`;
  }

  yield '#EXTM3U\n';
  for (const channel of account.library.listChannels()) {
    const catchup =
      channel.archiveDays > 0 ? ` catchup="xc" catchup-days="${channel.archiveDays}"` : '';
    const url = getStreamUrl(origin, account, 'live', channel.streamId);
    yield formatEntry(
      channel.name,
      channel,
      url,
      `tvg-id="${channel.epgChannelId ?? ''}"${catchup}`
    );
  }
  for (const movie of account.library.listMovies()) {
    yield formatEntry(movie.name, movie, getStreamUrl(origin, account, 'movie', movie.streamId));
  }
  for (const series of account.library.listSeries()) {
    for (const episode of series.episodes) {
      const url = getStreamUrl(origin, account, 'series', episode.streamId);
      yield formatEntry(
        formatEpisodeName(series, episode),
        series,
        url,
        undefined,
        EPISODE_DURATION_SEC
      );
    }
  }
}
