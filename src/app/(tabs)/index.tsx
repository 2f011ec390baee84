import { LiveScreen } from '~/components/live/LiveScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function LiveRoute() {
  return (
    <TabScreen>
      <LiveScreen />
    </TabScreen>
  );
}
