import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine, getTargetEngine, isInterrupted, isLive } from '~/playback/playbackState';

import { PanelSection } from './PanelSection';
import { PlayerPanel } from './PlayerPanel';
import { SleepTimerPicker } from './SleepTimerPicker';
import { usePlayerHost } from '../usePlayerHost';
import { TrackLists } from './TrackLists';
import { SegmentPicker } from '../../common/SegmentPicker';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function PlaybackPanel() {
  const { t } = useTranslator();
  const isChannel = usePlayback(isLive);
  const otherEngine = usePlayback(getOtherEngine);
  const playback = usePlaybackController();
  const { setPanelName } = usePlayerHost();

  // The panel would cover the message of an interruption.
  useEffect(
    () =>
      playback.subscribe((state, previousState) => {
        if (isInterrupted(state) && !isInterrupted(previousState)) setPanelName(null);
      }),
    [playback, setPanelName]
  );

  return (
    <PlayerPanel name="playback" title={t('player.playback')}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4">
        {!isChannel && <RatePicker />}
        <TrackLists />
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
