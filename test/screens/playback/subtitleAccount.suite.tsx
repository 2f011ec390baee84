import { screen } from '@testing-library/react-native';

import { SUBTITLE_ACCOUNT_KEY } from '~/db/user/subtitleAccount';
import { signInToSubtitles } from '~/subtitles/session';

import { FIRST_RESULT, installTitles, renderPanel, spendDownloads } from './subtitleActions';
import { SUBTITLE_ACCOUNT } from '../../../dev/subtitles/accounts';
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

  it('deletes the login on sign-out', async () => {
    const { services, storage } = await installTitles();
    await signInToSubtitles({ storage, client: services.subtitles }, SUBTITLE_ACCOUNT);
    await renderApp({ services, initialUrl: '/subtitle-account' });

    await pressButton('Sign out');

    expect(await screen.findByText('5 of 5 left')).toBeOnTheScreen();
    expect(await services.secrets.getSecret(SUBTITLE_ACCOUNT_KEY)).toBeNull();
  });
});
