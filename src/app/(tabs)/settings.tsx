import { TabScreen } from '~/components/navigation/TabScreen';
import { SettingsScreen } from '~/components/settings/SettingsScreen';

export default function SettingsRoute() {
  return (
    <TabScreen>
      <SettingsScreen />
    </TabScreen>
  );
}
