import { useLocalSearchParams } from 'expo-router';

import { AddChannelsScreen } from '~/components/favorites/AddChannelsScreen';

export default function AddChannelsRoute() {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  return <AddChannelsScreen listId={Number(listId) || null} />;
}
