import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { items } from '~/db/catalog/schema';
import { SubtitleError } from '~/services/subtitles';

import {
  FIRST_RESULT,
  installTitles,
  MOVIE_TITLE,
  openPanel,
  renderPanel,
  spendDownloads,
} from './subtitleActions';
import { playEpisode, playItem, waitForConnection } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { findButton, pressButton, queryButton, selectOption, typeText } from '../../userActions';

async function setProviderTmdbId({ storage, playlistId }, tmdbId) {
  const catalog = await storage.catalogs.getDatabase(playlistId);
  await catalog.update(items).set({ tmdbId });
}

function expectLastSearch(client, expectedFields) {
  return waitFor(() =>
    expect(client.searchSubtitles.mock.lastCall?.[0]).toMatchObject(expectedFields)
  );
}

describe('a subtitle search', () => {
  it('acceptance check 9: with 5 downloads used, Download is disabled and "0 of 5 left" is displayed', async () => {
    const { client } = await openPanel(spendDownloads);

    expect(await screen.findByText('0 of 5 left')).toBeOnTheScreen();
    expect(await findButton('Download')).toBeDisabled();
    expect(client.searchSubtitles).not.toHaveBeenCalled();
  });

  it('acceptance check 10: the alternate engine continues at 12:00', async () => {
    const { player } = await openPanel();

    await waitForConnection(player, 2);

    expect(player.connections).toMatchObject([
      { engine: 'native' },
      { engine: 'alt', startPositionSec: 720 },
    ]);
  });

  it("uses the series' TMDB id with the season and episode numbers", async () => {
    const installation = await installTitles();
    await renderApp(installation);
    installation.services.tmdb.addTitle('tv', { id: 456, title: 'Harbor Crossing', year: 2023 });
    await playEpisode(installation, 'Harbor Crossing', { season: 1, number: 3, durationSec: 2700 });

    await pressButton('Subtitles');
    await pressButton('Search online subtitles');

    expect(await screen.findByText('Detected · Season 1, Episode 3')).toBeOnTheScreen();
    await expectLastSearch(installation.services.subtitles, {
      title: 'Harbor Crossing',
      tmdbId: 456,
      episode: { season: 1, number: 3 },
    });
  });

  it("never sends a provider's TMDB id that belongs to another movie", async () => {
    const { client } = await renderPanel(async (installation) => {
      await setProviderTmdbId(installation, 77);
      installation.services.tmdb.addTitle('movie', { id: 77, title: 'Deep Hush', year: 1998 });
    });

    await findButton(FIRST_RESULT);

    expect(client.searchSubtitles.mock.calls.map(([query]) => query.tmdbId)).toEqual([null]);
  });

  it("uses the provider's TMDB id without a TMDB key", async () => {
    const { client } = await renderPanel(async (installation) => {
      await setProviderTmdbId(installation, 77);
      installation.services.tmdb = null;
    });

    await expectLastSearch(client, { tmdbId: 77 });
  });

  it('drops the TMDB id when the viewer corrects the title', async () => {
    const { client } = await renderPanel(({ services }) =>
      services.tmdb.addTitle('movie', { id: 123, title: MOVIE_TITLE, year: 2025 })
    );
    await expectLastSearch(client, { title: MOVIE_TITLE, tmdbId: 123 });

    await pressButton('Correct the title');
    await typeText('Movie or series title', ' Night Harbor ');
    await pressButton('Search');

    await expectLastSearch(client, { title: 'Night Harbor', tmdbId: null });
  });

  it('persists the chosen language', async () => {
    await renderPanel();
    await pressButton('Language');
    await selectOption('German');
    await screen.unmount();

    const { client } = await renderPanel();

    await expectLastSearch(client, { language: 'de' });
  });

  if (Platform.OS === 'android')
    it('returns from the language list to the results on the back button', async () => {
      await openPanel();
      await pressButton('Language');

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await findButton(FIRST_RESULT)).toBeOnTheScreen();
    });

  it('appends the next page at the end of the list', async () => {
    await renderPanel(({ services }) =>
      services.subtitles.searchSubtitles.mockImplementation(async ({ page }) => ({
        results: [{ fileId: page, releaseName: `Page.${page}`, downloadCount: 1200 }],
        totalCount: 2,
        pageCount: 2,
      }))
    );

    expect(await findButton('Page.2, 1,200 downloads')).toBeOnTheScreen();
    expect(queryButton(/^Page\.1/)).toBeOnTheScreen();
  });

  it('offers Retry when the service is unreachable', async () => {
    await renderPanel(({ services }) =>
      services.subtitles.searchSubtitles.mockRejectedValueOnce(new SubtitleError('unreachable'))
    );
    await screen.findByText(/^OpenSubtitles could not be reached/);

    await pressButton('Retry');

    expect(await findButton(FIRST_RESULT)).toBeOnTheScreen();
  });

  it('is hidden in a build without an application key', async () => {
    const installation = await installTitles();
    await renderApp({ services: { ...installation.services, subtitles: null } });

    await playItem(installation, 'movie', MOVIE_TITLE, 5400);

    await findButton('Subtitles');
    expect(queryButton('Search online subtitles')).toBeNull();
  });
});
