import { useTranslator } from '~/i18n/useTranslator';
import { getNextEpisode } from '~/playback/playbackState';

import { ControlPill } from './ControlPill';
import { usePlayback, usePlayer } from '../usePlayback';

/** Leads from an episode to the next one, or from a channel's archive to its live stream. */
export function ContinuationPill() {
  const { t } = useTranslator();
  const { request, playRequest } = usePlayer();
  const nextEpisode = usePlayback(getNextEpisode);

  if (request.catchup)
    return (
      <ControlPill
        icon="radio-outline"
        label={t('player.backToLive')}
        onPress={() => playRequest({ itemType: 'live', itemId: request.itemId })}
      />
    );
  return (
    nextEpisode && (
      <ControlPill
        icon="play-skip-forward"
        label={t('player.next')}
        accessibilityLabel={t('player.nextEpisode')}
        onPress={() => playRequest({ itemType: 'episode', itemId: nextEpisode.id })}
      />
    )
  );
}
