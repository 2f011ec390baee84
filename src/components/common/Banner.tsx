import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useHasLargeText } from './useTextScaleLayout';

type Props = {
  icon: IconName;
  title: string;
  hint: string;
  hasChevron?: boolean;
  /** Replaces the margins. */
  className?: string;
  /** An action. */
  children?: ReactNode;
};

/** A warning above content that stays usable. */
export function Banner({
  icon,
  title,
  hint,
  hasChevron = false,
  className = 'mx-4 my-1.5',
  children,
}: Props) {
  // A banner does not scroll, so with large text its hint would take most of the screen's height.
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={`flex-row items-center gap-3 rounded-poster bg-surface px-4 py-2.5 ${className}`}>
      <Icon name={icon} size={22} color="warning" />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {!hasLargeText && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
        {hasLargeText && <View className="items-start">{children}</View>}
      </View>
      {!hasLargeText && children}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </View>
  );
}
