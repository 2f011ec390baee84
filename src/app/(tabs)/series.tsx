import { PosterGridScreen } from '~/components/browse/PosterGridScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function SeriesRoute() {
  return (
    <TabScreen>
      <PosterGridScreen kind="series" />
    </TabScreen>
  );
}
