import { screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '~/app/+native-intent';

import { createTestServices } from '../../createTestServices';
import { enableParentalControls, enterPin } from '../../parentalActions';
import { pickFileInBackground } from '../../pickFileInBackground';
import { installPlaylist, renderApp } from '../../renderApp';
import { findButton, navigateTo, pressButton, queryButton } from '../../userActions';

const INCOMING_URL = 'content://files.example/document/msf%3A1042';

const formatChannel = (name) => `#EXTM3U\n#EXTINF:-1,${name}\nhttp://127.0.0.1/deniz/Zx9k2/1.ts\n`;

describe('an M3U file', () => {
  let services;

  beforeEach(() => {
    services = createTestServices();
    services.documents.offerFile('Summer house.m3u', formatChannel('Ayvalık TV'));
  });

  async function openInEditor() {
    await renderApp({ services });
    await pressButton('Add playlist');
    await pressButton('Open a file');
  }

  async function renderLockedApp(initialUrl) {
    ({ services } = await installPlaylist());
    services.documents.offerFile('Summer house.m3u', formatChannel('Ayvalık TV'));
    await enableParentalControls(services);
    await renderApp({ services, initialUrl });
  }

  const waitForEmptyCache = () =>
    waitFor(async () => expect(await services.files.listFileNames('downloads')).toEqual([]));

  async function saveOpenedFile() {
    await screen.findByDisplayValue('Summer house');
    await pressButton('Save');
    await findButton(/^Ayvalık TV/);
  }

  it('plays a channel after Open a file', async () => {
    await openInEditor();
    await saveOpenedFile();

    await pressButton(/^Ayvalık TV/);

    await waitFor(() => expect(services.player.props?.source.uri).toMatch('/deniz/Zx9k2/1.'));
  });

  it('asks for the newer file on Refresh', async () => {
    await openInEditor();
    await saveOpenedFile();
    services.documents.offerFile('new.m3u', formatChannel('Volta Sport'));
    await navigateTo('/playlists');

    await pressButton('Refresh: Summer house');

    expect(await findButton(/^Volta Sport/)).toBeOnTheScreen();
  });

  it('is deleted from the cache when the editor closes without saving', async () => {
    await openInEditor();
    await screen.findByDisplayValue('Summer house');

    await pressButton('Close');

    await waitForEmptyCache();
  });

  it('is deleted from the cache when the viewer leaves its failed refresh', async () => {
    await openInEditor();
    await saveOpenedFile();
    services.documents.offerFile('new.m3u', '#EXTM3U\n');
    await navigateTo('/playlists');
    await pressButton('Refresh: Summer house');
    await findButton('Retry');

    await pressButton('Close');

    await waitForEmptyCache();
  });

  it("is deleted from the cache when the PIN prompt for another app's file is closed", async () => {
    await renderLockedApp(redirectSystemPath({ path: INCOMING_URL }));
    await findButton('1');

    await pressButton('Close');

    await waitForEmptyCache();
  });

  it("stays in the editor through the PIN prompt that follows Android's picker", async () => {
    await renderLockedApp('/modals/playlist-editor');
    await enterPin();
    await pickFileInBackground(services);

    await enterPin();

    await saveOpenedFile();
  });

  it('is refused when it is no playlist', async () => {
    services.documents.offerFile('invoice.pdf', '%PDF-1.7');

    await openInEditor();

    expect(await screen.findByText(/^This file is not a playlist/)).toBeOnTheScreen();
  });

  it('is imported after the PIN when another app starts Seyir with it', async () => {
    await renderLockedApp(redirectSystemPath({ path: INCOMING_URL }));
    await findButton('1');
    expect(queryButton('Save')).toBeNull();

    await enterPin();

    await saveOpenedFile();
  });
});
