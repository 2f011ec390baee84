import { act, screen, waitFor } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import * as categoriesModule from '~/db/catalog/categories';
import * as itemPagesModule from '~/db/catalog/itemPages';
import { importPlaylist } from '~/importer/importPlaylist';

import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist } from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
  typeText,
} from '../../userActions';

describe('category picker', () => {
  beforeEach(async () => {
    const entries = [
      { name: 'Channel 1', group: 'DE | Sport' },
      { name: 'Channel 2', group: 'DE | Kinder' },
      { name: 'Channel 3', group: 'TR | Deniz' },
    ];
    await renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist(entries)) });
    await pressButton('Categories');
  });

  it('filters the list by the chosen category', async () => {
    await typeText('Find a category', 'DENİZ');

    await selectOption('TR · Deniz · 1');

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
    await findButton('Hide TR · Deniz');
    const listItemPage = jest.spyOn(itemPagesModule, 'listItemPage');

    await pressButton('Hide TR · Deniz');
    await findButton('Show TR · Deniz');

    expect(listItemPage).not.toHaveBeenCalled();
  });

  it('moves a pinned category to the first chip', async () => {
    await pressButton('Edit');

    await pressButton('Pin TR · Deniz');
    await pressButton('Close');

    await waitFor(() =>
      expect(listButtonLabels(/^(TR|DE) /)).toEqual(['TR · Deniz', 'DE · Sport', 'DE · Kinder'])
    );
  });
});

it('selects the same category after a relaunch and a refresh that renames it', async () => {
  const serveGroups = (...groups) =>
    serveBody(formatPlaylist(groups.map((group) => ({ name: 'Kuzey', group }))), '/groups.m3u');
  const { services, storage, playlistId } = await installPlaylist(serveGroups('News', 'Sports'));
  await renderApp({ services });
  await pressButton('Sports');
  await screen.unmount();
  serveGroups('TR | SPORTS', 'TR | NEWS');
  await importPlaylist(storage, playlistId);

  await renderApp({ services });

  expect(await findButton('SPORTS')).toBeSelected();
});

describe('moving categories of an M3U playlist', () => {
  beforeEach(async () => {
    const { services } = await installLockedPlaylist([
      { name: 'Kuzey News', group: 'News' },
      { name: 'Deep Hush', group: 'Arşiv A' },
      { name: 'Quince Summer', group: 'Arşiv B' },
      { name: 'Midnight Chess', group: 'XXX' },
    ]);
    await renderApp({ services });
    await pressButton('Categories');
    await pressButton('Edit');
  });

  it('lists those that match the filter under Movies', async () => {
    await typeText('Find a category', 'arsiv');

    await pressButton('Move all 2 to Movies');
    await waitFor(() => expect(listButtonLabels(/^(Kuzey|Deep)/)).toEqual(['Kuzey News']));
    await navigateTo('/movies');

    await findButton(/^Deep Hush/);
    expect(await findButton(/^Quince Summer/)).toBeOnTheScreen();
  });

  it('needs the PIN for a locked category, even during an unlock', async () => {
    await act(() => lockPolicy.startUnlock());

    await pressButton('Move XXX to Movies');

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('category picker after a failed read', () => {
  it('lists the categories on Retry', async () => {
    const listCategories = jest.spyOn(categoriesModule, 'listCategories');
    const { services } = await installPlaylist(serveBody(formatPlaylist([{ name: 'Kuzey' }])));
    listCategories.mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp({ services, initialUrl: '/sheets/categories?kind=live' });
    await findButton('Retry');
    listCategories.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: 'General · 1' })).toBeOnTheScreen();
  });
});

describe('a locked category that was opened with the PIN', () => {
  beforeEach(async () => {
    const { services } = await installLockedPlaylist([
      { name: 'Harborview TV', group: 'News' },
      { name: 'Midnight Chess', group: 'Adult 18+' },
    ]);
    await renderApp({ services });
    await pressButton('Adult 18+ · Locked');
    await enterPin();
    await findButton(/^Midnight Chess/);
  });

  it('closes when the lock returns', async () => {
    await act(() => lockPolicy.endUnlock());

    expect(queryButton(/^Midnight Chess/)).toBeNull();
    expect(await findButton('All')).toBeSelected();
  });

  it('stays closed after the next unlock', async () => {
    await act(() => lockPolicy.endUnlock());
    await act(() => lockPolicy.startUnlock());

    expect(await findButton('All')).toBeSelected();
  });
});
