import { PosterGridScreen } from '~/components/catalog/PosterGridScreen';
import { TabScreen } from '~/components/navigation/TabScreen';

export default function MoviesRoute() {
  return (
    <TabScreen>
      <PosterGridScreen kind="movie" />
    </TabScreen>
  );
}
