import type { UseQueryResult } from '@tanstack/react-query';

import type { Season } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import { getResumableProgress } from '~/playback/continueWatching';
import { SPECIALS_SEASON, type SeriesProgress } from '~/playback/seriesProgress';

import { DetailHeading } from './DetailHeading';
import { PlayActions } from './PlayActions';
import { Synopsis } from './Synopsis';
import { OfflineBanner } from '../common/OfflineBanner';

type Props = {
  series: Series;
  details: TitleDetails | null;
  hasBackdrop: boolean;
  seasons: Season[];
  progressQuery: UseQueryResult<SeriesProgress>;
};

// Keeps the first episodes on the first screen.
const COLLAPSED_SYNOPSIS_LENGTH = 130;

/** Everything above the season picker. */
export function SeriesSummary({ series, details, hasBackdrop, seasons, progressQuery }: Props) {
  const { t } = useTranslator();
  const seasonCount = seasons.filter(({ season }) => season !== SPECIALS_SEASON).length;
  const { currentEpisode: episode, entriesByEpisodeId } = progressQuery.data ?? {};
  const progress = getResumableProgress(episode && entriesByEpisodeId?.[episode.id]);
  const code =
    episode && t('common.episodeCode', { season: episode.season, number: episode.number });
  const labelKey = progress ? 'details.resumeEpisode' : 'details.playEpisode';

  return (
    <>
      <DetailHeading
        item={series}
        details={details}
        hasBackdrop={hasBackdrop}
        lengthText={seasonCount > 0 ? t('catalog.seasonCount', { count: seasonCount }) : null}
      />
      <PlayActions
        label={code ? t(labelKey, { code }) : t('details.play')}
        itemType="episode"
        itemId={episode?.id}
        progress={progress}
        trailerKey={details?.trailerKey}
        isBusy={progressQuery.isPending}
      />
      <OfflineBanner />
      {details?.synopsis ? (
        <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
      ) : null}
    </>
  );
}
