import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';

import { openDetails } from './openDetails';
import { formatPlaylist } from '../../formatPlaylist';
import { expectPlayback } from '../../playerActions';
import { installApiPlaylist, installPlaylist } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';
import { findButton, navigateTo, pressButton, queryButton, selectOption } from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

describe('Series Detail', () => {
  it('opens on the season in progress, and resumes its episode', async () => {
    const installation = await installPlaylist();
    const history = await openWatchHistory(installation);
    await history.playEpisode('Polar Static', { season: 2, number: 2, positionSec: 2460 });
    await openDetails(installation, 'series', 'Polar Static');
    await findButton('2. Last Departure · 19 min left');

    await pressButton('Resume S2 E2');

    await expectPlayback(installation, '30405.mp4', 2460);
  });

  it("lists the chosen season with TMDB's titles and running times", async () => {
    const entries = ['S01E01', 'S02E01'].map((code) => ({ name: `Lodos ${code}`, kind: 'series' }));
    const installation = await installPlaylist(serveBody(formatPlaylist(entries)));
    installation.services.tmdb.addTitle('tv', { title: 'Lodos' });
    installation.services.tmdb.listEpisodes.mockImplementation(async (_tmdbId, season) => [
      { number: 1, title: `Premiere ${season}`, durationSec: 2700, stillUrl: null },
    ]);
    await openDetails(installation, 'series', 'Lodos');

    await fireEvent.press(await screen.findByText('Season 2'));

    expect(await screen.findByLabelText('1. Premiere 2 · 45 min')).toBeOnTheScreen();
  });

  it('marks an episode as watched', async () => {
    await openDetails(await installPlaylist(), 'series', 'Polar Static');

    await pressButton('Mark episode 1 as watched');

    expect(await findButton('1. Low Season · Watched')).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 episodes watched')).toBeOnTheScreen();
    expect(queryButton('Play S1 E2')).toBeOnTheScreen();
  });

  it('toggles the watched status of a season without leaving it', async () => {
    await openDetails(await installPlaylist(), 'series', 'Polar Static');

    await pressButton('Mark season watched');
    await findButton('Play S2 E1');
    expect(screen.getByText('4 of 4 episodes watched')).toBeOnTheScreen();

    await pressButton('Mark season unwatched');
    expect(await screen.findByText('0 of 4 episodes watched')).toBeOnTheScreen();
  });

  it('reports a watched status that could not be saved', async () => {
    const installation = await installPlaylist();
    await installation.storage.userDatabase.executeSql(
      "CREATE TRIGGER full_disk BEFORE INSERT ON history BEGIN SELECT RAISE(FAIL, 'full'); END"
    );
    await openDetails(installation, 'series', 'Polar Static');

    await pressButton('Mark season watched');

    await waitFor(() =>
      expect(toast.mock.calls).toMatchObject([[{ title: 'Could not save the change' }]])
    );
  });

  it('adds an episode to Favorites', async () => {
    await openDetails(await installPlaylist(), 'series', 'Polar Static');

    await pressButton('Add to Favorites · Episode 2');
    await navigateTo('/favorites');
    await selectOption('Series');

    expect(await findButton(/^Polar Static · S1 E2/)).toBeOnTheScreen();
  });

  it('lists the episodes on Retry after the provider failed to send them', async () => {
    const installation = await installApiPlaylist();
    provider.bodiesByPath.set('/player_api.php', '<html>Maintenance</html>');
    await openDetails(installation, 'series', 'Polar Static');
    await screen.findByText('Episodes could not be loaded');
    provider.bodiesByPath.clear();

    await pressButton('Retry');

    expect(await findButton(/^1\. Low Season/)).toBeOnTheScreen();
  });

  it('repeats the failed requests when the connection returns', async () => {
    const installation = await installApiPlaylist();
    const { connectivity, tmdb } = installation.services;
    connectivity.setState({ isConnected: false });
    tmdb.addTitle('tv', { title: 'Polar Static', year: 2025, synopsis: 'A station goes silent.' });
    tmdb.searchTitles.mockRejectedValueOnce(new Error('Network Error'));
    provider.bodiesByPath.set('/player_api.php', '<html>Offline</html>');
    await openDetails(installation, 'series', 'Polar Static');
    await screen.findByText('Episodes could not be loaded');
    provider.bodiesByPath.clear();

    await act(() => connectivity.setState({ isConnected: true }));

    expect(await screen.findByText('1. Low Season')).toBeOnTheScreen();
    expect(await screen.findByText('A station goes silent.')).toBeOnTheScreen();
  });

  it('has no Play button for a series without episodes', async () => {
    const installation = await installApiPlaylist();
    provider.bodiesByAction.set('get_series_info', '{"info":[],"episodes":[]}');
    await openDetails(installation, 'series', 'Polar Static');

    await screen.findByText('No episodes yet');

    expect(queryButton('Play')).toBeNull();
  });
});
