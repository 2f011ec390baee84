import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';

import { PanelSection } from './PanelSection';
import { SegmentPicker } from '../../common/SegmentPicker';

const SLEEP_DURATIONS_MINUTES = [15, 30, 60, 90];

export function SleepTimerPicker() {
  const { t, formatDate } = useTranslator();
  const playback = usePlaybackController();
  const sleepTimer = usePlayback((state) => state.sleepTimer);
  const durationOptions = SLEEP_DURATIONS_MINUTES.map((minutes) => ({
    value: String(minutes),
    label: t('common.minutes', { minutes }),
  }));
  return (
    <PanelSection
      title={t('player.sleepTimer')}
      hint={
        sleepTimer && t('player.sleepTime', { time: formatDate(sleepTimer.endsAtMs, 'HH:mm') })
      }>
      <SegmentPicker
        label={t('player.sleepTimer')}
        options={[{ value: 'off', label: t('player.off') }, ...durationOptions]}
        value={String(sleepTimer?.durationMinutes ?? 'off')}
        onChange={(value) =>
          playback.dispatch({
            type: 'set-sleep-timer',
            durationMinutes: value === 'off' ? null : Number(value),
          })
        }
      />
    </PanelSection>
  );
}
