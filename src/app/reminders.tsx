import { RemindersScreen } from '~/components/reminders/RemindersScreen';

export default function RemindersRoute() {
  return <RemindersScreen />;
}
