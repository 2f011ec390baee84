import { useLocalSearchParams } from 'expo-router';

import { CategoryPickerSheet } from '~/components/categories/CategoryPickerSheet';
import { CONTENT_KINDS } from '~/iptv/types';

export default function CategoriesRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <CategoryPickerSheet kind={CONTENT_KINDS.find((value) => value === kind) ?? 'live'} />;
}
