import { useWindowDimensions, View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { COUNTDOWN_SEC } from '~/playback/countdown';

import { ControlPill } from './ControlPill';
import { AppText } from '../../common/AppText';
import { Artwork } from '../../common/Artwork';
import { ProgressBar } from '../../common/ProgressBar';
import { useAnnouncement } from '../../common/useAnnouncement';
import { describeEpisode } from '../describeItem';

function useAnnouncedCountdown(): number | undefined {
  const { t } = useTranslator();
  const remainingSec = usePlayback((state) => state.countdown?.remainingSec);
  useAnnouncement(remainingSec ? t('player.countdown', { seconds: COUNTDOWN_SEC }) : undefined);
  return remainingSec;
}

/** `className` sets the width and the margins. */
export function NextEpisodeCard({ className }: { className: string }) {
  const translator = useTranslator();
  const { t } = translator;
  const playback = usePlaybackController();
  const item = usePlayback((state) => state.item);
  const remainingSec = useAnnouncedCountdown();
  // A taller card would cover other controls, so the images are omitted with enlarged text.
  const hasImages = useWindowDimensions().fontScale <= 1;
  if (!remainingSec || item?.kind !== 'episode' || !item.nextEpisode) return null;

  const { series, nextEpisode } = item;
  return (
    <View className={`gap-2 rounded-card border border-border bg-surface p-2.5 ${className}`}>
      <View className="flex-row items-center gap-2.5">
        {hasImages && (
          <Artwork
            url={nextEpisode.imageUrl ?? series.posterUrl}
            className="h-11 w-14 rounded-thumbnail">
            <AppText variant="headline" color="textMuted">
              {nextEpisode.number}
            </AppText>
          </Artwork>
        )}
        <View className="flex-1">
          <AppText variant="label">{t('player.countdown', { seconds: remainingSec })}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {describeEpisode(translator, nextEpisode)}
          </AppText>
        </View>
      </View>
      <ProgressBar ratio={remainingSec / COUNTDOWN_SEC} />
      <View className="flex-row flex-wrap gap-2">
        <CancelButton />
        <ControlPill
          isPrimary
          icon={hasImages ? 'play' : undefined}
          label={t('player.playNow')}
          onPress={playback.playNextEpisode}
        />
      </View>
    </View>
  );
}

/** Replaces the card inside a panel, which covers the card or leaves it too little width. */
export function NextEpisodeRow() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const remainingSec = useAnnouncedCountdown();
  if (!remainingSec) return null;
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2 rounded-card bg-surface py-1.5 pl-4 pr-2">
      <AppText variant="label" className="flex-1">
        {t('player.countdown', { seconds: remainingSec })}
      </AppText>
      <View className="flex-row gap-2">
        <CancelButton />
        <ControlPill
          isPrimary
          isIconOnly
          icon="play"
          label={t('player.playNow')}
          onPress={playback.playNextEpisode}
        />
      </View>
    </View>
  );
}

function CancelButton() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  return (
    <ControlPill
      label={t('common.cancel')}
      onPress={() => playback.dispatch({ type: 'cancel-countdown' })}
    />
  );
}
