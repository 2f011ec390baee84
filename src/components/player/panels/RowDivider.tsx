import { View } from 'react-native';

export function RowDivider() {
  return <View className="ml-4 h-px bg-border" />;
}
