import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import range from 'lodash/range';

import * as pagedListModule from '~/components/common/PagedList';
import * as itemPagesModule from '~/db/catalog/itemPages';
import { PAGE_SIZE } from '~/db/paging';
import { updatePlaylist } from '~/db/user/playlists';

import { formatPlaylist } from '../../formatPlaylist';
import { advanceClock, openItem, waitForConnection } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { setAppState } from '../../setAppState';
import { serveBody } from '../../testProvider';
import { findButton, navigateTo } from '../../userActions';

const ROW_HEIGHT = 76;
const VIEWPORT = { width: 390, height: 844 };

const SMALL_LIBRARY = [
  { name: 'Kuzey News' },
  { name: 'Deep Hush', kind: 'movie' },
  { name: 'Ninety Pines S01E01', kind: 'series' },
];
const MANY_CHANNELS = range(6060).map((index) => ({ name: `Channel ${index + 1}` }));

const serveEntries = (entries) => serveBody(formatPlaylist(entries), '/counts.m3u');
const getLoadedRowCount = () => pagedListModule.PagedList.mock.lastCall[0].pages.items.length;

async function renderLibrary(entries) {
  const installation = await installPlaylist(serveEntries(entries));
  const listItemPage = jest.spyOn(itemPagesModule, 'listItemPage');
  jest.spyOn(pagedListModule, 'PagedList');
  await renderApp(installation);
  await findButton(entries[0].name);
  return { ...installation, listItemPage };
}

function listQueriedPageKinds({ listItemPage }) {
  return listItemPage.mock.calls.map(([, filter]) => filter.kind);
}

async function startBackgroundRefresh({ storage, playlistId }, entries) {
  serveEntries(entries);
  await updatePlaylist(storage.userDatabase, playlistId, { lastRefreshedAt: '2020-01-01' });
  await setAppState('background');
  await setAppState('active');
}

async function loadPages(pageCount) {
  const { loadNextPage } = pagedListModule.PagedList.mock.lastCall[0].pages;
  for (let loadedCount = getLoadedRowCount() / PAGE_SIZE; loadedCount < pageCount; loadedCount++) {
    loadNextPage();
    await waitForImmediate();
  }
  await waitFor(() => expect(getLoadedRowCount()).toBe(pageCount * PAGE_SIZE));
}

describe('a tab that is not focused', () => {
  it('reads no page at launch', async () => {
    const app = await renderLibrary(SMALL_LIBRARY);

    expect(listQueriedPageKinds(app)).toEqual(['live']);
  });

  it('reads no page after a refresh', async () => {
    const app = await renderLibrary(SMALL_LIBRARY);
    await navigateTo('/movies');
    await findButton(/^Deep Hush/);
    app.listItemPage.mockClear();

    await startBackgroundRefresh(app, [...SMALL_LIBRARY, { name: 'Polar Static', kind: 'movie' }]);
    await screen.findAllByRole('button', { name: /^Polar Static/ });

    expect(listQueriedPageKinds(app)).toEqual(['movie']);
  });
});

describe('a list', () => {
  it('reads no catalog page after saving a position', async () => {
    const app = await renderLibrary(SMALL_LIBRARY);
    await navigateTo('/movies');
    await findButton(/^Deep Hush/);
    await navigateTo('/');
    const player = await openItem(app, 'movie', 'Deep Hush');
    await waitForConnection(player, 1);
    await player.startStream(3600);
    app.listItemPage.mockClear();

    advanceClock(10_000);
    await player.emitProgress(3590, 3600);
    await act(() => router.back());
    await navigateTo('/movies');
    await findButton(/^Deep Hush.*Watched/);

    expect(listQueriedPageKinds(app)).toEqual([]);
  });
});

describe('a list with 6,000 loaded rows', () => {
  async function renderLongList() {
    const app = await renderLibrary(MANY_CHANNELS);
    await loadPages(100);
    return app;
  }

  /** Puts the row at the bottom of the viewport, and resolves when it is displayed. */
  async function scrollToRow(rowNumber) {
    const [list] = screen.container.queryAll(
      ({ type, props }) => type === 'RCTScrollView' && !props.horizontal
    );
    await fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: rowNumber * ROW_HEIGHT - VIEWPORT.height },
        contentSize: { width: VIEWPORT.width, height: getLoadedRowCount() * ROW_HEIGHT },
        layoutMeasurement: VIEWPORT,
      },
    });
    return screen.findByText(`Channel ${rowNumber}`);
  }

  /** Resolves when the list has begun to read its pages from the new catalog. */
  async function pauseReloadAfterRefresh(app) {
    let resumeReload;
    app.listItemPage.mockImplementationOnce(async (...inputs) => {
      await new Promise((resolve) => (resumeReload = resolve));
      return app.listItemPage(...inputs);
    });
    await startBackgroundRefresh(app, MANY_CHANNELS);
    await waitFor(() => expect(resumeReload).toBeDefined());
    return resumeReload;
  }

  it('has fewer than 60 mounted after scrolling through them', async () => {
    await renderLongList();

    for (const rowNumber of range(1000, 6001, 1000)) await scrollToRow(rowNumber);

    const mountedRows = screen.getAllByText(/^Channel \d/, { includeHiddenElements: true });
    expect(mountedRows.length).toBeLessThan(60);
  });

  it('scrolls while it reads them again after a refresh', async () => {
    await pauseReloadAfterRefresh(await renderLongList());

    expect(await scrollToRow(3000)).toBeOnTheScreen();
  });

  it('loads the next page when its end was reached during that read', async () => {
    const resumeReload = await pauseReloadAfterRefresh(await renderLongList());

    await scrollToRow(6000);
    resumeReload();

    await waitFor(() => expect(getLoadedRowCount()).toBe(6060));
  });
});
