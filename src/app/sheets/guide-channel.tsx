import { useLocalSearchParams } from 'expo-router';

import { GuideChannelSheet } from '~/components/epg/GuideChannelSheet';

export default function GuideChannelRoute() {
  const { itemId = '' } = useLocalSearchParams<{ itemId?: string }>();
  return <GuideChannelSheet channelId={itemId} />;
}
