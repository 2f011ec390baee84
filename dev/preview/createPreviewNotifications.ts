import type { LocalNotification, NotificationService } from '~/services/notifications';

const PERMISSIONS = { default: 'requestable', granted: 'granted', denied: 'denied' } as const;

/** The browser's notifications. They are delivered only while the page is open. */
export function createPreviewNotifications(): NotificationService {
  const pendingById = new Map<string, LocalNotification & { timerId: number }>();
  const tapListeners = new Set<(id: string) => void>();

  function cancelNotification(id: string): void {
    window.clearTimeout(pendingById.get(id)?.timerId);
    pendingById.delete(id);
  }

  function displayNotification({ id, title, body }: LocalNotification): void {
    pendingById.delete(id);
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(id));
    };
  }

  return {
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => void (await Notification.requestPermission()),
    setChannelName: async () => {},
    async scheduleNotification(notification) {
      cancelNotification(notification.id);
      const delayMs = notification.timeSec * 1000 - Date.now();
      const timerId = window.setTimeout(() => displayNotification(notification), delayMs);
      pendingById.set(notification.id, { ...notification, timerId });
    },
    listNotifications: async () => [...pendingById.values()],
    removeNotification: async (id) => cancelNotification(id),
    observeTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
