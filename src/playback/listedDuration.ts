import { findCachedDurationSec } from '~/api/tmdbLookup';
import { findProviderDetails } from '~/db/catalog/providerDetails';
import type { CatalogScope } from '~/db/catalog/scope';
import type { Storage } from '~/db/storage';

import type { PlaybackContent } from './playbackItem';

/** Returns the duration in the item's stored details. It sends no request. */
export async function readListedDurationSec(
  { storage, scope }: { storage: Storage; scope: CatalogScope },
  content: PlaybackContent
): Promise<number | null> {
  if (content.kind === 'episode') return content.episode.durationSec;
  if (content.kind !== 'movie') return null;
  const { movie } = content;
  const details = (await findProviderDetails(scope.database, movie.id))?.details;
  const tmdbDurationSec = await findCachedDurationSec(storage.userDatabase, {
    type: 'movie',
    title: movie.cleanName,
    year: movie.year ?? details?.year ?? null,
    providerTmdbId: movie.tmdbId ?? details?.tmdbId ?? null,
  });
  return tmdbDurationSec ?? details?.durationSec ?? null;
}
