import type { EpisodeOutline } from '~/db/catalog/episodeOutlines';
import { createEpisodeKey } from '~/iptv/ids';

type DatedEpisode = Pick<EpisodeOutline, 'season' | 'number' | 'addedAtSec'>;

/**
 * Dates each episode that `previousEpisodes` lacks with the current time. The others keep their
 * time, because a provider resets its own when it uploads a file again.
 */
export function dateAddedEpisodes<Episode extends DatedEpisode>(
  episodes: Episode[],
  previousEpisodes: DatedEpisode[]
): Episode[] {
  if (previousEpisodes.length === 0) return episodes;
  const getKey = ({ season, number }: DatedEpisode) => createEpisodeKey(season, number);
  const previousByKey = new Map(previousEpisodes.map((episode) => [getKey(episode), episode]));
  // Rounding up puts the episode after a playback of the same second.
  const nowSec = Math.ceil(Date.now() / 1000);
  return episodes.map((episode) => {
    const previousEpisode = previousByKey.get(getKey(episode));
    return { ...episode, addedAtSec: previousEpisode ? previousEpisode.addedAtSec : nowSec };
  });
}
