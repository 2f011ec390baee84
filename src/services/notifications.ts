/**
 * `requestable`: the system would display its prompt. `denied`: only the system's settings can
 * allow notifications. `inexact`: they are allowed, but Android may deliver them late.
 */
export type NotificationPermission = 'granted' | 'inexact' | 'requestable' | 'denied';

export type LocalNotification = { id: string; title: string; body: string; timeSec: number };

/** Local notifications only. The app registers with no push service. */
export type NotificationService = {
  getPermission(): Promise<NotificationPermission>;
  /** Displays the system's prompt, or opens the settings page that the current permission needs. */
  requestPermission(): Promise<void>;
  /** Creates or renames the Android notification channel. It must precede the first scheduling. */
  setChannelName(name: string): Promise<void>;
  /** Replaces a pending notification with the same `id`. `timeSec` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Lists the pending and the displayed notifications. */
  listNotifications(): Promise<Pick<LocalNotification, 'id' | 'title'>[]>;
  /** Cancels a pending notification, and dismisses a displayed one. */
  removeNotification(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  observeTaps(listener: (id: string) => void): () => void;
};
