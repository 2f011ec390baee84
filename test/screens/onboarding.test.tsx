import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { DeviceEventEmitter } from 'react-native';

import { openStorage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import { settingsStore$ } from '~/store/store-settings';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createTestServices } from '../createTestServices';
import { fillApiForm, submitM3uForm } from '../editorActions';
import { formatPlaylist } from '../formatPlaylist';
import { renderApp } from '../renderApp';
import { provider, serveBody } from '../testProvider';
import { saveApiPlaylist } from '../testStorage';
import { findButton, pressButton, selectOption, typeText } from '../userActions';

let services;

beforeEach(() => {
  services = createTestServices();
});

const serveOneChannel = () => serveBody(formatPlaylist([{ name: 'Kuzey News' }]));
const readPlaylists = async () => listPlaylists((await openStorage(services)).userDatabase);

/** Makes file reads deliver one M3U entry for each call of the returned function. */
function readEntriesOnDemand(files) {
  const readChunks = files.readChunks;
  let resumeReading;
  files.readChunks = async function* readEntries(location) {
    for await (const chunk of readChunks(location)) {
      for (const text of chunk.toString().split(/(?=#EXTINF)/)) {
        yield Buffer.from(text);
        await new Promise((resolve) => (resumeReading = resolve));
      }
    }
  };
  return () => act(() => resumeReading());
}

it('acceptance check 1: a saved M3U URL shows stages and a rising count, then Home lists items', async () => {
  const readNextEntry = readEntriesOnDemand(services.files);
  await renderApp({ services });

  await submitM3uForm(
    serveBody(formatPlaylist(range(2).map((index) => ({ name: `Channel ${index}` }))))
  );

  expect(await screen.findByRole('summary', { name: /Processing/, busy: true })).toBeOnTheScreen();
  await readNextEntry();
  expect(await screen.findByLabelText('Channels: 1')).toBeOnTheScreen();
  await readNextEntry();
  expect(await screen.findByLabelText('Channels: 2')).toBeOnTheScreen();
  await readNextEntry();
  expect(await findButton(/^Channel 1/)).toBeOnTheScreen();
});

it('acceptance check 2: an ftp URL shows an inline error and saves nothing', async () => {
  await renderApp({ services });

  await submitM3uForm('ftp://x');

  expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
  expect(await readPlaylists()).toEqual([]);
});

it('imports the playlist on Retry after a failure', async () => {
  await renderApp({ services });
  provider.faults.push('cut');
  await submitM3uForm(serveOneChannel());
  await screen.findByText('Could not reach the provider');

  await pressButton('Retry');

  expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
});

it('keeps the playlist when the viewer cancels its first import', async () => {
  await renderApp({ services });
  provider.faults.push('stall');
  await submitM3uForm(serveOneChannel());

  await pressButton('Cancel');

  expect(await screen.findByText('This playlist needs loading')).toBeOnTheScreen();
});

it('names the cause on Home after a failed first import', async () => {
  await renderApp({ services });
  provider.faults.push('884');
  await submitM3uForm(serveOneChannel());
  await findButton('Retry');

  await pressButton('Close');

  await findButton('Refresh playlist');
  expect(screen.getByText('Provider refused the request (884)')).toBeOnTheScreen();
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
    await typeText('Guide URL', 'guide.xml');
    await pressButton('Advanced');

    await pressButton('Save');

    expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
  });

  it('saves the guide time offset', async () => {
    await pressButton('Advanced');
    await pressButton('Show programmes earlier');

    await saveWithoutImport();

    expect(await readPlaylists()).toMatchObject([{ epgOffsetMinutes: -30 }]);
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
