import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDetailHref, getEditorHref } from '~/components/navigation/hrefs';
import { openStorage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createTestServices } from '../createTestServices';
import { fillApiForm, selectPlaylistType } from '../editorActions';
import { enableParentalControls } from '../parentalActions';
import { renderApp } from '../renderApp';
import { provider } from '../testProvider';
import { addApiPlaylist } from '../testStorage';
import { findButton, navigateTo, pressButton, typeText } from '../userActions';

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('a new playlist', () => {
  beforeEach(async () => {
    await renderApp({ services });
    await fillApiForm(provider.url, DEMO_ACCOUNT);
  });

  it('plays a channel of an API login with the custom user-agent', async () => {
    await pressButton('Advanced');
    await typeText('User-agent', 'Box/1.0');
    await pressButton('Save');

    await pressButton(/^Kuzey News/);

    await waitFor(() =>
      expect(services.player.props?.source).toMatchObject({
        uri: `${provider.url}/live/demo/seyir-demo/101.m3u8`,
        headers: { 'User-Agent': 'Box/1.0' },
      })
    );
  });

  it('fills all three fields from a pasted get.php link', async () => {
    await typeText('Server URL', 'http://tv.example:8080/get.php?username=ada&password=p%26ss');

    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue('http://tv.example:8080');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('ada');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('p&ss');
  });

  it('takes the whole password from a link that is typed key by key', async () => {
    await typeText('Server URL', 'http://tv.example/get.php?username=ada&password=');
    await typeText('Server URL', 'http://tv.example/get.php?username=ada&password=a');
    await typeText('Server URL', `${screen.getByLabelText('Server URL').props.value}b`);

    await fireEvent(screen.getByLabelText('Server URL'), 'blur');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('ab');
  });

  it('keeps the login while the other type is selected', async () => {
    await selectPlaylistType('M3U link');
    await selectPlaylistType('Provider API');

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('demo');
  });

  it('expands Advanced to show an error in it', async () => {
    await pressButton('Advanced');
    await typeText('Guide URL', 'guide.xml');
    await pressButton('Advanced');

    await pressButton('Save');

    expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
  });

  it('saves the guide time offset', async () => {
    await pressButton('Advanced');
    await pressButton('Show programmes earlier');
    await pressButton('Save');
    await findButton(/^Kuzey News/);

    const [playlist] = await listPlaylists((await openStorage(services)).userDatabase);

    expect(playlist.epgOffsetMinutes).toBe(-30);
  });
});

it('shows a failed save', async () => {
  services.secrets.setSecret = () => Promise.reject(new Error('Keychain is unavailable'));
  await renderApp({ services });
  await fillApiForm(provider.url, DEMO_ACCOUNT);

  await pressButton('Save');

  expect(await screen.findByText('The playlist could not be saved. Try again.')).toBeOnTheScreen();
});

describe('a stored playlist', () => {
  let playlistId;

  beforeEach(async () => {
    playlistId = await addApiPlaylist(await openStorage(services), provider.url, DEMO_ACCOUNT);
  });

  async function openEditor() {
    await renderApp({ services });
    await findButton(/^Kuzey News/);
    await navigateTo(getEditorHref(playlistId));
  }

  it('lists the episodes of an API series when it opens', async () => {
    await renderApp({ services });
    await findButton(/^Kuzey News/);

    await navigateTo(getDetailHref('series', 'series:301'));

    expect(await findButton(/Slack Water/)).toBeOnTheScreen();
  });

  it('asks for the password alone when its secrets are missing', async () => {
    await services.secrets.deleteSecret(`playlist.${playlistId}`);
    await openEditor();
    await screen.findByText(/^Passwords and links are not copied/);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
  });

  it('shows no login before the PIN while the lock is active', async () => {
    await enableParentalControls(services);
    await openEditor();
    await screen.findByText('Enter your PIN');

    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});
