import { SettingsScreen } from '~/components/settings/SettingsScreen';
import { TabScreen } from '~/components/shell/TabScreen';

export default function SettingsRoute() {
  return (
    <TabScreen isFullWidth={false}>
      <SettingsScreen />
    </TabScreen>
  );
}
