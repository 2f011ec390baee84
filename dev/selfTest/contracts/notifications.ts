import { assertEqual } from '../assertions';
import { SkippedCheckError, type CheckContext, type Contract } from '../check';
import { createUniqueName } from '../fixtures';

const DELAY_SEC = 3600;

async function scheduleNotification(context: CheckContext, id: string, title: string) {
  const { notifications } = context.services;
  const permission = await notifications.getPermission();
  if (permission === 'requestable' || permission === 'denied')
    throw new SkippedCheckError('Notifications are not allowed.');

  await notifications.setChannelName(context.notificationChannelName);
  context.addCleanup(() => notifications.removeNotification(id));
  const timeSec = Math.round(Date.now() / 1000) + DELAY_SEC;
  await notifications.scheduleNotification({ id, title, body: 'Self-test', timeSec });
}

async function listTitles({ services }: CheckContext, id: string): Promise<string[]> {
  const notifications = await services.notifications.listNotifications();
  return notifications.filter((notification) => notification.id === id).map(({ title }) => title);
}

export const notificationContract: Contract = {
  title: 'Notifications',
  checks: [
    {
      title: 'Lists a scheduled notification',
      async run(context: CheckContext): Promise<void> {
        const id = createUniqueName();

        await scheduleNotification(context, id, 'Akşam Haberleri');

        assertEqual('titles', await listTitles(context, id), ['Akşam Haberleri']);
      },
    },
    {
      title: 'Replaces the notification with the same id',
      async run(context: CheckContext): Promise<void> {
        const id = createUniqueName();
        await scheduleNotification(context, id, 'Old');

        await scheduleNotification(context, id, 'New');

        assertEqual('titles', await listTitles(context, id), ['New']);
      },
    },
    {
      title: 'Cancels a scheduled notification',
      async run(context: CheckContext): Promise<void> {
        const id = createUniqueName();
        await scheduleNotification(context, id, 'Old');

        await context.services.notifications.removeNotification(id);

        assertEqual('titles', await listTitles(context, id), []);
      },
    },
  ],
};
