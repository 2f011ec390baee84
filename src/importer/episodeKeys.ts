import countBy from 'lodash/countBy';

import type { EpisodeNumbering } from '~/db/catalog/episodeProgress';
import type { EpisodeReference } from '~/db/user/catalogReferences';
import { parseEpisodeId } from '~/iptv/ids';
import type { XtreamEpisode } from '~/iptv/xtream/episodes';

const formatNumbering = ({ season, number }: EpisodeNumbering) => `${season};${number}`;

/**
 * A provider that replaces an episode's file gives it a new stream id. The only episode with that
 * season and number takes the key in `references`, so its id stays the same. Its URL is the new one.
 */
export function keepReferencedKeys(
  episodes: XtreamEpisode[],
  references: EpisodeReference[]
): XtreamEpisode[] {
  const getKey = ({ id }: EpisodeReference) => parseEpisodeId(id).key;
  const listedKeys = new Set(episodes.map(({ key }) => key));
  const referencedKeys = new Set(references.map(getKey));
  const removedKeys = new Map(
    references
      .filter((reference) => !listedKeys.has(getKey(reference)))
      .map((reference) => [formatNumbering(reference), getKey(reference)])
  );
  const copyCounts = countBy(episodes, formatNumbering);

  return episodes.map((episode) => {
    const numbering = formatNumbering(episode);
    if (copyCounts[numbering] !== 1 || referencedKeys.has(episode.key)) return episode;
    return { ...episode, key: removedKeys.get(numbering) ?? episode.key };
  });
}
