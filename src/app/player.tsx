import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '~/components/player/PlayerScreen';
import { parsePlaybackLink } from '~/playback/playbackRequest';

export default function PlayerRoute() {
  const parameters = useLocalSearchParams<{ orientation?: string }>();
  return <PlayerScreen link={parsePlaybackLink(parameters)} orientation={parameters.orientation} />;
}
