import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTitleDetails } from '~/data/query.details';
import { useHistoryEntry } from '~/data/query.history';
import { useTitleVersions } from '~/data/query.versions';
import type { Movie } from '~/db/catalog/items';
import type { HistoryEntry } from '~/db/user/history';
import { describeItem } from '~/db/user/itemTargets';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { getResumableProgress } from '~/playback/resume';
import { formatTimecode } from '~/utils/formatTimecode';
import { joinCaption } from '~/utils/text';

import { DetailHeading } from './DetailHeading';
import { DetailSections } from './DetailSections';
import { DetailSidebar, useDetailLayout } from './DetailSidebar';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';
import { ItemFallback } from './ItemFallback';
import { PlayActions } from './PlayActions';
import { Synopsis } from './Synopsis';
import { useHasBackdrop } from './useHasBackdrop';
import { useIsScrolled } from './useIsScrolled';
import { VersionChips } from './VersionChips';
import { getCaptionLabel } from '../catalog/formatItemCaption';
import { useCategoryName } from '../catalog/useCategoryName';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';
import { Poster } from '../common/Poster';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';
import { useIsCompactHeight } from '../common/useTextScaleLayout';
import { MovieDownloadButton } from '../downloads/DownloadButtons';
import { ItemLockGate } from '../parental/ItemLockGate';

const COLLAPSED_SYNOPSIS_LENGTH = 200;

export function MovieDetailScreen({ movieId }: { movieId: string }) {
  const { query, versions, selectedVersion } = useTitleVersions('movie', movieId);
  return (
    <ItemLockGate itemType="movie" itemId={movieId}>
      {selectedVersion ? (
        <MovieDetail key={movieId} movie={selectedVersion} versions={versions} />
      ) : (
        <ItemFallback query={query} />
      )}
    </ItemLockGate>
  );
}

function MovieDetail({ movie, versions }: { movie: Movie; versions: Movie[] }) {
  const translator = useTranslator();
  const detailsState = useTitleDetails(movie);
  const { details } = detailsState;
  const hasBackdrop = useHasBackdrop(detailsState);
  const entry = useHistoryEntry(describeItem(movie)).data ?? null;
  const { isScrolled, onScroll } = useIsScrolled();
  const paddingBottom = useScrollBottomPadding(true);
  const { hasSidebar, paddingLeft, paddingRight } = useDetailLayout();
  const actions = (
    <>
      <VersionChips versions={versions} selectedId={movie.id} />
      <PlayActions
        label={getPlayLabel(translator, entry)}
        itemType="movie"
        itemId={movie.id}
        progress={getResumableProgress(entry)}
        trailerKey={details?.trailerKey}>
        <MovieDownloadButton movie={movie} />
      </PlayActions>
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <DetailTopBar item={movie} hasBackdrop={hasBackdrop} isScrolled={isScrolled} />
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingLeft, paddingRight, paddingBottom }}>
        {hasBackdrop || hasSidebar ? (
          <DetailHeading
            item={movie}
            details={details}
            hasBackdrop={hasBackdrop}
            lengthText={
              details?.durationSec ? translator.formatDuration(details.durationSec) : null
            }
          />
        ) : (
          <PosterHeading movie={movie} />
        )}
        {!hasSidebar && actions}
        <OfflineBanner />
        {details?.synopsis ? (
          <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
        ) : null}
        {details && <DetailSections item={movie} details={details} />}
      </ScrollView>
      {hasSidebar && (
        <DetailSidebar item={movie} details={details}>
          {actions}
        </DetailSidebar>
      )}
    </View>
  );
}

function getPlayLabel({ t }: Translator, entry: HistoryEntry | null): string {
  const progress = getResumableProgress(entry);
  if (progress) return t('details.resumeAt', { timecode: formatTimecode(progress.positionSec) });
  return t(entry?.finished ? 'details.watchAgain' : 'details.play');
}

// Both widths keep Play visible without scrolling.
const POSTER_WIDTH_PER_WINDOW_HEIGHT = 0.3;
const SMALL_POSTER_WIDTH = 104;

/** The heading of a movie that has no details. */
function PosterHeading({ movie }: { movie: Movie }) {
  const categoryName = useCategoryName(movie);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isSmall = useIsCompactHeight() || movie.posterUrl === null;
  const width = isSmall ? SMALL_POSTER_WIDTH : height * POSTER_WIDTH_PER_WINDOW_HEIGHT;
  return (
    <View className="items-center gap-1 px-4 pb-2" style={{ paddingTop: top + TOP_BAR_HEIGHT }}>
      <View className="my-4" style={{ width }}>
        <Poster title={movie.title} posterUrl={movie.posterUrl} />
      </View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} className="text-center">
        {movie.title}
      </AppText>
      <AppText variant="secondary" color="textMuted" className="text-center">
        {joinCaption([movie.year, categoryName, getCaptionLabel(movie)])}
      </AppText>
    </View>
  );
}
