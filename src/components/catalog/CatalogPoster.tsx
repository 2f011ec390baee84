import { memo } from 'react';

import { useWatchState } from '~/data/query.watchStates';
import type { Movie, Series } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { WatchState } from '~/playback/watchStates';

import { formatEpisodeCode } from './formatEpisodeCode';
import { PosterCard } from './PosterCard';
import type { PosterOverlayProps } from './PosterOverlay';

type Props = { item: Movie | Series; search: string };

function getOverlay({ t }: Translator, watchState: WatchState): PosterOverlayProps {
  switch (watchState.type) {
    case 'watched':
      return { badge: { icon: 'checkmark', label: t('catalog.watched') } };
    case 'movie-started':
      return { progressRatio: watchState.progressRatio };
    case 'series-started':
      return { badge: { label: formatEpisodeCode({ t }, watchState.latestEpisode) } };
  }
}

/** A poster that shows how much of its item the viewer has watched. */
export const CatalogPoster = memo(function CatalogPoster({ item, search }: Props) {
  const translator = useTranslator();
  const watchState = useWatchState(item);
  return (
    <PosterCard
      item={item}
      search={search}
      {...(watchState && getOverlay(translator, watchState))}
    />
  );
});
