import { useLocalSearchParams } from 'expo-router';

import { ProgrammeSheet } from '~/components/epg/ProgrammeSheet';

export default function ProgrammeRoute() {
  const { itemId = '', startSec } = useLocalSearchParams<{ itemId?: string; startSec?: string }>();
  return <ProgrammeSheet channelId={itemId} startSec={Number(startSec)} />;
}
