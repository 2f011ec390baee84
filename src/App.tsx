import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '~/services/services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

export const ROUTE_MODULES = require.context('./app');

type Props = { services: Services; routeModules?: typeof ROUTE_MODULES };

export function App({ services, routeModules = ROUTE_MODULES }: Props) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
