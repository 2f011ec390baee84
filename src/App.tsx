import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '~/services/services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routeModules = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
