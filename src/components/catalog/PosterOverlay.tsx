import { View } from 'react-native';

import { DarkScope } from '~/theme/ThemeProvider';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

export type PosterOverlayProps = {
  badge?: { label: string; icon?: IconName };
  /** From 0 to 1. */
  progressRatio?: number;
};

/** Covers a poster. The card around it states `badge` to screen readers. */
export function PosterOverlay({ badge, progressRatio }: PosterOverlayProps) {
  if (!badge && progressRatio === undefined) return null;
  return (
    <DarkScope className="absolute inset-0 p-2">
      {badge && (
        <View className="max-w-full flex-row items-center gap-1 self-start rounded-full bg-scrim px-2 py-[3px]">
          {badge.icon && <Icon name={badge.icon} size={12} />}
          <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
            {badge.label}
          </AppText>
        </View>
      )}
      {progressRatio !== undefined && (
        <View className="-mb-0.5 mt-auto rounded-full bg-scrim p-0.5">
          <ProgressBar ratio={progressRatio} />
        </View>
      )}
    </DarkScope>
  );
}
