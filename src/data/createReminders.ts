import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import memoize from 'lodash/memoize';

import type { Storage } from '~/db/storage';
import { createTranslator } from '~/i18n/translator';
import {
  createReminderScheduler,
  type ReminderScheduler,
} from '~/reminders/createReminderScheduler';
import type { NotificationService } from '~/services/notifications';
import { appState$ } from '~/store/store-appState';
import { settingsStore$ } from '~/store/store-settings';
import { systemClock } from '~/utils/clock';

import { lockPolicy } from './lockPolicy';
import { getPlaylistsQuery } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export type Reminders = ReminderScheduler & {
  requestPermission(): Promise<void>;
  /** Updates the reminders now, and when a playlist, a lock or the language changes. */
  start(): () => void;
};

export function createReminders(
  storage: Storage,
  notifications: NotificationService,
  queryClient: QueryClient
): Reminders {
  const getTranslator = memoize(createTranslator);
  const scheduler = createReminderScheduler({
    storage,
    notifications,
    lockPolicy,
    clock: systemClock,
    getTranslator: () => getTranslator(settingsStore$.language.peek()),
    onChange: (playlistId) =>
      void reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'reminders')),
  });

  async function applyPermission(): Promise<void> {
    await reloadQueries(queryClient, queryKeys.notificationPermission);
    await scheduler.updateNotifications();
  }

  function applyChange(): void {
    // A new lock must not wait for the guide's queries, because the app can be suspended meanwhile.
    void scheduler.updateNotifications();
    void scheduler.updateAll();
  }

  return {
    ...scheduler,
    async requestPermission() {
      await notifications.requestPermission();
      await applyPermission();
    },
    start() {
      const playlistsObserver = new QueryObserver(queryClient, {
        ...getPlaylistsQuery(storage),
        notifyOnChangeProps: ['data'],
      });
      const unsubscribers = [
        playlistsObserver.subscribe(applyChange),
        lockPolicy.observeLocks(applyChange),
        settingsStore$.language.onChange(scheduler.updateAll),
        appState$.onChange(({ value }) => value === 'active' && void applyPermission()),
      ];
      void scheduler.updateAll();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
