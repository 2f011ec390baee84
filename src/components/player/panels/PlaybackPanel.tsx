import { useEffect, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getOtherEngine, getTargetEngine, isInterrupted, isLive } from '~/playback/playbackState';
import { PICTURE_MODES } from '~/services/player';

import { GuideChannelButton } from './GuideChannelPanel';
import { OtherAppButton } from './OtherAppButton';
import { PanelSection } from './PanelSection';
import { PlayerPanel } from './PlayerPanel';
import { SleepTimerPicker } from './SleepTimerPicker';
import { StreamAdjustments } from './StreamAdjustments';
import { TrackLists } from './TrackLists';
import { SegmentPicker } from '../../common/SegmentPicker';
import { usePlayerLayout } from '../layout';
import { useChannelChoices } from '../useChannelChoices';
import { usePlayerHost } from '../usePlayerHost';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function PlaybackPanel() {
  const { t } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  const isChannel = usePlayback(isLive);
  const isRadio = usePlayback((state) => state.isRadio);
  const otherEngine = usePlayback(getOtherEngine);
  return (
    <OptionsPanel name="playback" title={t('player.playback')}>
      {!isChannel && <RatePicker />}
      {!isRadio && <PicturePicker />}
      {!isRadio && <StreamAdjustments />}
      <OtherAppButton />
      {!isLandscape && <TrackLists />}
      <SleepTimerPicker />
      {otherEngine && <EnginePicker />}
      {isChannel && <GuideChannelButton />}
    </OptionsPanel>
  );
}

export function TrackPanel() {
  const { t } = useTranslator();
  return (
    <OptionsPanel name="tracks" title={t('player.tracks')}>
      <TrackLists />
      <StreamAdjustments />
    </OptionsPanel>
  );
}

function OptionsPanel({ children, ...panelProps }: ComponentProps<typeof PlayerPanel>) {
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
    <PlayerPanel {...panelProps}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4">{children}</ScrollView>
    </PlayerPanel>
  );
}

function PicturePicker() {
  const { t } = useTranslator();
  const { choosePictureMode } = useChannelChoices();
  const pictureMode = usePlayback((state) => state.pictureMode);
  return (
    <PanelSection title={t('player.picture')}>
      <SegmentPicker
        label={t('player.picture')}
        options={PICTURE_MODES.map((value) => ({ value, label: t(`player.picture-${value}`) }))}
        value={pictureMode}
        onChange={choosePictureMode}
      />
    </PanelSection>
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
