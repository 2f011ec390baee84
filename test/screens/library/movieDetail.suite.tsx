import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { Synopsis } from '~/components/details/Synopsis';
import { items } from '~/db/catalog/schema';
import { tmdbMatches } from '~/db/user/schema.tmdbCache';
import { createTranslator } from '~/i18n/translator';
import { TranslatorContext } from '~/i18n/useTranslator';
import { updateCategories } from '~/parental/categories';

import { openDetails } from './openDetails';
import { createTmdbDetails } from '../../fakes/createFakeTmdb';
import { formatPlaylist } from '../../formatPlaylist';
import { enableParentalControls, enterPin } from '../../parentalActions';
import { expectPlayback } from '../../playerActions';
import { installApiPlaylist, installPlaylist, renderAppWithPlaylist } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';
import { findButton, pressButton, queryButton } from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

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

describe('Movie Detail', () => {
  it('displays the synopsis, rating, running time and cast from TMDB', async () => {
    await openTmdbMovie();

    expect(await screen.findByText('A recordist follows one whale.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 8.2 out of 10')).toBeOnTheScreen();
    expect(screen.getByText(/2023 · 1 h 24 min$/)).toBeOnTheScreen();
    expect(screen.getByText('Defne Aksoylu')).toBeOnTheScreen();
  });

  it('opens the trailer in the browser from its only entry', async () => {
    await openTmdbMovie();

    await pressButton(/^Trailer/);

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
    await updateCategories(storage, playlistId, ['movie;Thriller'], {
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

  it('displays no title-only match until the provider has responded', async () => {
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

  it('does not send TMDB the title of a movie that an adult category lists too', async () => {
    const url = 'http://tv.example/movie/midnight.mp4';
    const entries = ['Popular', 'XXX'].map((group) => ({ name: 'Midnight (2021)', group, url }));
    const installation = await installPlaylist(serveBody(formatPlaylist(entries)));

    await openDetails(installation, 'movie', 'Midnight');

    await screen.findByText(/Popular/);
    await act(() => setTimeout(10));
    expect(installation.services.tmdb.searchTitles).not.toHaveBeenCalled();
  });

  it('expands a long synopsis', async () => {
    await render(
      <TranslatorContext value={createTranslator('en')}>
        <Synopsis text="A recordist follows one whale." collapsedLength={15} />
      </TranslatorContext>
    );

    await pressButton('A recordist… More');

    expect(screen.getByText('A recordist follows one whale. Less')).toBeOnTheScreen();
  });
});
