import { screen, waitFor } from '@testing-library/react-native';

import { findPlaylist, updatePlaylist } from '~/db/user/playlists';
import { deleteFiles } from '~/importer/deleteFiles';

import { cancelImport, submitM3uForm } from '../../editorActions';
import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { setAppState } from '../../setAppState';
import { stallNextDownload } from '../../stallNextDownload';
import { pauseNextRead } from '../../subscription';
import { getDemoPlaylistUrl, provider, serveBody } from '../../testProvider';
import { addM3uPlaylist } from '../../testStorage';
import { findButton, pressButton, selectOption, typeText } from '../../userActions';

function serveChannels(names, urlPath = '/home.m3u') {
  return serveBody(formatPlaylist(names.map((name) => ({ name }))), urlPath);
}

const findPlaylistCard = (name) => screen.findByRole('radio', { name });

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
async function makeRefreshDue({ storage, playlistId }) {
  const lastRefreshedAt = '2020-01-01T00:00:00.000Z';
  await updatePlaylist(storage.userDatabase, playlistId, { lastRefreshedAt });
  serveChannels(['Kuzey News', 'Volta Sport']);
}

/** Launches the app, and pauses the background refresh of Home after its download. */
async function renderDuringRefresh(initialUrl = '/') {
  const installation = await installTwoPlaylists();
  await makeRefreshDue(installation);
  const pause = pauseNextRead(installation.services.files);
  await renderApp({ ...installation, initialUrl });
  await pause.paused;
  return { ...installation, resumeRefresh: pause.resume };
}

describe('a refresh from Playlists', () => {
  it('acceptance check 12: after two 403 responses, shows the refusal and Retry', async () => {
    await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
      initialUrl: '/playlists',
    });
    provider.faults.push('403', '403');

    await pressButton('Refresh: Home');

    expect(
      await screen.findByRole('heading', { name: 'Provider refused the request (403)' })
    ).toBeOnTheScreen();
    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  it('continues after the viewer leaves it in the background', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
      initialUrl: '/playlists',
    });
    serveChannels(['Kuzey News', 'Volta Sport']);
    const pause = pauseNextRead(services.files);
    await pressButton('Refresh: Home');

    await pressButton('Continue in background');
    await findPlaylistCard(/^Home.*Refreshing…/);
    pause.resume();

    expect(await findPlaylistCard(/^Home, M3U link · 2 items, Refreshed/)).toBeOnTheScreen();
  });

  it('cannot be left in the background when it carries an edit', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
      initialUrl: '/playlists',
    });
    stallNextDownload(services.files, '/moved.m3u');
    await pressButton('Edit: Home');
    await typeText('M3U URL', serveChannels(['Kuzey News'], '/moved.m3u'));

    await pressButton('Save');

    await screen.findByText('items found');
    expect(screen.queryByText('Continue in background')).toBeNull();
  });

  it('starts again during the cleanup of a cancelled one', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
      initialUrl: '/playlists',
    });
    serveChannels(['Kuzey News', 'Volta Sport']);
    const pause = pauseNextRead(services.files);
    await pressButton('Refresh: Home');
    await pause.paused;
    await cancelImport();

    await pressButton('Refresh: Home');
    pause.resume();

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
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
  it('imports through the API after the viewer accepts the offer', async () => {
    await renderApp();
    provider.bodiesByAction.set('get_live_streams', '[{"stream_id":1,"name":"API Channel"}]');
    provider.faults.push('884');
    await submitM3uForm(getDemoPlaylistUrl());

    await pressButton('Try the provider API instead');

    expect(await findButton(/^API Channel/)).toBeOnTheScreen();
  });

  it('gets the offer after a refusal with status 200', async () => {
    await renderApp();
    provider.faults.push('blocked', 'blocked');

    await submitM3uForm(getDemoPlaylistUrl());

    expect(await findButton('Try the provider API instead')).toBeOnTheScreen();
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
    const { resumeRefresh } = await renderDuringRefresh('/playlists');
    await findPlaylistCard(/^Home.*Refreshing…/);

    await selectOption(/^Travel/);
    resumeRefresh();
    await findPlaylistCard(/^Home, M3U link · 1 item, Refreshed/);
    await pressButton('Back');

    expect(await findButton(/^Yaban Nature/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('asks for confirmation', async () => {
    const { dialogs } = await renderApp({
      ...(await installTwoPlaylists()),
      initialUrl: '/playlists',
    });
    dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete: Home');

    expect(dialogs.requestConfirmation.mock.calls).toMatchObject([[{ title: 'Delete “Home”?' }]]);
  });

  it('activates another playlist', async () => {
    await renderApp({ ...(await installTwoPlaylists()), initialUrl: '/playlists' });

    await pressButton('Delete: Home');

    expect(await screen.findByRole('radio', { name: /^Travel/, checked: true })).toBeOnTheScreen();
  });

  it('returns to Welcome after the last playlist', async () => {
    await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
      initialUrl: '/playlists',
    });

    await pressButton('Delete: Home');

    expect(await screen.findByText('Welcome to Seyir')).toBeOnTheScreen();
  });
});

describe('a background refresh', () => {
  it('adds the new rows without remounting the list', async () => {
    const { resumeRefresh } = await renderDuringRefresh();
    const firstRow = await findButton(/^Kuzey News/);

    resumeRefresh();

    await findButton(/^Volta Sport/);
    expect(firstRow).toBeOnTheScreen();
  });

  it('is cancelled by playback during its download', async () => {
    const installation = await installPlaylist(serveChannels(['Kuzey News']));
    await makeRefreshDue(installation);
    provider.faults.push('stall');
    await renderApp(installation);
    await waitFor(() => expect(provider.faults).toEqual([]));

    await pressButton(/^Kuzey News/);

    const { storage, playlistId } = installation;
    await waitFor(async () =>
      expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
        status: 'ready',
        itemCount: 1,
      })
    );
  });

  it('starts when the app returns to the foreground', async () => {
    const installation = await renderAppWithPlaylist({
      playlistUrl: serveChannels(['Kuzey News']),
    });
    await findButton(/^Kuzey News/);
    await setAppState('background');
    await makeRefreshDue(installation);

    await setAppState('active');

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
  });

  it('imports a purged catalog again', async () => {
    const { services } = await installTwoPlaylists();
    await deleteFiles(services.files, 'catalogs', () => true);

    await renderApp({ services });

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });
});

describe('a restored playlist', () => {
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
});
