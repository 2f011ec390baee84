import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import range from 'lodash/range';

import { createTestServices } from '../../createTestServices';
import { cancelImport, submitM3uForm } from '../../editorActions';
import { formatPlaylist } from '../../formatPlaylist';
import { renderApp } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';
import { findButton, pressButton } from '../../userActions';

const serveOneChannel = () => serveBody(formatPlaylist([{ name: 'Kuzey News' }]));

/** Makes file reads deliver one M3U entry for each call of the returned function. */
function readEntriesOnDemand(files) {
  const readChunks = files.readChunks;
  let resumeReading;
  files.readChunks = async function* readEntries(location) {
    for await (const chunk of readChunks(location)) {
      for (const text of Buffer.from(chunk)
        .toString()
        .split(/(?=#EXTINF)/)) {
        yield Buffer.from(text);
        await new Promise((resolve) => (resumeReading = resolve));
      }
    }
  };
  return () => act(() => resumeReading());
}

describe('the first import', () => {
  let services;

  beforeEach(() => {
    services = createTestServices();
  });

  it('acceptance check 1: a saved M3U URL shows stages and a rising count, then Home lists items', async () => {
    const readNextEntry = readEntriesOnDemand(services.files);
    await renderApp({ services });

    await submitM3uForm(
      serveBody(formatPlaylist(range(2).map((index) => ({ name: `Channel ${index}` }))))
    );

    expect(
      await screen.findByRole('summary', { name: /Processing/, busy: true })
    ).toBeOnTheScreen();
    await readNextEntry();
    expect(await screen.findByLabelText('Channels: 1')).toBeOnTheScreen();
    await readNextEntry();
    expect(await screen.findByLabelText('Channels: 2')).toBeOnTheScreen();
    await readNextEntry();
    expect(await findButton(/^Channel 1/)).toBeOnTheScreen();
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

    await cancelImport();

    expect(await screen.findByText('This playlist needs loading')).toBeOnTheScreen();
  });

  it('is cancelled by a Back navigation', async () => {
    await renderApp({ services });
    provider.faults.push('stall');
    await submitM3uForm(serveOneChannel());
    await screen.findByText('items found');

    await act(() => router.back());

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
});
