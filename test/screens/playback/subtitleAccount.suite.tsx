import { screen } from '@testing-library/react-native';

import { SUBTITLE_ACCOUNT_KEY } from '~/db/user/subtitleAccount';
import { SubtitleError } from '~/services/subtitles';
import { signInToSubtitles } from '~/subtitles/session';

import { FIRST_RESULT, installTitles, renderPanel, spendDownloads } from './subtitleActions';
import { SUBTITLE_ACCOUNT } from '../../../dev/subtitles/accounts';
import { advanceClock, playEpisode, waitForConnection } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { findButton, pressButton, typeText } from '../../userActions';

async function submitLogin({ username, password }) {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
}

describe('the subtitle account', () => {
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

  it('keeps a half-typed login when the next episode starts', async () => {
    const installation = await installTitles();
    await spendDownloads(installation);
    await renderApp(installation);
    const episode = { season: 1, number: 3, durationSec: 2700 };
    const player = await playEpisode(installation, 'Harbor Crossing', episode);
    await player.emitProgress(2695, 2700);
    for (const name of ['Subtitles', 'Search online subtitles', 'Sign in']) await pressButton(name);
    await typeText('Username', 'den');
    await waitForConnection(player, 2);
    await player.emitEvent({ type: 'started' });

    advanceClock(10_000);
    await player.emitEvent({ type: 'ended' });

    await waitForConnection(player, 3);
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('den');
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

describe('an automatic sign-out', () => {
  function rejectStoredLogin(downloadCount) {
    return renderPanel(async (installation) => {
      const { storage, services } = installation;
      await signInToSubtitles({ storage, client: services.subtitles }, SUBTITLE_ACCOUNT);
      await spendDownloads(installation, downloadCount);
      services.subtitles.searchSubtitles.mockRejectedValueOnce(
        new SubtitleError('invalid-session')
      );
      services.subtitles.signIn.mockRejectedValueOnce(new SubtitleError('invalid-login'));
    });
  }

  it('is not displayed as the daily limit', async () => {
    await rejectStoredLogin(8);

    await screen.findByText('0 of 5 left');

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
    expect(screen.queryByText('Daily limit reached')).toBeNull();
  });

  it('lets the search continue while downloads are left', async () => {
    await rejectStoredLogin(1);

    await pressButton('Continue signed out');

    expect(await findButton(FIRST_RESULT)).toBeEnabled();
  });

  it('lets the search continue after a new sign-in', async () => {
    await rejectStoredLogin(8);
    await screen.findByText('0 of 5 left');
    await pressButton('Sign in');

    await submitLogin(SUBTITLE_ACCOUNT);

    expect(await findButton(FIRST_RESULT)).toBeEnabled();
  });
});
