import { View } from 'react-native';

import { ControlPill } from './ControlPill';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { usePlayerLayout } from '../layout';

export type PlayerAction = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** A short setting, such as the speed. It replaces `icon` in portrait and `label` in landscape. */
  value?: string;
  isActive?: boolean;
  /** In landscape, omits `label`. A `value` then replaces `icon`. */
  isIconOnly?: boolean;
};

/** A round button with a caption in portrait, and a pill in landscape. */
export function ActionButton(action: PlayerAction) {
  const { icon, label, accessibilityLabel = label, value, isActive, isIconOnly, onPress } = action;
  const { isLandscape } = usePlayerLayout();

  if (isLandscape)
    return (
      <ControlPill
        icon={isIconOnly && value ? undefined : icon}
        label={value ?? label}
        accessibilityLabel={accessibilityLabel}
        isPrimary={isActive}
        isIconOnly={isIconOnly && !value}
        onPress={onPress}
      />
    );
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="w-1/5 items-center gap-1.5">
      <View
        className={`size-11 items-center justify-center rounded-full ${isActive ? 'bg-primarySoft' : 'bg-surface'}`}>
        {value ? (
          <AppText variant="label" allowFontScaling={false}>
            {value}
          </AppText>
        ) : (
          <Icon name={icon} size={22} color={isActive ? 'primary' : 'text'} />
        )}
      </View>
      <AppText variant="caption" color="textMuted" className="text-center">
        {label}
      </AppText>
    </AppPressable>
  );
}
