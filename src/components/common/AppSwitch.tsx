import { Platform, Switch } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';

type Props = {
  /** Read by screen readers. */
  label: string;
  /** Must change in the same render as the gesture, or the native switch moves back. */
  value: boolean;
  onChange: (value: boolean) => void;
};

export function AppSwitch({ label, value, onChange }: Props) {
  const { colors } = useTheme();
  // Android draws its thumb over a translucent track, and iOS inside an opaque one.
  const activeThumbColor = Platform.OS === 'android' ? colors.primary : colors.onPrimary;
  return (
    <Switch
      // Switch does not translate `aria-label` to the native prop.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={value ? activeThumbColor : colors.textMuted}
      trackColor={{ true: colors.primary, false: colors.border }}
      style={{ alignSelf: 'center' }}
    />
  );
}
