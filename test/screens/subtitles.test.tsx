import { readFileSync } from 'node:fs';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '~/AppProviders';
import { PlayerContext } from '~/components/player/usePlayback';
import { OnlineSubtitlesPanel } from '~/components/subtitles/OnlineSubtitlesPanel';
import { StorageContext } from '~/data/useStorage';
import { items } from '~/db/catalog/schema';
import { SUBTITLE_ACCOUNT_KEY } from '~/db/user/subtitleAccount';
import { incrementUsedDownloadCount } from '~/db/user/subtitleQuota';
import { createPlaybackStore } from '~/playback/playbackStore';
import { getQuotaDate } from '~/playback/subtitles/quota';
import { signInToSubtitles } from '~/playback/subtitles/session';
import { SubtitleError } from '~/services/subtitles';
import { subtitleStore$ } from '~/store/store-subtitles';

import { SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';
import { createSubtitleLink, FAKE_SRT } from '../fakes/createFakeSubtitleClient';
import { formatPlaylist } from '../formatPlaylist';
import {
  findItemByTitle,
  openItem,
  playEpisode,
  playItem,
  waitForConnection,
} from '../playerActions';
import { installPlaylist, renderApp } from '../renderApp';
import { serveBody } from '../testProvider';
import { findButton, pressButton, queryButton, selectOption, typeText } from '../userActions';

const MOVIE_TITLE = 'Harbor Nocturne';
const FIRST_RESULT = /^Release\.1080p\.WEB/;

function installTitles() {
  const entries = [
    { name: `${MOVIE_TITLE} (2025) [1080p]`, kind: 'movie' },
    { name: 'Harbor Crossing (2023) S01E03', kind: 'series' },
  ];
  return installPlaylist(serveBody(formatPlaylist(entries)));
}

/** Plays the movie to 12:00 and opens Online Subtitles. `prepare` receives the installation first. */
async function openPanel(prepare = () => {}) {
  const installation = await installTitles();
  await prepare(installation);
  await renderApp(installation);
  const player = await playItem(installation, 'movie', MOVIE_TITLE, 5400);
  await player.emitProgress(720, 5400);
  await pressButton('Search online subtitles');
  return { ...installation, player, client: installation.services.subtitles };
}

/** Like `openPanel`, without the Player and the other routes, which take most of a test's time. */
async function renderPanel(prepare = () => {}) {
  const installation = await installTitles();
  await prepare(installation);
  const movie = await findItemByTitle(installation, 'movie', MOVIE_TITLE);
  const PanelRoute = () => <OnlineSubtitlesPanel itemType="movie" itemId={movie.id} />;
  await render(
    <AppProviders services={installation.services}>
      <StorageContext value={installation.storage}>
        <PlayerContext value={{ store: createPlaybackStore() }}>
          <ExpoRoot context={getMockContext({ index: PanelRoute })} location="/" />
        </PlayerContext>
      </StorageContext>
    </AppProviders>
  );
  return { ...installation, client: installation.services.subtitles };
}

async function spendDownloads({ storage }, downloadCount = 5) {
  for (let count = 0; count < downloadCount; count++)
    await incrementUsedDownloadCount(storage.userDatabase, getQuotaDate(new Date()));
}

async function setProviderTmdbId({ storage, playlistId }, tmdbId) {
  const catalog = await storage.catalogs.getDatabase(playlistId);
  await catalog.update(items).set({ tmdbId });
}

async function submitLogin({ username, password }) {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
}

function expectLastSearch(client, expectedFields) {
  return waitFor(() =>
    expect(client.searchSubtitles.mock.lastCall?.[0]).toMatchObject(expectedFields)
  );
}

function expectDisplayedFile(player, expectedText) {
  return waitFor(() =>
    expect(readFileSync(new URL(player.props.subtitleUri).pathname, 'utf8')).toContain(expectedText)
  );
}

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

describe('searching', () => {
  it("uses the series' TMDB id with the season and episode numbers", async () => {
    const installation = await installTitles();
    await renderApp(installation);
    installation.services.tmdb.addTitle('tv', { id: 456, title: 'Harbor Crossing', year: 2023 });
    await playEpisode(installation, 'Harbor Crossing', { season: 1, number: 3, durationSec: 2700 });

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

  it('remembers the chosen language', async () => {
    await renderPanel();
    await pressButton('Language');
    await selectOption('German');
    await screen.unmount();

    const { client } = await renderPanel();

    await expectLastSearch(client, { language: 'de' });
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
});

describe('downloading', () => {
  it('downloads once on a double tap, and applies the file to the running stream', async () => {
    const { player, client } = await openPanel();
    const row = await findButton(FIRST_RESULT);

    await fireEvent.press(row);
    await fireEvent.press(row);

    await expectDisplayedFile(player, FAKE_SRT);
    expect(await screen.findByText('4 of 5 left')).toBeOnTheScreen();
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it('displays a 429 and leaves the count unchanged', async () => {
    const { client } = await renderPanel();
    client.requestLink.mockRejectedValue(new SubtitleError('rate-limited'));

    await pressButton(FIRST_RESULT);

    expect(await screen.findByText(/too many requests/)).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
  });

  it('reuses the link after a failed transfer of the last download', async () => {
    const { services, client } = await renderPanel((installation) =>
      spendDownloads(installation, 4)
    );
    jest.spyOn(services.files, 'downloadFile').mockRejectedValueOnce(new Error('ECONNRESET'));
    await pressButton(FIRST_RESULT);
    await screen.findByText(/^OpenSubtitles could not be reached/);

    await pressButton(FIRST_RESULT);

    await findButton(/Applied$/);
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it('resumes with the shifted file, without contacting the service', async () => {
    const installation = await openPanel();
    const { player, client } = installation;
    await pressButton(FIRST_RESULT);
    await pressButton('Show subtitles 0.5 seconds later');
    await expectDisplayedFile(player, '00:12:00,500');
    await act(() => router.back());

    await openItem(installation, 'movie', MOVIE_TITLE);

    expect(await waitForConnection(player, 3)).toMatchObject({ engine: 'alt' });
    await expectDisplayedFile(player, '00:12:00,500');
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it('removes the file from the stream when the viewer chooses Off', async () => {
    const { player } = await openPanel();
    await pressButton(FIRST_RESULT);
    await expectDisplayedFile(player, FAKE_SRT);
    await pressButton('Close');
    await pressButton('Subtitles');

    await fireEvent.press(await screen.findByRole('radio', { name: 'Off', checked: false }));

    await waitFor(() => expect(player.props.subtitleUri).toBeNull());
  });

  it('repairs the letters of a file from a Turkish search', async () => {
    subtitleStore$.language.set('tr');
    const { services, client } = await renderPanel();
    const writeText = jest.spyOn(services.files, 'writeText');
    client.requestLink.mockResolvedValue(createSubtitleLink(FAKE_SRT.replace('şı', 'þý')));

    await pressButton(FIRST_RESULT);

    await findButton(/Applied$/);
    expect(writeText).toHaveBeenCalledWith(expect.anything(), FAKE_SRT);
  });

  it('returns to VLC on request after a fallback to the native engine', async () => {
    const { player } = await openPanel();
    await waitForConnection(player, 2);
    await player.emitEvent({ type: 'failed' });
    await pressButton(FIRST_RESULT);

    await pressButton('Switch to VLC');

    await expectDisplayedFile(player, FAKE_SRT);
  });

  it('lists only the saved file while offline', async () => {
    const { services } = await renderPanel();
    await pressButton(FIRST_RESULT);
    await findButton(/Applied$/);

    await act(() => services.connectivity.setState({ isConnected: false }));

    expect(await findButton('Release.1080p.WEB, Applied')).toBeOnTheScreen();
    expect(queryButton(/^Release\.720p/)).toBeNull();
  });
});

describe('the account', () => {
  it('continues the search after a sign-in at the limit', async () => {
    await renderPanel(spendDownloads);
    await pressButton('Sign in');

    await submitLogin(SUBTITLE_ACCOUNT);

    expect(await screen.findByText('195 of 200 left')).toBeOnTheScreen();
    expect(await findButton(FIRST_RESULT)).toBeEnabled();
  });

  it('keeps the typed username after a wrong password', async () => {
    const { services } = await installTitles();
    await renderApp({ services, initialUrl: '/settings' });
    await pressButton('OpenSubtitles');

    await submitLogin({ username: 'deniz', password: 'wrong' });

    expect(await screen.findByText('The username or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('deniz');
  });

  it('deletes the login on sign-out', async () => {
    const { services, storage } = await installTitles();
    await signInToSubtitles({ storage, client: services.subtitles }, SUBTITLE_ACCOUNT);
    await renderApp({ services, initialUrl: '/subtitle-account' });

    await pressButton('Sign out');

    expect(await screen.findByText('5 of 5 left')).toBeOnTheScreen();
    expect(await services.secrets.getSecret(SUBTITLE_ACCOUNT_KEY)).toBeNull();
  });
});

it('hides the search in a build without an application key', async () => {
  const installation = await installTitles();
  await renderApp({ services: { ...installation.services, subtitles: null } });

  await playItem(installation, 'movie', MOVIE_TITLE, 5400);

  await findButton('Subtitles');
  expect(queryButton('Search online subtitles')).toBeNull();
});
