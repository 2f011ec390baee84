import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A trailing control, such as a switch. */
  children?: ReactNode;
};

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';

export function ListRow({ icon, title, value, onPress, children }: Props) {
  const content = (
    <>
      <Icon name={icon} size={24} color="primary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText className="shrink">{title}</AppText>
        {value !== undefined && (
          <AppText variant="secondary" color="textMuted" className="shrink">
            {value}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <AppPressable
      aria-label={title}
      aria-valuetext={value}
      onPress={() => onPress()}
      className={ROW_CLASSES}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </AppPressable>
  );
}
