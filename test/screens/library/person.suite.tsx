import { act, screen } from '@testing-library/react-native';

import { updateCategories } from '~/parental/categories';

import { openDetails } from './openDetails';
import { formatPlaylist } from '../../formatPlaylist';
import { listLockedContent } from '../../lockedLibrary';
import { enableParentalControls } from '../../parentalActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { findButton, pressButton } from '../../userActions';

/** TMDB lists each of these titles, and Shallow Noise, for one person. */
async function installTitles({ midnightGroup } = {}) {
  const entries = [
    { name: 'Deep Hush', kind: 'movie' },
    { name: 'Ninety Pines S01E01', kind: 'series' },
    ...(midnightGroup ? [{ name: 'Midnight Film', kind: 'movie', group: midnightGroup }] : []),
  ];
  const installation = await installPlaylist(serveBody(formatPlaylist(entries)));
  const { addTitle } = installation.services.tmdb;
  addTitle('movie', { id: 1, title: 'Shallow Noise', voteCount: 900 });
  addTitle('movie', { id: 2, title: 'Deep Hush', cast: [{ id: 7, name: 'Defne Aksoylu' }] });
  addTitle('tv', { id: 2, title: 'Ninety Pines', voteCount: 500 });
  if (midnightGroup) addTitle('movie', { id: 3, title: 'Midnight Film' });
  return installation;
}

const openPerson = ({ services }) =>
  renderApp({ services, initialUrl: '/person-detail?personId=7' });

describe("A cast member's page", () => {
  it('lists the titles in the library first, each section by votes', async () => {
    await openDetails(await installTitles(), 'movie', 'Deep Hush');

    await pressButton('Defne Aksoylu');

    await screen.findByRole('heading', { name: 'Other Titles' });
    const cards = screen.getAllByLabelText(/^(Deep|Ninety|Shallow)/);
    expect(cards.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Ninety Pines · 1 season',
      'Deep Hush',
      'Shallow Noise · Unavailable',
    ]);
  });

  it('omits a locked title', async () => {
    const installation = await installTitles({ midnightGroup: 'Horror' });
    const { storage, playlistId, services } = installation;
    await updateCategories(storage, playlistId, ['movie;Horror'], { locked: true });
    await enableParentalControls(services);

    await openPerson(installation);

    await findButton('Deep Hush');
    expect(listLockedContent()).toEqual([]);
  });

  it('omits a title of an adult category, even without parental controls', async () => {
    await openPerson(await installTitles({ midnightGroup: 'XXX' }));

    await findButton('Deep Hush');
    expect(listLockedContent()).toEqual([]);
  });

  it('loads the titles on Retry after a failure', async () => {
    const installation = await installTitles();
    installation.services.tmdb.getPerson.mockRejectedValueOnce(new Error('timeout'));
    await openPerson(installation);

    await pressButton('Retry');

    expect(await findButton('Deep Hush')).toBeOnTheScreen();
  });

  it('loads the titles when the connection returns', async () => {
    const installation = await installTitles();
    const { tmdb, connectivity } = installation.services;
    connectivity.setState({ isConnected: false });
    tmdb.getPerson.mockRejectedValueOnce(new Error('offline'));
    await openPerson(installation);
    await screen.findByText('Titles need a connection');

    await act(() => connectivity.setState({ isConnected: true }));

    expect(await findButton('Deep Hush')).toBeOnTheScreen();
  });
});
