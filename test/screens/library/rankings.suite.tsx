import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { updateCategories } from '~/parental/categories';
import { hidesWatched$ } from '~/store/store-browsing';

import { formatPlaylist } from '../../formatPlaylist';
import { serveRows } from '../../importApiRows';
import { listLockedContent } from '../../lockedLibrary';
import { enableParentalControls } from '../../parentalActions';
import { installApiPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { leaveAppAndReturn } from '../../setAppState';
import { findByTitle } from '../../subscription';
import { serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  pressButton,
  queryButton,
  selectOption,
} from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

const MOVIES = [
  { id: 1, name: 'Film Amber', rating: '7.2', added: '1700000100' },
  { id: 2, name: 'Film Cedar', rating: '8.64', added: '1700000200' },
];

async function installMovies(movies = MOVIES) {
  serveRows(movies.map((movie) => ({ ...movie, kind: 'movie' })));
  return installApiPlaylist();
}

const openMovies = ({ services }) => renderApp({ services, initialUrl: '/movies' });

describe('Recently Added and Top Rated', () => {
  it('are absent without dates and ratings', async () => {
    await renderAppWithPlaylist({ initialUrl: '/movies' });
    await findButton(/^Deep Hush/);

    expect(listButtonLabels(/Recently Added|Top Rated/)).toEqual([]);
  });

  it('list no adult title, even without parental controls', async () => {
    const adultMovie = { id: 3, name: 'Film Midnight', group: 'XXX', rating: '9' };
    await openMovies(await installMovies([...MOVIES, adultMovie]));
    await findButton('Top Rated');

    expect(listButtonLabels(/ · Rated/)).toEqual([
      'Film Cedar · Rated 8.6 out of 10',
      'Film Amber · Rated 7.2 out of 10',
    ]);
  });

  it.each(['/movies', '/ranking?sortOrder=added', '/ranking?sortOrder=rating'])(
    'omit a locked title at %s when the unlock ends',
    async (initialUrl) => {
      const { services, storage, playlistId } = await installMovies([
        ...MOVIES,
        { id: 3, name: 'Film Midnight', group: 'Horror', rating: '9', added: '1700000300' },
      ]);
      const { categoryId } = await findByTitle(storage, playlistId, 'movie', 'Film Midnight');
      await updateCategories(storage, playlistId, [categoryId], { locked: true });
      await enableParentalControls(services);
      lockPolicy.startUnlock();
      await renderApp({ services, initialUrl });
      await screen.findAllByLabelText(/^Film Midnight/);

      await leaveAppAndReturn();

      await screen.findAllByLabelText(
        initialUrl === '/movies' ? /^Film Cedar · Rated/ : /^Film Cedar/
      );
      expect(listLockedContent()).toEqual([]);
    }
  );

  it('open their whole list from the heading', async () => {
    await openMovies(await installMovies());

    await pressButton('Recently Added');

    await screen.findByRole('heading', { name: 'Recently Added' });
    await waitFor(() => expect(listButtonLabels(/^Film/)).toEqual(['Film Cedar', 'Film Amber']));
  });

  it('disappear under a sort order', async () => {
    await openMovies(await installMovies());
    await findButton('Top Rated');

    await pressButton('Sort · Provider order');
    await selectOption('Recently added');

    await findButton('Sort · Recently added');
    expect(queryButton('Top Rated')).toBeNull();
  });
});

describe('Unwatched only', () => {
  it('omits watched titles from the grid and its count', async () => {
    const installation = await installMovies();
    await (await openWatchHistory(installation)).playMovie('Film Amber');
    await openMovies(installation);

    await pressButton('Sort · Provider order');
    await fireEvent(await screen.findByLabelText('Unwatched only'), 'valueChange', true);
    await screen.findByText('1 of 2 movies');
    await pressButton('Close');

    await waitFor(() => expect(listButtonLabels(/^Film/)).toEqual(['Film Cedar']));
  });

  it('omits a series once its episodes are marked as watched', async () => {
    hidesWatched$.series.set(true);
    const entries = ['Show Amber S01E01', 'Show Cedar S01E01'].map((name) => ({
      name,
      kind: 'series',
    }));
    await renderAppWithPlaylist({
      playlistUrl: serveBody(formatPlaylist(entries)),
      initialUrl: '/series',
    });

    await pressButton(/^Show Amber/);
    await pressButton('Season options');
    await pressButton('Mark season watched');
    await screen.findByText('1 of 1 watched');
    await pressButton('Back');

    await waitFor(() => expect(listButtonLabels(/^Show/)).toEqual(['Show Cedar · 1 season']));
  });

  it('offers the watched titles when no other is left', async () => {
    const installation = await installMovies(MOVIES.slice(0, 1));
    await (await openWatchHistory(installation)).playMovie('Film Amber');
    hidesWatched$.movie.set(true);
    await openMovies(installation);

    await pressButton('Show watched titles');

    expect(await findButton('Sort · Provider order')).toBeOnTheScreen();
  });
});
