import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { activatePlaylist } from '~/data/actions.playlists';
import { useRuntime } from '~/data/useRuntime';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { createErrorLogger } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';
import { getPlayerHref, getProgrammeHref } from '../navigation/hrefs';

/**
 * Opens the channel of a tapped reminder. The Player asks for the PIN and offers Start over. A
 * programme that has ended opens its details, which offer the archive. Mount it with the navigator.
 */
export function NotificationTapHandler() {
  const { t } = useTranslator();
  const { notifications } = useServices();
  const { reminders } = useRuntime();

  const openReminder = useEffectEvent(async (notificationId: string) => {
    const destination = await reminders.findDestination(notificationId);
    if (!destination) return showToast(t('reminders.unavailable'));

    const { playlistId, channelId, endedStartSec } = destination;
    // The open screens can belong to another playlist, and a sheet would cover the Player.
    if (router.canDismiss()) router.dismissAll();
    activatePlaylist(playlistId);
    router.push(
      endedStartSec === null
        ? getPlayerHref('live', channelId)
        : getProgrammeHref(channelId, endedStartSec)
    );
  });

  useEffect(
    () =>
      notifications.observeTaps((id) => openReminder(id).catch(createErrorLogger('openReminder'))),
    [notifications]
  );
  return null;
}
