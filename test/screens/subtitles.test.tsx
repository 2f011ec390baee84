import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SUBTITLE_ACCOUNT_KEY } from '~/db/user/subtitleAccount';
import { incrementUsedDownloadCount } from '~/db/user/subtitleQuota';
import { getQuotaDate } from '~/playback/subtitles/quota';
import { signInToSubtitles } from '~/playback/subtitles/session';
import { SubtitleError } from '~/services/subtitles';

import { SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';
import { FAKE_SRT } from '../fakes/createFakeSubtitleClient';
import { openItem, playEpisode, playItem, waitForConnection } from '../playerActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { findButton, pressButton, queryButton, selectOption, typeText } from '../userActions';

const MOVIE_TITLE = 'Harbor Nocturne';
const FIRST_RESULT = /^Release\.1080p\.WEB/;

/** Plays a movie to 12:00 and opens Online Subtitles. `prepare` receives the installation first. */
async function openPanel(prepare = () => {}) {
  const installation = await renderAppWithPlaylist();
  await prepare(installation);
  const player = await playItem(installation, 'movie', MOVIE_TITLE, 5400);
  await player.emitProgress(720, 5400);
  await pressButton('Search online subtitles');
  return { ...installation, player, client: installation.services.subtitles };
}

async function exhaustQuota({ storage }) {
  for (let count = 0; count < 5; count++)
    await incrementUsedDownloadCount(storage.userDatabase, getQuotaDate(new Date()));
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
  const { client } = await openPanel(exhaustQuota);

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
    const installation = await renderAppWithPlaylist();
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

  it('drops the TMDB id when the viewer corrects the title', async () => {
    const { client } = await openPanel(({ services }) =>
      services.tmdb.addTitle('movie', { id: 123, title: MOVIE_TITLE, year: 2025 })
    );
    await expectLastSearch(client, { title: MOVIE_TITLE, tmdbId: 123 });

    await pressButton('Correct the title');
    await typeText('Movie or series title', ' Night Harbor ');
    await pressButton('Search');

    await expectLastSearch(client, { title: 'Night Harbor', tmdbId: null });
  });

  it('remembers the chosen language', async () => {
    const { client } = await openPanel();
    await pressButton('Language');
    await selectOption('German');

    await pressButton('Close');
    await pressButton('Search online subtitles');

    expect(await findButton('Language')).toHaveAccessibilityValue({ text: 'German' });
    await expectLastSearch(client, { language: 'de' });
  });

  it('appends the next page at the end of the list', async () => {
    await openPanel(({ services }) =>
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
    await openPanel(({ services }) =>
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
    const { client } = await openPanel();
    client.requestLink.mockRejectedValue(new SubtitleError('rate-limited'));

    await pressButton(FIRST_RESULT);

    expect(await screen.findByText(/too many requests/)).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
  });

  it('reuses the link after a failed transfer', async () => {
    const { services, player, client } = await openPanel();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValueOnce(new Error('ECONNRESET'));
    await pressButton(FIRST_RESULT);
    await screen.findByText(/^OpenSubtitles could not be reached/);

    await pressButton(FIRST_RESULT);

    await expectDisplayedFile(player, FAKE_SRT);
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

  it('lists only the saved file while offline', async () => {
    const { services } = await openPanel();
    await pressButton(FIRST_RESULT);
    await findButton(/Applied$/);

    await act(() => services.connectivity.setState({ isConnected: false }));

    expect(await findButton('Release.1080p.WEB, Applied')).toBeOnTheScreen();
    expect(queryButton(/^Release\.720p/)).toBeNull();
  });
});

describe('the account', () => {
  it('continues the search after a sign-in at the limit', async () => {
    await openPanel(exhaustQuota);
    await pressButton('Sign in');

    await submitLogin(SUBTITLE_ACCOUNT);

    expect(await screen.findByText('195 of 200 left')).toBeOnTheScreen();
    expect(await findButton(FIRST_RESULT)).toBeEnabled();
  });

  it('keeps the typed username after a wrong password', async () => {
    await renderAppWithPlaylist({ initialUrl: '/settings' });
    await pressButton('OpenSubtitles');

    await submitLogin({ username: 'deniz', password: 'wrong' });

    expect(await screen.findByText('The username or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('deniz');
  });

  it('asks for the username in place of an email address', async () => {
    await renderAppWithPlaylist({ initialUrl: '/subtitle-account' });

    await submitLogin({ username: 'deniz@mail.example', password: 'secret' });

    expect(await screen.findByText(/not your email address/)).toBeOnTheScreen();
  });

  it('deletes the login on sign-out', async () => {
    const { services, storage } = await installPlaylist();
    await signInToSubtitles({ storage, client: services.subtitles }, SUBTITLE_ACCOUNT);
    await renderApp({ services, initialUrl: '/subtitle-account' });

    await pressButton('Sign out');

    expect(await screen.findByText('5 of 5 left')).toBeOnTheScreen();
    expect(await services.secrets.getSecret(SUBTITLE_ACCOUNT_KEY)).toBeNull();
  });
});

it('hides the search in a build without an application key', async () => {
  const installation = await installPlaylist();
  await renderApp({ services: { ...installation.services, subtitles: null } });

  await playItem(installation, 'movie', MOVIE_TITLE, 5400);

  await findButton('Subtitles');
  expect(queryButton('Search online subtitles')).toBeNull();
});
