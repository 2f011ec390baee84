import { DownloadsScreen } from '~/components/downloads/DownloadsScreen';

export default function DownloadsRoute() {
  return <DownloadsScreen />;
}
