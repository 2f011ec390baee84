import { useLocalSearchParams } from 'expo-router';

import { PlaylistEditorScreen } from '~/components/editor/PlaylistEditorScreen';

export default function PlaylistEditorRoute() {
  const { playlistId, resumesEdit } = useLocalSearchParams<{
    playlistId?: string;
    resumesEdit?: string;
  }>();
  return <PlaylistEditorScreen playlistId={playlistId} resumesEdit={resumesEdit === 'true'} />;
}
