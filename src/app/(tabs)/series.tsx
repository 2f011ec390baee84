import { PosterGridScreen } from '~/components/catalog/PosterGridScreen';
import { TabScreen } from '~/components/navigation/TabScreen';

export default function SeriesRoute() {
  return (
    <TabScreen>
      <PosterGridScreen kind="series" />
    </TabScreen>
  );
}
