import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { useShiftOnlineSubtitle } from '~/data/actions.subtitles';
import type { SubtitleTarget } from '~/data/query.subtitles';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { InlineError } from '../../common/InlineMessage';
import { describeSubtitleError } from '../../subtitles/describeSubtitleError';

const SMALL_STEP_MS = 500;
const LARGE_STEP_MS = 5000;

type Props = { target: SubtitleTarget; offsetMs: number };

export function SubtitleTimingBar({ target, offsetMs }: Props) {
  const { t, formatNumber } = useTranslator();
  const { mutate: shiftSubtitle, error } = useShiftOnlineSubtitle(target);
  const directionKey = offsetMs < 0 ? 'subtitles.earlier' : 'subtitles.later';

  return (
    <View className="gap-2 border-t border-border px-4 py-2">
      {error && <InlineError message={describeSubtitleError(t, error)} />}
      <View className="flex-row items-center gap-1.5">
        <StepButton stepMs={-LARGE_STEP_MS} onPress={shiftSubtitle} />
        <StepButton stepMs={-SMALL_STEP_MS} onPress={shiftSubtitle} />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <AppText variant="rowTitle">
            {t('subtitles.seconds', { seconds: formatNumber(Math.abs(offsetMs) / 1000) })}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {t(offsetMs === 0 ? 'subtitles.timing' : directionKey)}
          </AppText>
        </View>
        <StepButton stepMs={SMALL_STEP_MS} onPress={shiftSubtitle} />
        <StepButton stepMs={LARGE_STEP_MS} onPress={shiftSubtitle} />
      </View>
    </View>
  );
}

function StepButton({ stepMs, onPress }: { stepMs: number; onPress: (stepMs: number) => void }) {
  const { t, formatNumber } = useTranslator();
  const seconds = formatNumber(Math.abs(stepMs) / 1000);
  return (
    <AppPressable
      aria-label={t(stepMs < 0 ? 'subtitles.shiftEarlier' : 'subtitles.shiftLater', { seconds })}
      hitSlop={2}
      onPress={() => {
        void selectionAsync();
        onPress(stepMs);
      }}
      className="h-11 w-12 items-center justify-center rounded-full bg-surfaceRaised">
      <AppText variant="label">{`${stepMs < 0 ? '−' : '+'}${seconds}`}</AppText>
    </AppPressable>
  );
}
