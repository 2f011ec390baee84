import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { openStorage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';

import { createTestServices } from '../createTestServices';
import { submitM3uForm } from '../editorActions';
import { formatPlaylist } from '../formatPlaylist';
import { renderApp } from '../renderApp';
import { getDemoPlaylistUrl, provider, serveBody } from '../testProvider';
import { findButton, pressButton, typeText } from '../userActions';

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
  const services = createTestServices();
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
  const services = await renderApp();

  await submitM3uForm('ftp://x');

  expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
  expect(await listPlaylists((await openStorage(services)).userDatabase)).toEqual([]);
});

it('imports a link that was pasted with surrounding whitespace', async () => {
  await renderApp();

  await submitM3uForm(`  ${getDemoPlaylistUrl()}\n`);

  expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
});

it('imports the playlist on Retry after a failure', async () => {
  await renderApp();
  provider.faults.push('cut');
  await submitM3uForm(getDemoPlaylistUrl());
  await screen.findByText('Could not reach the provider');

  await pressButton('Retry');

  expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
});

it('keeps the playlist when the viewer cancels its first import', async () => {
  await renderApp();
  provider.faults.push('stall');
  await submitM3uForm(getDemoPlaylistUrl());

  await pressButton('Cancel');

  expect(await screen.findByText('This playlist needs loading')).toBeOnTheScreen();
});

it('keeps typed text when the viewer declines to discard it', async () => {
  const services = await renderApp();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await pressButton('Add playlist');
  await typeText('Name', 'Summer house');

  await pressButton('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer house');
});
