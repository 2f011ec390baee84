import { memo } from 'react';

import { useWatchState } from '~/data/query.watchStates';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import type { WatchState } from '~/playback/watchStates';

import { formatEpisodeCode } from './formatEpisodeCode';
import { PosterCard, type PosterCardProps } from './PosterCard';
import type { PosterOverlayProps } from './PosterOverlay';

type Props = Pick<PosterCardProps, 'item' | 'search' | 'width' | 'isCompact'> & {
  showsRating?: boolean;
};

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
export const CatalogPoster = memo(function CatalogPoster({ showsRating, ...cardProps }: Props) {
  const translator = useTranslator();
  const watchState = useWatchState(cardProps.item);
  return (
    <PosterCard
      {...cardProps}
      rating={showsRating ? cardProps.item.rating : null}
      {...(watchState && getOverlay(translator, watchState))}
    />
  );
});
