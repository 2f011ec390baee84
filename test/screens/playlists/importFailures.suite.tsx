import { screen } from '@testing-library/react-native';

import { findPlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { ImportError } from '~/utils/errors';

import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { submitM3uForm } from '../../editorActions';
import { fakeTimeouts } from '../../fakeTimeouts';
import { formatPlaylist } from '../../formatPlaylist';
import { installApiPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { getDemoPlaylistUrl, provider, serveBody } from '../../testProvider';
import { findButton, pressButton, typeText } from '../../userActions';

const readPlaylist = ({ storage, playlistId }) => findPlaylist(storage.userDatabase, playlistId);

describe('editing a playlist that works', () => {
  let installation;

  beforeEach(async () => {
    installation = await installApiPlaylist();
    await renderApp({ ...installation, initialUrl: '/playlists' });
    await pressButton('Edit: Home');
  });

  async function saveField(label, text) {
    await typeText(label, text);
    await pressButton('Save');
  }

  async function readPassword() {
    const playlist = await readPlaylist(installation);
    return (await readPlaylistSecrets(installation.storage.secrets, playlist)).password;
  }

  it('saves a new name without downloading a list', async () => {
    provider.requests.length = 0;

    await saveField('Name', 'Summer');

    await screen.findByRole('radio', { name: /^Summer/ });
    expect(provider.requests.filter(({ url }) => url.includes('_streams'))).toEqual([]);
  });

  it('keeps the working password after a mistyped one', async () => {
    await saveField('Password', 'mistyped');

    await screen.findByText('Wrong username or password');
    expect(await readPassword()).toBe('seyir-demo');
  });

  it('reopens the editor with the mistyped password', async () => {
    await saveField('Password', 'mistyped');
    await screen.findByText('Wrong username or password');

    await pressButton('Edit playlist');

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('mistyped');
  });

  it('stores a new password when its import succeeds', async () => {
    provider.accounts.push({ ...DEMO_ACCOUNT, password: 'renewed' });

    await saveField('Password', 'renewed');

    await findButton(/^Kuzey News/);
    expect(await readPassword()).toBe('renewed');
  });
});

describe('the offer of the provider API', () => {
  async function refuseLink() {
    const installation = await renderAppWithPlaylist({ initialUrl: '/playlists' });
    provider.bodiesByPath.set('/get.php', '<html>Denied</html>');
    await pressButton('Refresh: Home');
    return installation;
  }

  it('converts the playlist when the API works', async () => {
    const installation = await refuseLink();

    await pressButton('Try the provider API instead');

    await findButton(/^Kuzey News/);
    expect(await readPlaylist(installation)).toMatchObject({ type: 'api' });
  });

  it('follows a timeout before the first byte', async () => {
    const { files } = await renderApp();
    const error = new ImportError('timeout', 'No data', { firstByteTimeoutMs: 30_000 });
    jest.spyOn(files, 'downloadFile').mockRejectedValue(error);

    await submitM3uForm(getDemoPlaylistUrl());

    await screen.findByText(/^Nothing arrived for 30 seconds.*Retry waits longer/);
    expect(await findButton('Try the provider API instead')).toBeOnTheScreen();
  });

  it('leaves an M3U playlist when the API fails', async () => {
    const installation = await refuseLink();
    provider.bodiesByAction.set('', '{"error":"Maintenance"}');

    await pressButton('Try the provider API instead');

    await screen.findByText('The provider is down or busy');
    expect(await readPlaylist(installation)).toMatchObject({ type: 'm3u' });
  });
});

describe('Loading', () => {
  it('imports a windows-1254 playlist after the viewer chooses Turkish', async () => {
    await renderApp();
    const body = Buffer.from(formatPlaylist([{ name: 'Ak\xfeam Haber' }]), 'latin1');
    await submitM3uForm(serveBody(body));

    await pressButton('Turkish');

    expect(await findButton(/^Akşam Haber/)).toBeOnTheScreen();
  });

  it('opens with Cancel disabled, so that a double tap on Save cancels nothing', async () => {
    await renderApp();
    await findButton('Add playlist');
    provider.faults.push('stall');
    fakeTimeouts();

    await submitM3uForm(getDemoPlaylistUrl());

    expect(await findButton('Cancel')).toBeDisabled();
  });
});

describe('a tab whose list failed', () => {
  it('names the cause', async () => {
    provider.bodiesByAction.set('get_series', 'false');

    await renderApp({ ...(await installApiPlaylist()), initialUrl: '/series' });

    expect(await screen.findByText('Series could not be loaded')).toBeOnTheScreen();
  });
});
