import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { ColorToken } from '~/theme/palettes';
import { DarkScope } from '~/theme/ThemeProvider';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

type BadgeProps = { label: string; icon?: IconName; iconColor?: ColorToken };

export type PosterOverlayProps = {
  badge?: BadgeProps;
  /** From 0 to 1. */
  progressRatio?: number;
  /** From 0 to 10. */
  rating?: number | null;
};

/** Covers a poster. The card around it states `badge` and `rating` to screen readers. */
export function PosterOverlay({ badge, progressRatio, rating }: PosterOverlayProps) {
  const { formatRating } = useTranslator();
  if (!badge && !rating && progressRatio === undefined) return null;
  return (
    <DarkScope className="absolute inset-0 gap-1 p-2">
      {rating ? (
        <OverlayBadge icon="star" iconColor="warning" label={formatRating(rating)} />
      ) : null}
      {badge && <OverlayBadge {...badge} />}
      {progressRatio !== undefined && (
        <View className="-mb-0.5 mt-auto rounded-full bg-scrim p-0.5">
          <ProgressBar ratio={progressRatio} />
        </View>
      )}
    </DarkScope>
  );
}

function OverlayBadge({ label, icon, iconColor }: BadgeProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1 self-start rounded-full bg-scrim px-2 py-[3px]">
      {icon && <Icon name={icon} size={12} color={iconColor} />}
      <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
