import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Broadcast } from '~/reminders/reminder';

import { useActivePlaylistId } from './query.playlists';
import { useRuntime } from './useRuntime';

type ReminderChange = { broadcast: Broadcast; isOn: boolean };
type FollowChange = { name: string; isOn: boolean };

/** They also run when the caller has unmounted, as the row of a removed reminder does. */
export type ChangeCallbacks = {
  onSuccess: (result: void, change: { isOn: boolean }) => void;
  onError: () => void;
};

export function useSetReminder(
  callbacks: ChangeCallbacks
): UseMutationResult<void, Error, ReminderChange> {
  const { reminders } = useRuntime();
  const playlistId = useActivePlaylistId();
  return useMutation<void, Error, ReminderChange>({
    ...callbacks,
    mutationFn: ({ broadcast, isOn }) => reminders.setReminder(playlistId, broadcast, isOn),
  });
}

export function useSetFollowed(
  callbacks: ChangeCallbacks
): UseMutationResult<void, Error, FollowChange> {
  const { reminders } = useRuntime();
  const playlistId = useActivePlaylistId();
  return useMutation<void, Error, FollowChange>({
    ...callbacks,
    mutationFn: ({ name, isOn }) => reminders.setFollowed(playlistId, name, isOn),
  });
}
