import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateCategories } from '~/parental/categories';

import { advanceTimeouts, fakeTimeouts } from '../../fakeTimeouts';
import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { addFavoriteByTitle } from '../../subscription';
import { serveBody } from '../../testProvider';
import { addM3uPlaylist } from '../../testStorage';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
  waitForToast,
} from '../../userActions';
import { addFavoriteVersions, listFavoriteNames } from '../../viewerLibrary';

function servePlaylist() {
  return serveBody(
    formatPlaylist([
      { name: 'Kuzey News', group: 'News' },
      { name: 'Deep Hush', kind: 'movie' },
      { name: 'Harbor Crossing S01E02', kind: 'series', url: 'http://tv.example/series/7.mp4' },
    ])
  );
}

async function openFavorites(subTabName) {
  await navigateTo('/favorites');
  await selectOption(subTabName);
}

async function switchPlaylist(name) {
  await navigateTo('/playlists');
  await selectOption(name);
  await pressButton('Back');
}

describe('Favorites', () => {
  it('acceptance check 4: a favorite of playlist A is absent in B, and returns with A', async () => {
    const { services, storage } = await installPlaylist(servePlaylist());
    await addM3uPlaylist(storage, servePlaylist(), 'Travel');
    await renderApp({ services, initialUrl: '/movies' });
    await pressButton(/^Deep Hush/);
    await pressButton('Add to Favorites');
    await pressButton('Back');

    await switchPlaylist(/^Travel/);
    await openFavorites('Movies');
    expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();

    await switchPlaylist(/^Home/);
    await openFavorites('Movies');
    expect(await findButton('Remove Deep Hush from Favorites')).toBeOnTheScreen();
  });

  it('acceptance check 5: tapping the remove button of the only favorite removes its card', async () => {
    const { services, storage, playlistId } = await installPlaylist(servePlaylist());
    await addFavoriteByTitle(storage, playlistId, 'movie', 'Deep Hush');
    await renderApp({ services, initialUrl: '/favorites' });
    await selectOption('Movies');

    await pressButton('Remove Deep Hush from Favorites');

    expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
    expect(queryButton(/Deep Hush/)).toBeNull();
  });

  describe('with three channels', () => {
    const REMOVE_BUTTON_PATTERN = /^Remove .* from Favorites$/;
    const NAMES = ['Kuzey', 'Volta', 'Yaban'];

    let installation;

    /** Passes the fade, and then the time in which a second tap is ignored. */
    async function finishRemoval() {
      for (const durationMs of [200, 400]) await advanceTimeouts(durationMs);
      jest.useRealTimers();
      await findButton('Undo');
    }

    const listNames = () =>
      listButtonLabels(REMOVE_BUTTON_PATTERN).map((label) => label.split(' ')[1]);

    beforeEach(async () => {
      installation = await installPlaylist(
        serveBody(formatPlaylist(NAMES.map((name) => ({ name }))))
      );
      await addFavoriteVersions(installation, NAMES);
      await renderApp({ services: installation.services, initialUrl: '/favorites' });
      await findButton('Remove Kuzey from Favorites');
      fakeTimeouts();
    });

    it('ignores a tap on the next remove button 320 ms after a removal', async () => {
      await pressButton('Remove Kuzey from Favorites');
      await advanceTimeouts(320);

      await fireEvent.press(queryButton('Remove Volta from Favorites'));

      await finishRemoval();
      expect(await listFavoriteNames(installation)).toEqual(['Volta', 'Yaban']);
    });

    it('returns a removed channel to its position with Undo', async () => {
      await pressButton('Remove Volta from Favorites');
      await finishRemoval();

      await pressButton('Undo');

      await waitFor(() => expect(listNames()).toEqual(NAMES));
    });
  });

  it('adds a long-pressed channel to a Favorites tab that was already open', async () => {
    await renderAppWithPlaylist({ playlistUrl: servePlaylist(), initialUrl: '/favorites' });
    await pressButton('Browse channels');

    await fireEvent(await findButton(/^Kuzey News/), 'longPress');
    await navigateTo('/favorites');

    expect(await findButton('Remove Kuzey News from Favorites')).toBeOnTheScreen();
  });

  it('reports a failed save, and reverts the favorite', async () => {
    const { storage } = await renderAppWithPlaylist({ playlistUrl: servePlaylist() });
    const row = await findButton(/^Kuzey News/);
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON favorites BEGIN SELECT RAISE(FAIL, 'disk full'); END"
    );

    await fireEvent(row, 'longPress');

    await waitForToast('Could not update Favorites');
    await waitFor(() => expect(queryButton(/^Kuzey News · Favorite/)).not.toBeOnTheScreen());
  });

  it('plays a favorite episode from the Series sub-tab', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: servePlaylist(),
      initialUrl: '/series',
    });
    await pressButton(/^Harbor Crossing/);
    await fireEvent(await findButton(/^(?:2\. |Episode 2 )/), 'accessibilityAction', {
      nativeEvent: { actionName: 'favorites.add' },
    });
    await pressButton('Back');
    await openFavorites('Series');

    await pressButton('Harbor Crossing · S1 E2');

    await waitFor(() =>
      expect(services.player.props?.source.uri).toBe('http://tv.example/series/7.mp4')
    );
  });

  it('lists a favorite whose category is hidden', async () => {
    const { services, storage, playlistId } = await installPlaylist(servePlaylist());
    await addFavoriteByTitle(storage, playlistId, 'live', 'Kuzey News');
    await updateCategories(storage, playlistId, ['live;News'], {
      hidden: true,
    });

    await renderApp({ services, initialUrl: '/favorites' });

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });
});
