import { useLocalSearchParams } from 'expo-router';

import { RestoreScreen } from '~/components/backup/RestoreScreen';

export default function RestoreRoute() {
  const { fileId } = useLocalSearchParams<{ fileId?: string }>();
  return <RestoreScreen initialFileId={fileId} />;
}
