import { useTranslator } from '~/i18n/useTranslator';
import type { SeriesProgress } from '~/playback/seriesProgress';

import { PlayActions } from './PlayActions';

type Props = {
  /** Undefined while it loads. */
  seriesProgress: SeriesProgress | undefined;
  trailerKey: string | null | undefined;
};

export function SeriesPlayActions({ seriesProgress, trailerKey }: Props) {
  const { t } = useTranslator();
  const episode = seriesProgress?.currentEpisode;
  const progress = (episode && seriesProgress.progressByEpisodeId.get(episode.id)) ?? null;
  const code =
    episode && t('common.episodeCode', { season: episode.season, number: episode.number });
  const labelKey = progress ? 'details.resumeEpisode' : 'details.playEpisode';
  return (
    <PlayActions
      label={code ? t(labelKey, { code }) : t('details.play')}
      itemType="episode"
      itemId={episode?.id}
      progress={progress}
      trailerKey={trailerKey}
    />
  );
}
