import { screen, waitFor } from '@testing-library/react-native';

import { saveHistoryEntry } from '~/db/user/history';
import { describeItem } from '~/db/user/itemTargets';

import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { findByTitle } from '../../subscription';
import { serveBody } from '../../testProvider';
import { findButton, navigateTo, pressButton, queryButton } from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

/** Opens History with the position 5:00 of two movies. */
async function renderHistory() {
  const { services, storage, playlistId } = await installPlaylist();
  for (const title of ['Deep Hush', 'Tax Returns Explained']) {
    const movie = await findByTitle(storage, playlistId, 'movie', title);
    await saveHistoryEntry(storage.userDatabase, playlistId, describeItem(movie), {
      positionSec: 300,
      durationSec: 3600,
    });
  }
  return renderApp({ services, initialUrl: '/history' });
}

describe('History', () => {
  it('resumes a movie at its saved position', async () => {
    const { player } = await renderHistory();

    await pressButton('Deep Hush, 55 min left, Resume');

    await waitFor(() => expect(player.connections).toMatchObject([{ startPositionSec: 300 }]));
  });

  it('lists a channel after it has played', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: serveBody(formatPlaylist([{ name: 'Kuzey News' }])),
    });
    await pressButton(/^Kuzey News/);
    await waitFor(() => expect(services.player.props).not.toBeNull());
    await services.player.startStream();

    await navigateTo('/history');

    expect(await findButton(/^Kuzey News, Live TV · \d\d:\d\d, Watch$/)).toBeOnTheScreen();
  });

  it('removes one row', async () => {
    await renderHistory();

    await pressButton('Remove from history: Deep Hush');

    await waitFor(() => expect(queryButton(/^Deep Hush/)).not.toBeOnTheScreen());
    expect(queryButton(/^Tax Returns Explained/)).toBeOnTheScreen();
  });

  it('names the episode that it is about to remove', async () => {
    const installation = await installPlaylist();
    await (
      await openWatchHistory(installation)
    ).playEpisode('Polar Static', { season: 2, number: 3 });
    const { dialogs } = await renderApp({
      services: installation.services,
      initialUrl: '/history',
    });

    await pressButton('Remove from history: Polar Static · S2 E3');

    await screen.findByText('Nothing watched yet');
    expect(dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ title: 'Remove “Polar Static · S2 E3”?' }],
    ]);
  });

  it('clears every row after a confirmation', async () => {
    await renderHistory();

    await pressButton('Clear history');

    expect(await screen.findByText('Nothing watched yet')).toBeOnTheScreen();
  });

  it('clears nothing when the viewer cancels the confirmation', async () => {
    const { dialogs } = await renderHistory();
    dialogs.requestConfirmation.mockResolvedValueOnce(false);

    await pressButton('Clear history');

    // The removal of another row makes the list read the database again.
    await pressButton('Remove from history: Tax Returns Explained');
    await waitFor(() => expect(queryButton(/^Tax Returns Explained/)).not.toBeOnTheScreen());
    expect(queryButton(/^Deep Hush/)).toBeOnTheScreen();
  });
});
