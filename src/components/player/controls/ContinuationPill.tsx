import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { createSiblingRequest } from '~/playback/playbackRequest';
import { getNextEpisode } from '~/playback/playbackState';

import { ControlPill } from './ControlPill';
import { usePlayerHost } from '../usePlayerHost';

/** Leads from an episode to the next one, or from a channel's archive to its live stream. */
export function ContinuationPill() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const nextEpisode = usePlayback(getNextEpisode);

  if (request.catchup)
    return (
      <ControlPill
        icon="radio-outline"
        label={t('player.backToLive')}
        onPress={() => playback.playRequest(createSiblingRequest(request, request.itemId))}
      />
    );
  return (
    nextEpisode && (
      <ControlPill
        icon="play-skip-forward"
        label={t('player.next')}
        accessibilityLabel={t('player.nextEpisode')}
        onPress={playback.playNextEpisode}
      />
    )
  );
}
