import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '~/AppProviders';
import { openStorage } from '~/db/storage';

import { createTestServices } from './createTestServices';
import { getDemoPlaylistUrl, provider } from './testProvider';
import { addApiPlaylist, addM3uPlaylist } from './testStorage';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';

/** Renders the real routes on real SQLite. Unlike `renderRouter`, it keeps real timers, for HTTP. */
export async function renderApp({ services = createTestServices(), initialUrl = '/' } = {}) {
  await render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('src/app')} location={initialUrl} />
    </AppProviders>
  );
  return services;
}

/** Creates an installation that has one imported playlist, without rendering it. */
export async function installPlaylist(playlistUrl = getDemoPlaylistUrl()) {
  const services = createTestServices();
  const storage = await openStorage(services);
  return { services, storage, playlistId: await addM3uPlaylist(storage, playlistUrl) };
}

export async function installApiPlaylist() {
  const services = createTestServices();
  const storage = await openStorage(services);
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  return { services, storage, playlistId };
}

export async function renderAppWithPlaylist({
  playlistUrl = getDemoPlaylistUrl(),
  initialUrl = '/',
} = {}) {
  const installation = await installPlaylist(playlistUrl);
  await renderApp({ services: installation.services, initialUrl });
  return installation;
}
