import sortBy from 'lodash/sortBy';

/** A request sets `permission` to `permissionAfterRequest`. */
export function createFakeNotifications() {
  const notificationsById = new Map();
  let tapListener = null;
  let launchTapId = null;

  const service = {
    permission: 'granted',
    permissionAfterRequest: 'granted',
    getPermission: async () => service.permission,
    requestPermission: jest.fn(async () => {
      service.permission = service.permissionAfterRequest;
    }),
    setChannelName: async () => {},
    scheduleNotification: jest.fn(async (notification) => {
      notificationsById.set(notification.id, notification);
    }),
    listNotifications: async () => service.getAll(),
    removeNotification: async (id) => void notificationsById.delete(id),
    observeTaps(listener) {
      tapListener = listener;
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      return () => (tapListener = null);
    },
    getAll: () => sortBy([...notificationsById.values()], 'timeSec'),
    /** Without a listener, it is the tap that launches the app. */
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };
  return service;
}
