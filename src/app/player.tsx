import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '~/components/player/PlayerScreen';
import { parsePlaybackRequest } from '~/playback/playbackRequest';

export default function PlayerRoute() {
  const request = parsePlaybackRequest(useLocalSearchParams());
  return <PlayerScreen key={JSON.stringify(request)} initialRequest={request} />;
}
