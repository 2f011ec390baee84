import type { AudioTrack, SubtitleTrack, VideoPlayer, VideoTrack } from 'expo-video';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type { MediaTrack, PlayerEngineEvent, PlayerEngineProps } from '~/services/player';

export type TrackSelection = Pick<PlayerEngineProps, 'audioTrackId' | 'subtitleTrackId'>;

type TrackWatcher = { selectTracks(selection: TrackSelection): void; remove(): void };

/** iOS tracks have no id; the library matches them by language and label. */
function getTrackId({ id, language, label }: AudioTrack | SubtitleTrack): string {
  return id ?? `${language}:${label}`;
}

/** Android plays such a track black or silent, without an error. The patch covers audio. */
function isUnsupported(track: AudioTrack | VideoTrack): boolean {
  return 'isSupported' in track && track.isSupported === false;
}

function lacksDecoder(tracks: (AudioTrack | VideoTrack)[]): boolean {
  return tracks.length > 0 && tracks.every(isUnsupported);
}

function toMediaTracks(tracks: (AudioTrack | SubtitleTrack)[]): MediaTrack[] {
  return uniqBy(tracks, getTrackId).map((track) => {
    // `label` is derived from the language, and is "Unknown" on Android without one.
    const language = track.language && track.language !== 'und' ? track.language : null;
    return { id: getTrackId(track), label: track.name || (language ? track.label : ''), language };
  });
}

/** Reports the tracks of one source, and selects them by id. */
export function watchTracks(
  player: VideoPlayer,
  emitEvent: (event: PlayerEngineEvent) => void
): TrackWatcher {
  let audioTracks: AudioTrack[] = [];
  let subtitleTracks: SubtitleTrack[] = [];
  let selection: TrackSelection = { audioTrackId: null, subtitleTrackId: null };
  // A new source starts with its default audio track and without subtitles.
  const applied = { ...selection };

  function applySelection(): void {
    const audioTrack = audioTracks.find((track) => getTrackId(track) === selection.audioTrackId);
    // Assigning null would disable audio on Android.
    if (audioTrack && applied.audioTrackId !== selection.audioTrackId) {
      applied.audioTrackId = selection.audioTrackId;
      if (isUnsupported(audioTrack)) emitEvent({ type: 'unsupported' });
      else player.audioTrack = audioTrack;
    }

    const subtitleTrack =
      subtitleTracks.find((track) => getTrackId(track) === selection.subtitleTrackId) ?? null;
    const subtitleTrackId = subtitleTrack && selection.subtitleTrackId;
    if (applied.subtitleTrackId !== subtitleTrackId) {
      applied.subtitleTrackId = subtitleTrackId;
      player.subtitleTrack = subtitleTrack;
    }
  }

  function updateTracks(newAudioTracks: AudioTrack[], newSubtitleTracks: SubtitleTrack[]): void {
    if (lacksDecoder(newAudioTracks)) return emitEvent({ type: 'unsupported' });
    audioTracks = newAudioTracks;
    subtitleTracks = newSubtitleTracks;
    const playableTracks = audioTracks.filter((track) => !isUnsupported(track));
    // On Android, `player.audioTrack` is null or the last assigned track, even of another source.
    const defaultTrack =
      playableTracks.find((track) => isEqual(track, player.audioTrack)) ??
      playableTracks.find(({ isDefault }) => isDefault) ??
      playableTracks[0];
    emitEvent({
      type: 'tracks-changed',
      audioTracks: toMediaTracks(audioTracks),
      subtitleTracks: toMediaTracks(subtitleTracks),
      defaultAudioTrackId: defaultTrack ? getTrackId(defaultTrack) : null,
    });
    applySelection();
  }

  const subscriptions = [
    player.addListener('sourceLoad', (event) => {
      // iOS also emits `sourceLoad` for the null source that closed the previous stream.
      if (!event.videoSource) return;
      if (lacksDecoder(event.availableVideoTracks)) emitEvent({ type: 'unsupported' });
      else updateTracks(event.availableAudioTracks, event.availableSubtitleTracks);
    }),
    player.addListener('availableAudioTracksChange', ({ availableAudioTracks }) =>
      updateTracks(availableAudioTracks, subtitleTracks)
    ),
    player.addListener('availableSubtitleTracksChange', ({ availableSubtitleTracks }) =>
      updateTracks(audioTracks, availableSubtitleTracks)
    ),
  ];

  return {
    selectTracks(newSelection) {
      selection = newSelection;
      applySelection();
    },
    remove: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}
