import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompactHeight } from './useTextScaleLayout';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** Replaces the icon, except in a window of compact height. */
  illustration?: ReactNode;
  /** The actions. */
  children?: ReactNode;
};

/** An empty or error state, centered in its parent. */
export function StatusMessage({
  icon,
  title,
  hint,
  tone = 'primary',
  illustration,
  children,
}: Props) {
  useAnnouncement(tone === 'primary' ? undefined : title);
  const isCompact = useIsCompactHeight();
  return (
    <View
      className={`grow items-center justify-center gap-2 ${isCompact ? 'px-4 py-2' : 'px-8 py-6'}`}>
      {isCompact ? (
        <Icon name={icon} size={36} color={tone} />
      ) : (
        (illustration ?? <IconBadge icon={icon} tone={tone} />)
      )}
      <AppText role="heading" variant={isCompact ? 'section' : 'title'} className="text-center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textMuted" className="max-w-[560px] text-center">
          {hint}
        </AppText>
      )}
      {children !== undefined && (
        <View className={`gap-3 ${isCompact ? 'mt-2' : 'mt-4'}`}>{children}</View>
      )}
    </View>
  );
}
