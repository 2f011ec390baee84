import { PendingItemsGate } from '~/components/browse/PendingItemsGate';
import { PosterGridScreen } from '~/components/browse/PosterGridScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function MoviesRoute() {
  return (
    <TabScreen>
      <PendingItemsGate kind="movie">
        <PosterGridScreen kind="movie" />
      </PendingItemsGate>
    </TabScreen>
  );
}
