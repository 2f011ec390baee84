import { useValue } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith, hasCapability } from '~/playback/engineCapabilities';
import { canSkip, getTargetEngine, isLive } from '~/playback/playbackState';
import { playerStore$ } from '~/store/store-player';

import { RowDivider } from './RowDivider';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

type Range = { min: number; max: number; step: number };

const AUDIO_DELAY_RANGE_MS: Range = { min: -5000, max: 5000, step: 100 };
const SUBTITLE_SCALE_RANGE_PERCENT: Range = { min: 50, max: 200, step: 25 };

/** Audio delay and subtitle size. A change reopens the stream at its position. */
export function StreamAdjustments() {
  const { t, formatNumber } = useTranslator();
  const playback = usePlaybackController();
  const isSupported = usePlayback((state) => hasCapability(getTargetEngine(state), 'adjustments'));
  const keepsPosition = usePlayback((state) => isLive(state) || canSkip(state));
  const audioDelayMs = usePlayback((state) => state.audioDelayMs);
  const percent = useValue(playerStore$.subtitleScalePercent);

  if (!keepsPosition)
    return (
      <AppText variant="caption" color="textMuted" className="px-4">
        {t('player.adjustmentsNeedSeeking')}
      </AppText>
    );
  if (!isSupported) return <EngineOffer />;

  const sign = audioDelayMs > 0 ? '+' : '';
  return (
    <View className="rounded-card bg-surface">
      <StepperRow
        name={t('player.audioDelay')}
        value={audioDelayMs}
        valueText={t('player.seconds', { seconds: sign + formatNumber(audioDelayMs / 1000) })}
        range={AUDIO_DELAY_RANGE_MS}
        onChange={(value) => playback.dispatch({ type: 'adjust-stream', audioDelayMs: value })}
      />
      <RowDivider />
      <StepperRow
        name={t('player.subtitleSize')}
        value={percent}
        valueText={t('player.percent', { percent })}
        range={SUBTITLE_SCALE_RANGE_PERCENT}
        onChange={(value) => {
          playerStore$.subtitleScalePercent.set(value);
          playback.dispatch({ type: 'adjust-stream' });
        }}
      />
    </View>
  );
}

function EngineOffer() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  return (
    <AppPressable
      aria-label={t('player.switchToVlc')}
      accessibilityHint={t('player.adjustmentsNeedVlc')}
      onPress={() =>
        playback.dispatch({ type: 'switch-engine', engine: getEngineWith('adjustments') })
      }
      className="gap-1 rounded-card bg-surface px-4 py-3">
      <AppText variant="secondary" color="textMuted">
        {t('player.adjustmentsNeedVlc')}
      </AppText>
      <AppText variant="label" color="primary">
        {t('player.switchToVlc')}
      </AppText>
    </AppPressable>
  );
}

type StepperRowProps = {
  name: string;
  value: number;
  valueText: string;
  range: Range;
  onChange: (value: number) => void;
};

function StepperRow({ name, value, valueText, range, onChange }: StepperRowProps) {
  const { t } = useTranslator();

  function renderButton(newValue: number) {
    const isIncrease = newValue > value;
    const isDisabled = newValue < range.min || newValue > range.max;
    return (
      <AppPressable
        aria-label={t(isIncrease ? 'player.increase' : 'player.decrease', { name })}
        aria-valuetext={valueText}
        disabled={isDisabled}
        hitSlop={6}
        onPress={() => {
          void selectionAsync();
          onChange(newValue);
        }}
        className="size-9 items-center justify-center rounded-full bg-surfaceRaised">
        <Icon name={isIncrease ? 'add' : 'remove'} color={isDisabled ? 'textMuted' : 'text'} />
      </AppPressable>
    );
  }

  return (
    <View className="min-h-[52px] flex-row items-center py-2 pl-4 pr-2">
      <AppText className="flex-1">{name}</AppText>
      {renderButton(value - range.step)}
      <AppText variant="label" className="min-w-14 px-1 text-center">
        {valueText}
      </AppText>
      {renderButton(value + range.step)}
    </View>
  );
}
