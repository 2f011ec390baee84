import { fireEvent, screen } from '@testing-library/react-native';

import { updateCategories } from '~/parental/categories';

import { advanceTimeouts, fakeTimeouts } from '../../fakeTimeouts';
import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { findButton, pressButton, queryButton, typeText } from '../../userActions';

const ENTRIES = [
  { name: 'Harborview TV', group: 'News' },
  { name: 'Midnight Chess', group: 'Adult 18+' },
  { name: 'Harbor Nocturne', kind: 'movie' },
  { name: 'Deep Hush', kind: 'movie' },
  { name: 'Harbor Crossing S01E01', kind: 'series' },
];

const serveEntries = (entries = ENTRIES) => serveBody(formatPlaylist(entries));

describe('search', () => {
  it('filters the list 250 ms after the last keystroke', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveEntries([{ name: 'Kuzey' }]) });
    await findButton('Kuzey');
    fakeTimeouts();

    for (const text of ['v', 'vo']) {
      await fireEvent.changeText(screen.getByRole('searchbox'), text);
      await advanceTimeouts(249);
    }
    expect(queryButton('Kuzey')).toBeOnTheScreen();

    await advanceTimeouts(1);
    expect(queryButton('Kuzey')).toBeNull();
  });

  it('fills the grid again after a query without results', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveEntries(), initialUrl: '/movies' });
    await typeText('Search movies', 'xyz');
    await screen.findByText('No results');

    await typeText('Search movies', 'noc');

    expect(await findButton('Harbor Nocturne')).toBeOnTheScreen();
    expect(queryButton(/^Deep Hush/)).toBeNull();
  });

  it("searches channels, movies and series for a tab's query", async () => {
    await renderAppWithPlaylist({ playlistUrl: serveEntries() });
    await typeText('Search 2 channels', 'harbor');

    await pressButton('Search everywhere for “harbor”');

    expect(await findButton(/^Harbor Nocturne/)).toBeOnTheScreen();
    expect(queryButton(/^Harborview TV/)).toBeOnTheScreen();
    expect(queryButton(/^Harbor Crossing/)).toBeOnTheScreen();
  });

  it('lists every match of a kind from its heading', async () => {
    const entries = [1, 2, 3, 4].map((number) => ({ name: `Volta ${number}` }));
    const playlistUrl = serveEntries(entries);
    await renderAppWithPlaylist({ playlistUrl, initialUrl: '/search?query=volta' });

    await pressButton('Show 4 channels');

    expect(await findButton('Volta 4')).toBeOnTheScreen();
  });

  it('omits a hidden category', async () => {
    const { services, storage, playlistId } = await installPlaylist(serveEntries());
    await updateCategories(storage, playlistId, ['live;News'], {
      hidden: true,
    });

    await renderApp({ services, initialUrl: '/search?query=harborview' });

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
