import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: 'primary' | 'warning' | 'danger';
  /** The actions. */
  children?: ReactNode;
};

/** An empty or error state, centered in the space that is left. */
export function StatusMessage({ icon, title, hint, tone = 'primary', children }: Props) {
  useAnnouncement(tone === 'primary' ? undefined : title);
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <View
        className={`mb-2 size-[88px] items-center justify-center rounded-full ${tone === 'primary' ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
        <Icon name={icon} size={40} color={tone} />
      </View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textMuted" className="text-center">
          {hint}
        </AppText>
      )}
      {children !== undefined && <View className="mt-4 gap-3">{children}</View>}
    </View>
  );
}
