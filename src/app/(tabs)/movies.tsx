import { PosterGridScreen } from '~/components/browse/PosterGridScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function MoviesRoute() {
  return (
    <TabScreen>
      <PosterGridScreen kind="movie" />
    </TabScreen>
  );
}
