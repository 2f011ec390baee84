import { useLocalSearchParams } from 'expo-router';

import { PlaylistEditorScreen } from '~/components/editor/PlaylistEditorScreen';

export default function PlaylistEditorRoute() {
  const { playlistId } = useLocalSearchParams<{ playlistId?: string }>();
  return <PlaylistEditorScreen playlistId={playlistId} />;
}
