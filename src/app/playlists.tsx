import { PlaylistsScreen } from '~/components/playlists/PlaylistsScreen';

export default function PlaylistsRoute() {
  return <PlaylistsScreen />;
}
