import { ScrollView, View } from 'react-native';

import { useTitleDetails } from '~/data/query.details';
import { useHistoryEntry } from '~/data/query.history';
import { useItem } from '~/data/query.items';
import type { Movie } from '~/db/catalog/items';
import type { HistoryEntry } from '~/db/user/history';
import { describeItem } from '~/db/user/itemTargets';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { getResumableProgress } from '~/playback/continueWatching';
import { formatTimecode } from '~/utils/formatTimecode';

import { DetailHeading } from './DetailHeading';
import { DetailSections } from './DetailSections';
import { DetailTopBar } from './DetailTopBar';
import { ItemFallback } from './ItemFallback';
import { PlayActions } from './PlayActions';
import { PosterHeading } from './PosterHeading';
import { Synopsis } from './Synopsis';
import { useHasBackdrop } from './useHasBackdrop';
import { useIsScrolled } from './useIsScrolled';
import { OfflineBanner } from '../common/OfflineBanner';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { ItemLockGate } from '../parental/ItemLockGate';

const COLLAPSED_SYNOPSIS_LENGTH = 200;

export function MovieDetailScreen({ movieId }: { movieId: string }) {
  const movie = useItem('movie', movieId);
  return (
    <ItemLockGate itemType="movie" itemId={movieId}>
      {movie.data ? (
        <MovieDetail key={movieId} movie={movie.data} />
      ) : (
        <ItemFallback query={movie} />
      )}
    </ItemLockGate>
  );
}

function MovieDetail({ movie }: { movie: Movie }) {
  const translator = useTranslator();
  const detailsState = useTitleDetails(movie);
  const { details } = detailsState;
  const hasBackdrop = useHasBackdrop(detailsState);
  const entry = useHistoryEntry(describeItem(movie)).data ?? null;
  const { isScrolled, onScroll } = useIsScrolled();
  const paddingBottom = useScrollBottomPadding(true);

  return (
    <View className="flex-1 bg-background">
      <DetailTopBar item={movie} hasBackdrop={hasBackdrop} isScrolled={isScrolled} />
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom }}>
        {hasBackdrop ? (
          <DetailHeading
            item={movie}
            details={details}
            hasBackdrop
            lengthText={
              details?.durationSec ? translator.formatDuration(details.durationSec) : null
            }
          />
        ) : (
          <PosterHeading movie={movie} />
        )}
        <PlayActions
          label={getPlayLabel(translator, entry)}
          itemType="movie"
          itemId={movie.id}
          progress={getResumableProgress(entry)}
          trailerKey={details?.trailerKey}
        />
        <OfflineBanner />
        {details?.synopsis ? (
          <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
        ) : null}
        {details && <DetailSections item={movie} details={details} />}
      </ScrollView>
    </View>
  );
}

function getPlayLabel({ t }: Translator, entry: HistoryEntry | null): string {
  const progress = getResumableProgress(entry);
  if (progress) return t('details.resumeAt', { timecode: formatTimecode(progress.positionSec) });
  return t(entry?.finished ? 'details.watchAgain' : 'details.play');
}
