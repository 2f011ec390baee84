import { ScrollView } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine, getTargetEngine, isLive } from '~/playback/playbackState';

import { PanelSection } from './PanelSection';
import { PlayerPanel } from './PlayerPanel';
import { TrackLists } from './TrackLists';
import { SegmentPicker } from '../../common/SegmentPicker';

type Props = { onClose: () => void; onSubtitleSearch: () => void };

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];
const SLEEP_DURATIONS_MINUTES = [15, 30, 60, 90];

export function PlaybackPanel({ onClose, onSubtitleSearch }: Props) {
  const { t } = useTranslator();
  const isChannel = usePlayback(isLive);
  const otherEngine = usePlayback(getOtherEngine);
  return (
    <PlayerPanel name="playback" title={t('player.playback')} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4">
        {!isChannel && <RatePicker />}
        <TrackLists onSubtitleSearch={onSubtitleSearch} />
        <SleepTimerPicker />
        {otherEngine && <EnginePicker />}
      </ScrollView>
    </PlayerPanel>
  );
}

function RatePicker() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const currentRate = usePlayback((state) => state.rate);
  return (
    <PanelSection title={t('player.speed')}>
      <SegmentPicker
        label={t('player.speed')}
        options={RATES.map((rate) => ({
          value: String(rate),
          label: t('player.rate', { count: rate }),
        }))}
        value={String(currentRate)}
        onChange={(value) => playback.dispatch({ type: 'set-rate', rate: Number(value) })}
      />
    </PanelSection>
  );
}

function SleepTimerPicker() {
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

function EnginePicker() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const currentEngine = usePlayback(getTargetEngine);
  return (
    <PanelSection title={t('settings.engine')} hint={t('player.engineHint')}>
      <SegmentPicker
        label={t('settings.engine')}
        options={[
          { value: 'native', label: t('settings.nativeEngine') },
          { value: 'alt', label: 'VLC' },
        ]}
        value={currentEngine}
        onChange={(engine) => playback.dispatch({ type: 'switch-engine', engine })}
      />
    </PanelSection>
  );
}
