import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSelectSavedSubtitle } from '~/data/actions.subtitles';
import { useSavedSubtitles } from '~/data/query.subtitles';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { SUBTITLE_LANGUAGE_NAMES } from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith } from '~/playback/engineCapabilities';
import type { TrackKind } from '~/playback/playbackState';
import { getLanguageName, getTrackName } from '~/playback/tracks';
import type { MediaTrack } from '~/services/player';
import { playerStore$ } from '~/store/store-player';
import { joinCaption } from '~/utils/text';

import { ChoiceCard } from './ChoiceCard';
import { ChoiceRow } from './ChoiceRow';
import { PanelSection } from './PanelSection';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useOpenSubtitleSearch } from '../controls/usePlayerActions';
import { usePlayerLayout } from '../layout';
import { useSubtitleTarget } from '../subtitles/useSubtitleTarget';
import { useSelectedTracks } from '../useSelectedTracks';

function saveTrackPreference(kind: TrackKind, track: MediaTrack | null): void {
  const languageName = track && getLanguageName(track);
  // A track without a language says nothing about the viewer's language.
  if (track === null || languageName !== null) playerStore$.languageNames[kind].set(languageName);
  playerStore$.trackNames[kind].set((track && getTrackName(track)) || null);
}

export function TrackLists() {
  const openSubtitleSearch = useOpenSubtitleSearch();
  const { t, language: interfaceLanguage } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  const playback = usePlaybackController();
  const subtitleTarget = useSubtitleTarget();
  const { data: savedFiles = [], isEnabled: canSearch } = useSavedSubtitles(subtitleTarget);
  const { mutate: selectFile } = useSelectSavedSubtitle(subtitleTarget);
  const tracks = usePlayback((state) => state.tracks);
  const { audioTrackId, subtitleTrackId, subtitleUri } = useSelectedTracks();

  function chooseTrack(kind: TrackKind, track: MediaTrack | null): void {
    playback.dispatch({ type: 'choose-track', kind, track });
    saveTrackPreference(kind, track);
    if (kind === 'subtitle' && savedFiles.length > 0) selectFile(null);
  }

  function chooseFile(fileId: number): void {
    selectFile(fileId);
    playback.dispatch({ type: 'switch-engine', engine: getEngineWith('subtitleFiles') });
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
        {savedFiles.map(({ fileId, language, releaseName, isApplied }) => (
          <ChoiceRow
            key={fileId}
            label={joinCaption([
              language && SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage],
              t('player.downloadedSubtitle'),
            ])}
            description={releaseName}
            isSelected={isApplied && subtitleUri !== null}
            onPress={() => chooseFile(fileId)}
          />
        ))}
        {canSearch && (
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
