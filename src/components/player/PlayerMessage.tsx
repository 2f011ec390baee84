import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePlayerLayout } from './layout';
import { usePlayerHost } from './usePlayerHost';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

type Props = {
  icon: IconName;
  tone: 'primary' | 'warning' | 'danger';
  title: string;
  hint?: string;
  /** The actions. */
  children?: ReactNode;
};

const CONTENT_CLASSES = 'grow items-center justify-center gap-2 pb-2';

/** The form of `StatusMessage` that fits the video's frame. */
export function PlayerMessage({ icon, tone, title, hint, children }: Props) {
  const { isLandscape, isCompact } = usePlayerLayout();
  const hasPanel = usePlayerHost().panelName !== null;
  const isLarge = isLandscape && !isCompact && !hasPanel;
  useAnnouncement(title);

  const content = (
    <>
      {isLarge && (
        <View className="size-16 items-center justify-center rounded-full bg-surfaceRaised">
          <Icon name={icon} size={30} color={tone} />
        </View>
      )}
      <View className="max-w-full flex-row items-center gap-2">
        {!isLarge && <Icon name={icon} size={22} color={tone} />}
        <AppText
          role="heading"
          variant={isLarge ? 'title' : 'headline'}
          className="shrink text-center">
          {title}
        </AppText>
      </View>
      {!hasPanel && hint !== undefined && (
        <AppText variant={isLarge ? 'body' : 'secondary'} color="textMuted" className="text-center">
          {hint}
        </AppText>
      )}
      {children !== undefined && (
        <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-2">{children}</View>
      )}
    </>
  );
  if (!isLandscape) return <View className={CONTENT_CLASSES}>{content}</View>;
  return (
    <ScrollView className="grow" contentContainerClassName={CONTENT_CLASSES}>
      {content}
    </ScrollView>
  );
}
