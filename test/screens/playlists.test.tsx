import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updatePlaylist } from '~/db/user/playlists';
import { deleteFiles } from '~/importer/deleteFiles';
import { settingsStore$ } from '~/store/store-settings';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { submitM3uForm } from '../editorActions';
import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls } from '../parentalActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { pauseNextRead } from '../subscription';
import { getDemoPlaylistUrl, provider, serveBody } from '../testProvider';
import { addM3uPlaylist } from '../testStorage';
import { findButton, pressButton, selectOption, typeText } from '../userActions';

function serveChannels(names, urlPath = '/home.m3u') {
  return serveBody(formatPlaylist(names.map((name) => ({ name }))), urlPath);
}

const findPlaylistCard = (name) => screen.findByRole('radio', { name });
const countDownloads = () => provider.requests.filter(({ url }) => url === '/home.m3u').length;

/** Installs the active playlist Home, with Kuzey News, and Travel, with Yaban Nature. */
async function installTwoPlaylists() {
  const installation = await installPlaylist(serveChannels(['Kuzey News']));
  await addM3uPlaylist(
    installation.storage,
    serveChannels(['Yaban Nature'], '/travel.m3u'),
    'Travel'
  );
  return installation;
}

/** Makes Home due for a refresh that adds Volta Sport. */
async function installOutdatedPlaylist() {
  const { services, storage, playlistId } = await installTwoPlaylists();
  await updatePlaylist(storage.userDatabase, playlistId, {
    lastRefreshedAt: '2020-01-01T00:00:00.000Z',
  });
  serveChannels(['Kuzey News', 'Volta Sport']);
  provider.requests.length = 0;
  return services;
}

describe('a refresh from Playlists', () => {
  it('acceptance check 12: after two 403 responses, shows the refusal and Retry', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveChannels(['Kuzey News']) });
    await pressButton('Playlists');
    provider.faults.push('403', '403');

    await pressButton('Refresh: Home');

    expect(
      await screen.findByRole('heading', { name: 'Provider refused the request (403)' })
    ).toBeOnTheScreen();
    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  it('activates a smaller library after the viewer accepts it', async () => {
    await renderAppWithPlaylist({
      playlistUrl: serveChannels(['One', 'Two', 'Three']),
      initialUrl: '/playlists',
    });
    serveChannels(['Volta Sport']);
    await pressButton('Refresh: Home');
    await screen.findByText(/^Only 1 item arrived, and your library has 3\./);

    await pressButton('Use the smaller library');

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
  });
});

describe('a refused get.php link', () => {
  beforeEach(async () => {
    await renderApp();
    provider.faults.push('884');
    await submitM3uForm(getDemoPlaylistUrl());
    await pressButton('Try the provider API instead');
    await findButton(/^Kuzey News/);
  });

  it('becomes an API playlist', async () => {
    await pressButton('Playlists');

    expect(
      await findPlaylistCard(/^Home, Provider API · \d+ items, Refreshed today/)
    ).toBeChecked();
  });

  it('leaves no password in the settings', () => {
    expect(JSON.stringify(settingsStore$.peek())).not.toContain(DEMO_ACCOUNT.password);
  });
});

describe('switching', () => {
  it('unmounts the rows of the previous playlist at once', async () => {
    await renderApp(await installTwoPlaylists());
    await findButton(/^Kuzey News/);
    await pressButton('Playlists');

    await selectOption(/^Travel/);

    expect(screen.queryByText('Kuzey News', { includeHiddenElements: true })).toBeNull();
  });

  it('displays the selected library during a refresh of the previous one', async () => {
    const services = await installOutdatedPlaylist();
    const pause = pauseNextRead(services.files);
    await renderApp({ services, initialUrl: '/playlists' });
    await findPlaylistCard(/^Home.*Refreshing…/);

    await selectOption(/^Travel/);
    pause.resume();
    await findPlaylistCard(/^Home, M3U link · 1 item, Refreshed/);
    await pressButton('Back');

    expect(await findButton(/^Yaban Nature/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('activates another playlist', async () => {
    await renderApp({ ...(await installTwoPlaylists()), initialUrl: '/playlists' });

    await pressButton('Delete: Home');

    expect(await screen.findByRole('radio', { name: /^Travel/, checked: true })).toBeOnTheScreen();
  });

  it('returns to Welcome after the last playlist', async () => {
    await renderAppWithPlaylist({ initialUrl: '/playlists' });

    await pressButton('Delete: Home');

    expect(await screen.findByText('Welcome to Seyir')).toBeOnTheScreen();
  });

  it('asks for the PIN before the confirmation while the lock is active', async () => {
    const { services } = await installTwoPlaylists();
    await enableParentalControls(services);
    await renderApp({ services, initialUrl: '/playlists' });

    await pressButton('Delete: Home');

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});

describe('a background refresh', () => {
  it('adds the new rows without remounting the list', async () => {
    const services = await installOutdatedPlaylist();
    const pause = pauseNextRead(services.files);
    await renderApp({ services });
    const firstRow = await findButton(/^Kuzey News/);

    pause.resume();

    await findButton(/^Volta Sport/);
    expect(firstRow).toBeOnTheScreen();
  });

  it('waits until playback has ended', async () => {
    const services = await installOutdatedPlaylist();
    services.connectivity.setState({ isMetered: true });
    await renderApp({ services });
    await pressButton(/^Kuzey News/);
    await waitFor(() => expect(services.player.props).not.toBeNull());

    await act(() => services.connectivity.setState({ isMetered: false }));
    await expect(
      waitFor(() => expect(countDownloads()).toBe(1), { timeout: 300 })
    ).rejects.toThrow();
    await act(() => router.back());

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
  });

  it('imports a purged catalog again', async () => {
    const { services } = await installTwoPlaylists();
    await deleteFiles(services.files, 'catalogs', () => true);

    await renderApp({ services });

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });
});

it.each([{ hasCatalog: true }, { hasCatalog: false }])(
  'asks for missing secrets with hasCatalog=$hasCatalog',
  async ({ hasCatalog }) => {
    const { services, playlistId } = await installPlaylist(serveChannels(['Kuzey News']));
    await services.secrets.deleteSecret(`playlist.${playlistId}`);
    await deleteFiles(services.files, 'catalogs', () => !hasCatalog);
    await renderApp({ services });

    await pressButton(hasCatalog ? /Enter your details again/ : 'Enter details');
    await typeText('M3U URL', serveChannels(['Volta Sport']));
    await pressButton('Save');

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
  }
);
