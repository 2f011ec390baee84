import { useLocalSearchParams } from 'expo-router';

import { LoadingScreen } from '~/components/loading/LoadingScreen';

export default function LoadingRoute() {
  const { playlistId = '' } = useLocalSearchParams<{ playlistId?: string }>();
  return <LoadingScreen playlistId={playlistId} />;
}
