import { PendingItemsGate } from '~/components/browse/PendingItemsGate';
import { PosterGridScreen } from '~/components/browse/PosterGridScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function SeriesRoute() {
  return (
    <TabScreen>
      <PendingItemsGate kind="series">
        <PosterGridScreen kind="series" />
      </PendingItemsGate>
    </TabScreen>
  );
}
