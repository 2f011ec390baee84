import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { openBrowserAsync } from 'expo-web-browser';

import { Synopsis } from '~/components/details/Synopsis';
import { items } from '~/db/catalog/schema';
import { openStorage } from '~/db/storage';
import { updateCategoryPreferences } from '~/db/user/categoryPreferences';
import { tmdbMatches } from '~/db/user/schema.tmdbCache';
import { createTranslator } from '~/i18n/translator';
import { TranslatorContext } from '~/i18n/useTranslator';
import { importPlaylist } from '~/importer/importPlaylist';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { DEMO_SERIES, demoLibrary } from '../../dev/provider/demoLibrary';
import { createTestServices } from '../createTestServices';
import { createTmdbDetails } from '../fakes/createFakeTmdb';
import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls, enterPin } from '../parentalActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { provider, serveBody } from '../testProvider';
import { addApiPlaylist } from '../testStorage';
import { findButton, navigateTo, pressButton, queryButton, selectOption } from '../userActions';
import { openWatchHistory } from '../watchHistory';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const TMDB_MOVIE = {
  title: 'Deep Hush',
  year: 2023,
  synopsis: 'A recordist follows one whale.',
  rating: 8.24,
  durationSec: 5040,
  trailerKey: 'abc',
  cast: [{ name: 'Defne Aksoylu', photoUrl: null }],
  similarTitles: [
    createTmdbDetails({ id: 2, title: 'Orbit of Ash', year: 2025 }),
    createTmdbDetails({ id: 3, title: 'Shallow Noise', year: 2020 }),
  ],
};

async function installApiPlaylist() {
  const services = createTestServices();
  const storage = await openStorage(services);
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  return { services, storage, playlistId };
}

async function openDetails(installation, kind, title) {
  const item = await (await openWatchHistory(installation)).findByTitle(kind, title);
  const initialUrl = `/${kind}-detail?itemId=${encodeURIComponent(item.id)}`;
  await renderApp({ services: installation.services, initialUrl });
}

async function waitForLookup({ storage }) {
  await waitFor(async () => expect(await storage.userDatabase.$count(tmdbMatches)).toBe(1));
  // React Query notifies its observers from a timer.
  await act(() => setTimeout(10));
}

async function openTmdbMovie() {
  const installation = await installPlaylist();
  installation.services.tmdb.addTitle('movie', TMDB_MOVIE);
  await openDetails(installation, 'movie', 'Deep Hush');
}

async function expectPlayback({ services }, fileName, startPositionSec) {
  await waitFor(() =>
    expect(services.player.connections).toMatchObject([
      { uri: expect.stringContaining(`/${fileName}`), startPositionSec },
    ])
  );
}

it('expands a long synopsis', async () => {
  await render(
    <TranslatorContext value={createTranslator('en')}>
      <Synopsis text="A recordist follows one whale." collapsedLength={15} />
    </TranslatorContext>
  );

  await pressButton('A recordist… More');

  expect(screen.getByText('A recordist follows one whale. Less')).toBeOnTheScreen();
});

