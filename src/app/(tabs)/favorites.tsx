import { FavoritesScreen } from '~/components/favorites/FavoritesScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function FavoritesRoute() {
  return (
    <TabScreen>
      <FavoritesScreen />
    </TabScreen>
  );
}
