import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { useAnnouncement } from '../../common/useAnnouncement';
import { useIsCompactHeight } from '../../common/useTextScaleLayout';

type Props = {
  icon: IconName;
  tone: 'primary' | 'warning' | 'danger';
  title: string;
  hint: string;
  /** The actions. */
  children?: ReactNode;
};

/** A status card for the Player's sheet. On a short screen, the icon would push its text out of view. */
export function SubtitleNotice({ icon, tone, title, hint, children }: Props) {
  useAnnouncement(title);
  const isCompact = useIsCompactHeight();
  return (
    <View className="gap-3">
      <View className={`items-center gap-1 rounded-card bg-surface ${isCompact ? 'p-3' : 'p-6'}`}>
        {!isCompact && (
          <View className="mb-2 size-14 items-center justify-center rounded-full bg-surfaceRaised">
            <Icon name={icon} size={26} color={tone} />
          </View>
        )}
        <AppText role="heading" variant="headline" className="text-center">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" className="text-center">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}
