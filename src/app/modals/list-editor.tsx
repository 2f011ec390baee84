import { useLocalSearchParams } from 'expo-router';

import { ListEditorScreen } from '~/components/favorites/ListEditorScreen';

export default function ListEditorRoute() {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  return <ListEditorScreen listId={Number(listId) || null} />;
}
