import { useLocalSearchParams } from 'expo-router';

import { PersonScreen } from '~/components/person/PersonScreen';

export default function PersonDetailRoute() {
  const { personId, name = '' } = useLocalSearchParams<{ personId?: string; name?: string }>();
  return <PersonScreen id={Number(personId) || undefined} name={name} />;
}
