import range from 'lodash/range';
import { View } from 'react-native';

import { EPISODE_CELL_HEIGHT } from './EpisodeCell';
import { Skeleton } from '../common/Skeleton';

const MAX_ROW_COUNT = 10;

/** Has its height from the first frame, so that a season change keeps the scroll position. */
export function EpisodeSkeleton({ episodeCount = 4 }: { episodeCount?: number }) {
  const rowCount = Math.min(episodeCount, MAX_ROW_COUNT);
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
