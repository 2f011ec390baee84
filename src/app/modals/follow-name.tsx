import { FollowNameScreen } from '~/components/reminders/FollowNameScreen';

export default function FollowNameRoute() {
  return <FollowNameScreen />;
}
