import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as pagedListModule from '~/components/common/PagedList';
import * as itemPagesModule from '~/db/catalog/itemPages';
import { updateCategoryPreferences } from '~/db/user/categoryPreferences';
import { saveProgress } from '~/playback/resume';
import { isUnlocked$ } from '~/store/store-lock';

import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls, enterPin } from '../parentalActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { serveBody } from '../testProvider';
import { findButton, pressButton, queryButton, selectOption, typeText } from '../userActions';

const ENTRIES = [
  { name: 'Harborview TV', group: 'News' },
  { name: 'Midnight Chess', group: 'Adult 18+' },
  { name: 'Harbor Nocturne', kind: 'movie' },
  { name: 'Deep Hush', kind: 'movie' },
  { name: 'Harbor Crossing S01E01', kind: 'series' },
];

const serveEntries = (entries = ENTRIES) => serveBody(formatPlaylist(entries));

function listButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

describe('search', () => {
  afterEach(() => jest.useRealTimers());

  it('re-renders no list until 250 ms after the last keystroke', async () => {
    const renderList = jest.spyOn(pagedListModule, 'PagedList');
    await renderAppWithPlaylist({ playlistUrl: serveEntries([{ name: 'Kuzey' }]) });
    await findButton('Kuzey');
    renderList.mockClear();
    jest.useFakeTimers();

    for (const text of ['v', 'vo']) {
      await fireEvent.changeText(screen.getByRole('searchbox'), text);
      await act(() => jest.advanceTimersByTime(249));
    }
    expect(renderList).not.toHaveBeenCalled();
    expect(queryButton('Kuzey')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTime(1));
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
    await updateCategoryPreferences(storage.userDatabase, playlistId, ['live;News'], {
      hidden: true,
    });

    await renderApp({ services, initialUrl: '/search?query=harborview' });

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});

describe('category picker', () => {
  beforeEach(async () => {
    const entries = [
      { name: 'Channel 1', group: 'DE | Sport' },
      { name: 'Channel 2', group: 'DE | Kinder' },
      { name: 'Channel 3', group: 'TR | Deniz' },
    ];
    await renderAppWithPlaylist({ playlistUrl: serveEntries(entries) });
    await pressButton('Categories');
  });

  it('filters the list by the chosen category', async () => {
    await typeText('Find a category', 'DENİZ');

    await selectOption('TR | Deniz · 1');

    await waitFor(() => expect(listButtonLabels(/^Channel/)).toEqual(['Channel 3']));
  });

  it('hides every category that matches the filter in one action', async () => {
    await pressButton('Edit');
    await typeText('Find a category', 'DE |');

    await pressButton('Hide all 2');
    await pressButton('Close');

    await waitFor(() => expect(listButtonLabels(/^Channel/)).toEqual(['Channel 3']));
  });

  it('shows every category that matches the filter in one action', async () => {
    await pressButton('Edit');
    await pressButton('Hide all 3');
    await typeText('Find a category', 'DE |');

    await pressButton('Show all 2');
    await pressButton('Close');

    await waitFor(() => expect(listButtonLabels(/^Channel/)).toEqual(['Channel 1', 'Channel 2']));
  });

  it('reads no page for the tab that it covers', async () => {
    await pressButton('Edit');
    await findButton('Hide TR | Deniz');
    const listItemPage = jest.spyOn(itemPagesModule, 'listItemPage');

    await pressButton('Hide TR | Deniz');
    await findButton('Show TR | Deniz');

    expect(listItemPage).not.toHaveBeenCalled();
  });

  it('moves a pinned category to the first chip', async () => {
    await pressButton('Edit');

    await pressButton('Pin TR | Deniz');
    await pressButton('Close');

    await waitFor(() =>
      expect(listButtonLabels(/\|/)).toEqual(['TR | Deniz', 'DE | Sport', 'DE | Kinder'])
    );
  });
});

it('sorts the grid by the chosen order', async () => {
  const entries = ['Film B', 'Film A'].map((name) => ({ name, kind: 'movie' }));
  const playlistUrl = serveEntries(entries);
  await renderAppWithPlaylist({ playlistUrl, initialUrl: '/movies' });
  await pressButton('Sort · Provider order');

  await selectOption('Title');

  await waitFor(() => expect(listButtonLabels(/^Film/)).toEqual(['Film A', 'Film B']));
});

it('marks the poster of a watched movie', async () => {
  const { services, storage, playlistId } = await installPlaylist(serveEntries());
  const movie = { itemType: 'movie', itemId: 'movie;General;Deep Hush' };
  await saveProgress(storage.userDatabase, playlistId, movie, {
    positionSec: 99,
    durationSec: 100,
  });

  await renderApp({ services, initialUrl: '/movies' });

  expect(await findButton('Deep Hush · Watched')).toBeOnTheScreen();
});

describe('a locked category that was opened with the PIN', () => {
  beforeEach(async () => {
    const { services } = await installPlaylist(serveEntries());
    await enableParentalControls(services);
    await renderApp({ services });
    await pressButton('Adult 18+ · Locked');
    await enterPin();
    await findButton(/^Midnight Chess/);
  });

  it('closes when the lock returns', async () => {
    await act(() => isUnlocked$.set(false));

    expect(queryButton(/^Midnight Chess/)).toBeNull();
    expect(await findButton('All')).toBeSelected();
  });

  it('stays closed after the next unlock', async () => {
    await act(() => isUnlocked$.set(false));
    await act(() => isUnlocked$.set(true));

    expect(await findButton('All')).toBeSelected();
  });
});
