import { Pressable } from 'react-native';

import { AppText } from '../common/AppText';

export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className="min-h-11 shrink justify-center active:opacity-70">
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}
