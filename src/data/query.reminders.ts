import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listFollowedNames } from '~/db/user/followedNames';
import { listReminders, type Reminder } from '~/reminders/listReminders';
import type { NotificationPermission } from '~/services/notifications';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogAccess } from './useCatalogAccess';
import { useServices } from './useServices';
import { useStorage } from './useStorage';

function useRemindersQuery() {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const { getQueryOptions, openScope } = useCatalogAccess();
  return {
    ...getQueryOptions('reminders', ['list']),
    queryFn: async () => listReminders(userDatabase, playlistId, await openScope()),
  };
}

/** Includes the reminders of programmes that have ended. */
export function useReminders(): UseQueryResult<Reminder[]> {
  return useQuery(useRemindersQuery());
}

/** Re-renders only when the reminders of this channel group change. */
export function useChannelReminders(groupKey: string): Reminder[] {
  const select = (reminders: Reminder[]) =>
    reminders.filter(({ channel }) => channel.groupKey === groupKey);
  return useQuery({ ...useRemindersQuery(), select }).data ?? [];
}

export function useFollowedNames(): UseQueryResult<string[]> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'reminders', 'names'),
    queryFn: () => listFollowedNames(userDatabase, playlistId),
  });
}

export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
  }).data;
}
