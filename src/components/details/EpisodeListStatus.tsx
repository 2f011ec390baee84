import range from 'lodash/range';
import { View } from 'react-native';

import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { ImportError } from '~/utils/errors';

import { EPISODE_CELL_HEIGHT } from './EpisodeCell';
import { PillButton } from '../common/PillButton';
import { Skeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { CatalogError } from '../playlists/CatalogError';

type Props = {
  error: Error | null;
  isEmpty: boolean;
  /** Of the season that is loading. */
  episodeCount?: number;
  onRetry: () => void;
};

const MAX_SKELETON_ROW_COUNT = 10;

/** The error, empty or loading state of the episode list. */
export function EpisodeListStatus({ error, isEmpty, episodeCount = 4, onRetry }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const retryButton = (
    <PillButton variant="soft" icon="refresh" label={t('common.retry')} onPress={onRetry} />
  );

  if (error instanceof ImportError) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('details.episodesErrorTitle')}
        hint={describeImportFailure(translator, error.failure).title}>
        {retryButton}
      </StatusMessage>
    );
  }
  if (error) return <CatalogError error={error} onRetry={onRetry} />;
  if (isEmpty) {
    return (
      <StatusMessage
        icon="albums-outline"
        title={t('details.noEpisodesTitle')}
        hint={t('details.noEpisodesHint')}>
        {retryButton}
      </StatusMessage>
    );
  }
  return <EpisodeSkeleton rowCount={Math.min(episodeCount, MAX_SKELETON_ROW_COUNT)} />;
}

/** Has its height from the first frame, so that a season change keeps the scroll position. */
function EpisodeSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <View style={{ height: rowCount * EPISODE_CELL_HEIGHT }}>
      <Skeleton>
        {range(rowCount).map((index) => (
          <View key={index} className="h-20 flex-row items-center gap-3 px-4">
            <View className="aspect-video w-28 rounded-still bg-surface" />
            <View className="h-3 w-2/5 rounded-full bg-surface" />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
