import { BackupScreen } from '~/components/backup/BackupScreen';

export default function BackupRoute() {
  return <BackupScreen />;
}
