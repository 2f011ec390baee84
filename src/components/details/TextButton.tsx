import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <AppPressable
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className="min-h-11 shrink justify-center">
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </AppPressable>
  );
}