describe('Movie Detail', () => {
  it('displays the synopsis, rating, running time and cast from TMDB', async () => {
    await openTmdbMovie();

    expect(await screen.findByText('A recordist follows one whale.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 8.2 out of 10')).toBeOnTheScreen();
    expect(screen.getByText('· 2023 · 1 h 24 min')).toBeOnTheScreen();
    expect(screen.getByText('Defne Aksoylu')).toBeOnTheScreen();
  });

  it('opens the trailer in the browser', async () => {
    await openTmdbMovie();

    await pressButton('Trailer');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.youtube.com/watch?v=abc');
  });

  it('opens a similar title only when the playlist has it', async () => {
    await openTmdbMovie();
    await screen.findByLabelText('Shallow Noise · Unavailable');
    expect(queryButton(/^Shallow Noise/)).toBeNull();

    await pressButton(/^Orbit of Ash/);

    expect(await screen.findByRole('heading', { name: 'Orbit of Ash' })).toBeOnTheScreen();
  });

  it('opens one screen for a double tap on a similar title', async () => {
    await openTmdbMovie();
    const poster = await findButton(/^Orbit of Ash/);

    await userEvent.press(poster);
    await userEvent.press(poster);
    await screen.findByRole('heading', { name: 'Orbit of Ash' });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Deep Hush' })).toBeOnTheScreen();
  });

  it('omits a similar title of a hidden category', async () => {
    const installation = await installPlaylist();
    const { storage, playlistId, services } = installation;
    services.tmdb.addTitle('movie', TMDB_MOVIE);
    await updateCategoryPreferences(storage.userDatabase, playlistId, ['movie;Thriller'], {
      hidden: true,
    });
    await openDetails(installation, 'movie', 'Deep Hush');

    await screen.findByText('Similar Titles');

    expect(screen.queryByText('Orbit of Ash')).toBeNull();
  });

  it('requests the details on press-in of a poster', async () => {
    const { services } = await renderAppWithPlaylist({ initialUrl: '/movies' });

    await fireEvent(await findButton(/^Deep Hush/), 'pressIn');

    await waitFor(() =>
      expect(services.tmdb.searchTitles).toHaveBeenCalledWith({
        type: 'movie',
        query: 'Deep Hush',
        year: 2023,
        language: 'en',
      })
    );
  });

  it('keeps its layout when TMDB finds no match', async () => {
    const installation = await installPlaylist();
    await openDetails(installation, 'movie', 'Deep Hush');

    await waitForLookup(installation);

    expect(screen.getByText('Documentary')).toBeOnTheScreen();
  });

  it('withholds a match by title alone until the provider has answered', async () => {
    const installation = await installApiPlaylist();
    const catalog = await installation.storage.catalogs.getDatabase(installation.playlistId);
    await catalog.update(items).set({ year: null, tmdbId: null });
    installation.services.tmdb.addTitle('movie', TMDB_MOVIE);
    provider.faults.push('stall');

    await openDetails(installation, 'movie', 'Deep Hush');
    await waitForLookup(installation);

    expect(screen.queryByText('A recordist follows one whale.')).toBeNull();
  });

  it('plays while TMDB has not answered', async () => {
    const installation = await installPlaylist();
    installation.services.tmdb.searchTitles.mockReturnValue(new Promise(() => {}));
    await openDetails(installation, 'movie', 'Deep Hush');

    await pressButton('Play');

    await expectPlayback(installation, '203.mp4', 0);
  });

  it("displays the provider's synopsis when TMDB fails", async () => {
    const installation = await installApiPlaylist();
    installation.services.tmdb.searchTitles.mockRejectedValue(new Error('Network Error'));
    await openDetails(installation, 'movie', 'Deep Hush');

    expect(await screen.findByText(/^A stranger arrives/)).toBeOnTheScreen();
    expect(screen.queryByText('Details from TMDB')).toBeNull();
  });

  it('has no sections for an M3U playlist without a TMDB key', async () => {
    const installation = await installPlaylist();
    installation.services.tmdb = null;
    await openDetails(installation, 'movie', 'Deep Hush');

    await screen.findByText('2023 · Documentary');

    expect(screen.getByRole('heading')).toHaveTextContent('Deep Hush');
  });

  it.each([
    ['Resume at 5:00', 300],
    ['Start over', 0],
  ])('%s starts playback at second %d', async (label, startPositionSec) => {
    const installation = await installPlaylist();
    await (await openWatchHistory(installation)).playMovie('Deep Hush', 300);
    await openDetails(installation, 'movie', 'Deep Hush');

    await pressButton(label);

    await expectPlayback(installation, '203.mp4', startPositionSec);
  });

  it('does not send the title of an unlocked adult movie to TMDB', async () => {
    const installation = await installPlaylist();
    await enableParentalControls(installation.services);
    await openDetails(installation, 'movie', 'Tax Returns Explained');

    await enterPin();

    await screen.findByText('2021');
    await act(() => setTimeout(10));
    expect(installation.services.tmdb.searchTitles).not.toHaveBeenCalled();
  });
});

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

describe('Continue Watching', () => {
  it('resumes a movie', async () => {
    const installation = await installPlaylist();
    await (await openWatchHistory(installation)).playMovie('Deep Hush', 1080);
    await renderApp({ services: installation.services, initialUrl: '/movies' });

    await pressButton('Deep Hush · 2023 · 42 min left');

    await expectPlayback(installation, '203.mp4', 1080);
  });

  it('plays the next episode of a refreshed API series, although others have no episodes', async () => {
    const installation = await installApiPlaylist();
    const history = await openWatchHistory(installation);
    for (const title of ['Polar Static', 'Ninety Pines', 'Harbor Crossing', 'The Ninth Arch']) {
      await history.playEpisode(title, { season: 1, number: 4 });
    }
    await importPlaylist(installation.storage, installation.playlistId);
    const listSeries = () => DEMO_SERIES.filter(({ name }) => name.startsWith('Polar Static'));
    provider.accounts.unshift({ ...DEMO_ACCOUNT, library: { ...demoLibrary, listSeries } });
    await renderApp({ services: installation.services, initialUrl: '/series' });

    await pressButton('Polar Static · S2 E1 · Up next');

    await expectPlayback(installation, '30404.mp4', 0);
  });
});
