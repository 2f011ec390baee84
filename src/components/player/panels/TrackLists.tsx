import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTurnOffOnlineSubtitle } from '~/data/actions.subtitles';
import { useOnlineSubtitle } from '~/data/query.subtitles';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import type { TrackKind } from '~/playback/playbackState';
import { getLanguageName, getTrackName } from '~/playback/tracks';
import type { MediaTrack } from '~/services/player';
import { playerStore$ } from '~/store/store-player';

import { ChoiceCard } from './ChoiceCard';
import { ChoiceRow } from './ChoiceRow';
import { PanelSection } from './PanelSection';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useOpenSubtitleSearch } from '../controls/usePlayerActions';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';
import { useSelectedTracks } from '../useSelectedTracks';

export function TrackLists() {
  const openSubtitleSearch = useOpenSubtitleSearch();
  const { t } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const subtitleTarget = { itemType: request.itemType, itemId: request.itemId };
  const onlineSubtitle = useOnlineSubtitle(subtitleTarget);
  const turnOffOnlineSubtitle = useTurnOffOnlineSubtitle(subtitleTarget);
  const tracks = usePlayback((state) => state.tracks);
  const { audioTrackId, subtitleTrackId, subtitleUri } = useSelectedTracks();

  function chooseTrack(kind: TrackKind, track: MediaTrack | null): void {
    playback.dispatch({ type: 'choose-track', kind, track });
    const languageName = track && getLanguageName(track);
    // A track without a language says nothing about the viewer's preference.
    if (track === null || languageName !== null) playerStore$.languageNames[kind].set(languageName);
    if (kind === 'subtitle' && onlineSubtitle.subtitleUri) turnOffOnlineSubtitle.mutate();
  }

  const renderTracks = (kind: TrackKind, selectedId: string | null | undefined) =>
    tracks[kind].map((track, index) => (
      <ChoiceRow
        key={track.id}
        label={getTrackName(track) || t('player.numberedTrack', { number: index + 1 })}
        isSelected={track.id === selectedId}
        onPress={() => chooseTrack(kind, track)}
      />
    ));

  return (
    <View className={isLandscape ? 'flex-row gap-3' : 'gap-4'}>
      <TrackCard title={t('player.audio')}>
        {renderTracks('audio', audioTrackId ?? tracks.defaultAudioTrackId ?? tracks.audio[0]?.id)}
        {tracks.audio.length === 0 && (
          <AppText color="textMuted" className="px-4 py-[13px]">
            {t('player.noOtherTracks')}
          </AppText>
        )}
      </TrackCard>
      <TrackCard title={t('player.subtitles')}>
        <ChoiceRow
          label={t('player.off')}
          isSelected={subtitleTrackId === null && subtitleUri === null}
          onPress={() => chooseTrack('subtitle', null)}
        />
        {renderTracks('subtitle', subtitleTrackId)}
        {subtitleUri !== null && (
          <ChoiceRow
            isSelected
            label={t('player.downloadedSubtitle')}
            onPress={openSubtitleSearch}
          />
        )}
        {onlineSubtitle.isAvailable && (
          <AppPressable
            aria-label={t('player.searchSubtitles')}
            onPress={() => openSubtitleSearch()}
            className="min-h-12 flex-row items-center gap-2 px-4 py-2">
            <Icon name="search" size={18} color="primary" />
            <AppText variant="label" color="primary" className="flex-1">
              {t('player.searchSubtitles')}
            </AppText>
          </AppPressable>
        )}
      </TrackCard>
    </View>
  );
}

function TrackCard({ title, children }: { title: string; children: ReactNode }) {
  const { isLandscape } = usePlayerLayout();
  return (
    <View className={isLandscape ? 'flex-1' : 'flex-none'}>
      <PanelSection title={title}>
        <ChoiceCard label={title}>{children}</ChoiceCard>
      </PanelSection>
    </View>
  );
}
