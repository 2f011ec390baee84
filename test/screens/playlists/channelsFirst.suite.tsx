import { screen } from '@testing-library/react-native';

import { openStorage } from '~/db/storage';
import { importPlaylist } from '~/importer/importPlaylist';

import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { createTestServices } from '../../createTestServices';
import { fillApiForm } from '../../editorActions';
import { renderApp } from '../../renderApp';
import { stallNextDownload } from '../../stallNextDownload';
import { provider } from '../../testProvider';
import { saveApiPlaylist } from '../../testStorage';
import { findButton, navigateTo, pressButton } from '../../userActions';

const findStage = (name) => screen.findByRole('summary', { name });

describe('channels first', () => {
  let services;

  beforeEach(() => {
    services = createTestServices();
  });

  async function renderChannelsOnly(initialUrl) {
    const storage = await openStorage(services);
    const playlistId = await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
    await importPlaylist(storage, playlistId, { channelsOnly: true });
    await renderApp({ services, initialUrl });
  }

  it('opens Home before the movies arrive', async () => {
    stallNextDownload(services.files, 'get_vod_streams');
    await renderApp({ services });
    await fillApiForm(provider.url, DEMO_ACCOUNT);

    await pressButton('Save');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('displays the stages and the count on Movies', async () => {
    stallNextDownload(services.files, 'get_series');

    await renderChannelsOnly('/movies');

    expect(await findStage(/Series.*Downloading/)).toBeBusy();
    expect(screen.getByText('movies found so far').parent).toHaveTextContent(/^12/);
  });

  it('lists the movies when they have arrived', async () => {
    const download = stallNextDownload(services.files, 'get_vod_streams');
    await renderChannelsOnly('/movies');
    await findStage(/Movies.*Downloading/);

    await download.resume();

    expect(await findButton(/^Deep Hush/)).toBeOnTheScreen();
  });

  it('says that the mini player has the only connection', async () => {
    const download = stallNextDownload(services.files, 'get_vod_streams');
    await renderChannelsOnly('/');
    await download.started;

    await pressButton(/^Kuzey News/);
    await pressButton('Back');
    await navigateTo('/movies');

    expect(await screen.findByText(/continues when you stop watching/)).toBeOnTheScreen();
  });

  it('names a failure on Series, and offers Retry', async () => {
    const download = stallNextDownload(services.files, 'get_live_streams', { skipCount: 1 });
    await renderChannelsOnly('/series');

    await download.fail();

    expect(await screen.findByText('Could not reach the provider')).toBeOnTheScreen();
    expect(await findButton('Retry')).toBeOnTheScreen();
  });

  it('says offline that the rest needs a connection', async () => {
    services.connectivity.setState({ isConnected: false });

    await renderChannelsOnly('/movies');

    expect(await screen.findByText(/added when you are back online/)).toBeOnTheScreen();
  });
});
