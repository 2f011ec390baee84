import { HomeTabs } from '~/components/shell/HomeTabs';
import { WelcomeScreen } from '~/components/welcome/WelcomeScreen';
import { useHasPlaylist } from '~/data/query.playlists';

export default function HomeLayout() {
  return useHasPlaylist() ? <HomeTabs /> : <WelcomeScreen />;
}
