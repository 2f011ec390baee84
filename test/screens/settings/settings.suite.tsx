import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { getPlayerHref } from '~/components/navigation/hrefs';

import { waitForConnection } from '../../playerActions';
import { renderApp, renderAppWithPlaylist } from '../../renderApp';
import { navigateTo, pressButton, selectOption, typeText } from '../../userActions';

const renderSettings = () => renderAppWithPlaylist({ initialUrl: '/settings' });

describe('Settings', () => {
  it('applies the theme and palette to the screen and to system dialogs at once', async () => {
    const { services } = await renderSettings();

    await selectOption('Light');
    await selectOption('Turquoise');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#0D1E1F' });
    expect(services.dialogs.setSystemTheme).toHaveBeenLastCalledWith('light');
  });

  it('applies the language at once', async () => {
    await renderSettings();

    await selectOption('Türkçe');

    expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
  });

  it('opens a stream on the chosen engine', async () => {
    const { services } = await renderSettings();

    await selectOption('VLC');
    await navigateTo(getPlayerHref('live', 'live:101'));

    expect(await waitForConnection(services.player, 1)).toMatchObject({ engine: 'alt' });
  });

  it('dismisses the keyboard on a subtitle sign-in', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp({ initialUrl: '/subtitle-account' });
    await typeText('Username', 'deniz');
    await typeText('Password', 'wrong');

    await pressButton('Sign in');

    await screen.findByText('The username or password is wrong.');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('credits TMDB and libVLC under About', async () => {
    await renderApp({ initialUrl: '/about' });

    expect(await screen.findByRole('link', { name: /not endorsed/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /libVLC is licensed/ })).toBeOnTheScreen();
  });
});
