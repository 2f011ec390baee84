import { IncomingFileScreen } from '~/components/editor/IncomingFileScreen';

export default function OpenFileRoute() {
  return <IncomingFileScreen />;
}
