import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { openStorage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import { settingsStore$ } from '~/store/store-settings';

import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { createTestServices } from '../../createTestServices';
import { fillApiForm, submitM3uForm } from '../../editorActions';
import { renderApp } from '../../renderApp';
import { provider } from '../../testProvider';
import { saveApiPlaylist } from '../../testStorage';
import { findButton, pressButton, selectOption, typeText } from '../../userActions';

describe('Playlist Editor', () => {
  let services;

  beforeEach(() => {
    services = createTestServices();
  });

  const readPlaylists = async () => listPlaylists((await openStorage(services)).userDatabase);

  it('acceptance check 2: an ftp URL shows an inline error and saves nothing', async () => {
    await renderApp({ services });

    await submitM3uForm('ftp://x');

    expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
    expect(await readPlaylists()).toEqual([]);
  });

  it('keeps typed text when the viewer declines to discard it', async () => {
    await renderApp({ services });
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Add playlist');
    await typeText('Name', 'Summer house');

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer house');
  });

  describe('a new API playlist', () => {
    beforeEach(async () => {
      await renderApp({ services });
      await fillApiForm(provider.url, DEMO_ACCOUNT);
    });

    async function saveWithoutImport() {
      provider.faults.push('884');
      await pressButton('Save');
      await findButton('Retry');
    }

    it('plays a channel of an API login with the custom user-agent', async () => {
      provider.bodiesByAction.set('get_live_streams', '[{"stream_id":101,"name":"Kuzey News"}]');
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
      await selectOption('M3U link');
      await selectOption('Provider API');

      expect(screen.getByLabelText('Username')).toHaveDisplayValue('demo');
    });

    it('expands Advanced to show an error in it', async () => {
      await pressButton('Advanced');
      await typeText('Guide URL', 'ftp://guide');
      await pressButton('Advanced');

      await pressButton('Save');

      expect(
        await screen.findByText('Start the address with http:// or https://')
      ).toBeOnTheScreen();
    });

    it.each([
      ['epgOffsetMinutes', 'Show programmes earlier'],
      ['catchupOffsetMinutes', 'Start recordings earlier'],
    ])('saves %s', async (fieldName, buttonLabel) => {
      await pressButton('Advanced');
      await pressButton(buttonLabel);

      await saveWithoutImport();

      expect(await readPlaylists()).toMatchObject([{ [fieldName]: -30 }]);
    });

    it('leaves no password in the settings', async () => {
      await saveWithoutImport();

      expect(JSON.stringify(settingsStore$.peek())).not.toContain(DEMO_ACCOUNT.password);
    });

    it('adds Save to the title bar while the keyboard covers the footer', async () => {
      await act(() =>
        DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } })
      );
      const saveButtons = screen.getAllByRole('button', { name: 'Save' });
      await act(() => DeviceEventEmitter.emit('keyboardDidHide'));

      expect(saveButtons).toHaveLength(2);
    });

    it('shows a failed save', async () => {
      services.secrets.setSecret = () => Promise.reject(new Error('Keychain is unavailable'));

      await pressButton('Save');

      expect(
        await screen.findByText('The playlist could not be saved. Try again.')
      ).toBeOnTheScreen();
    });
  });

  describe('a stored playlist', () => {
    let playlistId;

    beforeEach(async () => {
      playlistId = await saveApiPlaylist(await openStorage(services), provider.url, DEMO_ACCOUNT);
    });

    it('reserves its name', async () => {
      await renderApp({ services, initialUrl: '/modals/playlist-editor' });
      await typeText('Name', 'Home');

      await pressButton('Save');

      expect(await screen.findByText('Another playlist has this name')).toBeOnTheScreen();
    });

    it('asks for the password alone when its secrets are missing', async () => {
      await services.secrets.deleteSecret(`playlist.${playlistId}`);
      await renderApp({ services, initialUrl: `/modals/playlist-editor?playlistId=${playlistId}` });
      await screen.findByText(/^Passwords and links are not copied/);

      await pressButton('Save');

      expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
    });
  });
});
