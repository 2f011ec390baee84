import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { RefreshControl } from 'react-native';

import { openDetails } from './openDetails';
import { formatPlaylist } from '../../formatPlaylist';
import { expectPlayback } from '../../playerActions';
import { installApiPlaylist, installPlaylist } from '../../renderApp';
import { serveEpisodes } from '../../serveEpisodes';
import { provider, serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
  waitForToast,
} from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

async function runEpisodeAction(episodeName, actionName) {
  await fireEvent(await findButton(episodeName), 'longPress');
  await fireEvent.press(await screen.findByText(actionName));
}

async function runSeasonAction(actionName) {
  await pressButton('Season options');
  await pressButton(actionName);
}

const pullToRefresh = () => act(() => RefreshControl.latestRef.props.onRefresh());

/** Installs an API playlist whose series has `numbers`, of which `watchedNumber` is finished. */
async function installWatchedSeries(numbers, watchedNumber) {
  const installation = await installApiPlaylist();
  serveEpisodes(numbers);
  const history = await openWatchHistory(installation);
  await history.playEpisode('Polar Static', { season: 1, number: watchedNumber });
  return installation;
}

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

  it("lists the chosen season with TMDB's titles, dates and running times", async () => {
    const entries = ['S01E01', 'S02E01'].map((code) => ({ name: `Lodos ${code}`, kind: 'series' }));
    const installation = await installPlaylist(serveBody(formatPlaylist(entries)));
    installation.services.tmdb.addTitle('tv', { title: 'Lodos' });
    installation.services.tmdb.listEpisodes.mockImplementation(async (_tmdbId, season) => [
      { number: 1, title: `Premiere ${season}`, durationSec: 2700, airDate: '2021-12-03' },
    ]);
    await openDetails(installation, 'series', 'Lodos');

    await fireEvent.press(await screen.findByText('Season 2'));

    expect(await screen.findByLabelText('1. Premiere 2 · 3 Dec 2021 · 45 min')).toBeOnTheScreen();
  });

  it("displays the provider's synopsis and date of an episode", async () => {
    const installation = await installApiPlaylist();
    serveEpisodes([{ episode_num: 1, info: { plot: 'Fog closes in.', air_date: '2021-12-03' } }]);
    await openDetails(installation, 'series', 'Polar Static');

    expect(await findButton(/^Episode 1 · 3 Dec 2021/)).toBeOnTheScreen();
    expect(screen.getByText('Fog closes in.')).toBeOnTheScreen();
  });

  it('marks an episode as watched', async () => {
    await openDetails(await installPlaylist(), 'series', 'Polar Static');

    await runEpisodeAction(/^1\. Low Season/, 'Mark watched');

    expect(await findButton('1. Low Season · Watched')).toBeOnTheScreen();
    expect(queryButton('Play S1 E2')).toBeOnTheScreen();
  });

  it.each([
    ['Undo', () => pressButton('Undo')],
    ['the opposite action', () => runSeasonAction('Mark season unwatched')],
  ])("restores a marked season's marks and positions on %s", async (_name, undoMarks) => {
    const installation = await installPlaylist();
    const history = await openWatchHistory(installation);
    await history.playEpisode('Polar Static', { season: 1, number: 1 });
    await history.playEpisode('Polar Static', { season: 1, number: 2, positionSec: 2460 });
    await openDetails(installation, 'series', 'Polar Static');
    await runSeasonAction('Mark season watched');
    await screen.findByText('4 of 4 watched');

    await undoMarks();

    expect(await screen.findByText('1 of 4 watched')).toBeOnTheScreen();
    expect(await findButton(/^2\. .* · 19 min left$/)).toBeOnTheScreen();
  });

  it('offers no episode after only the last one was watched', async () => {
    await openDetails(await installWatchedSeries([1, 2], 2), 'series', 'Polar Static');

    await screen.findByText('No next episode');

    expect(queryButton(/^Play/)).toBeNull();
  });

  it('starts a long season at the next episode', async () => {
    await openDetails(await installWatchedSeries(range(1, 301), 217), 'series', 'Polar Static');

    await findButton(/^Episode 218 ·/);

    expect(listButtonLabels(/^Episode \d/)[0]).toBe('Episode 218 · Not watched');
  });

  it.each([
    ['Show earlier episodes', 'Episode 208 · Not watched'],
    ['Episodes 51 to 100', 'Episode 51 · Not watched'],
  ])('moves the start of a long season on %s', async (buttonName, expectedLabel) => {
    await openDetails(await installWatchedSeries(range(1, 301), 217), 'series', 'Polar Static');

    await pressButton(buttonName);

    await waitFor(() => expect(listButtonLabels(/^Episode \d/)[0]).toBe(expectedLabel));
  });

  it('checks a stored series for episodes when it opens', async () => {
    const installation = await installApiPlaylist();
    serveEpisodes([1]);
    await (await openWatchHistory(installation)).listEpisodeTargets('Polar Static', 1);
    serveEpisodes([1, 2]);

    await openDetails(installation, 'series', 'Polar Static');

    expect(await findButton('Episode 2 · Not watched')).toBeOnTheScreen();
  });

  it('marks the episode that a pull to refresh finds as new', async () => {
    await openDetails(await installWatchedSeries([1], 1), 'series', 'Polar Static');
    await findButton('Episode 1 · Watched');
    await pullToRefresh();
    serveEpisodes([1, 2]);

    await pullToRefresh();

    expect(await findButton('Episode 2 · New · Not watched')).toBeOnTheScreen();
    expect(queryButton('Season 1 · 1 new')).toBeOnTheScreen();
  });

  it('keeps the stored episodes when a pull to refresh fails', async () => {
    const installation = await installWatchedSeries([1], 1);
    provider.bodiesByPath.set('/player_api.php', '<html>Maintenance</html>');
    await openDetails(installation, 'series', 'Polar Static');
    await findButton('Episode 1 · Watched');

    await pullToRefresh();

    await waitForToast('Could not check for new episodes');
    expect(queryButton('Episode 1 · Watched')).toBeOnTheScreen();
  });

  it('reports a watched status that could not be saved', async () => {
    const installation = await installPlaylist();
    await installation.storage.userDatabase.executeSql(
      "CREATE TRIGGER full_disk BEFORE INSERT ON history BEGIN SELECT RAISE(FAIL, 'full'); END"
    );
    await openDetails(installation, 'series', 'Polar Static');

    await runSeasonAction('Mark season watched');

    await waitForToast('Could not save the change');
  });

  it('adds an episode to Favorites', async () => {
    await openDetails(await installPlaylist(), 'series', 'Polar Static');

    await runEpisodeAction(/^2\. /, 'Add to Favorites');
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
    await screen.findByText('Episodes need a connection');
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
