import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePlayerLayout } from './layout';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

type Props = {
  icon: IconName;
  tone: 'primary' | 'warning' | 'danger';
  title: string;
  hint?: string;
  /** Leaves out the icon and the hint, for which there is no room. */
  isBesidePanel: boolean;
  /** The actions. */
  children?: ReactNode;
};

/** The form of `StatusMessage` that fits a phone in landscape. */
export function PlayerMessage({ icon, tone, title, hint, isBesidePanel, children }: Props) {
  const { isLandscape, isCompact } = usePlayerLayout();
  useAnnouncement(title);
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-2 py-2">
      {!isBesidePanel && !(isLandscape && isCompact) && (
        <View className="size-16 items-center justify-center rounded-full bg-surfaceRaised">
          <Icon name={icon} size={30} color={tone} />
        </View>
      )}
      <AppText
        role="heading"
        variant={isBesidePanel ? 'headline' : 'title'}
        className="text-center">
        {title}
      </AppText>
      {!isBesidePanel && hint !== undefined && (
        <AppText color="textMuted" className="text-center">
          {hint}
        </AppText>
      )}
      {children !== undefined && (
        <View
          className={`mt-2 max-w-full gap-3 ${isLandscape && !isBesidePanel ? 'flex-row flex-wrap justify-center' : 'flex-col'}`}>
          {children}
        </View>
      )}
    </ScrollView>
  );
}
