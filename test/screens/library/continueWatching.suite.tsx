import { screen } from '@testing-library/react-native';

import { expectPlayback } from '../../playerActions';
import { installApiPlaylist, installPlaylist, renderApp } from '../../renderApp';
import { serveEpisodes } from '../../serveEpisodes';
import { pressButton } from '../../userActions';
import { openWatchHistory } from '../../watchHistory';

describe('Continue Watching', () => {
  it('resumes a movie', async () => {
    const installation = await installPlaylist();
    await (await openWatchHistory(installation)).playMovie('Deep Hush', 1080);
    await renderApp({ services: installation.services, initialUrl: '/movies' });

    await pressButton('Deep Hush · 2023 · 42 min left');

    await expectPlayback(installation, '203.mp4', 1080);
  });

  it('opens the details from the card', async () => {
    const installation = await installPlaylist();
    await (await openWatchHistory(installation)).playMovie('Deep Hush', 1080);
    await renderApp({ services: installation.services, initialUrl: '/movies' });

    await pressButton('Details of Deep Hush');

    expect(await screen.findByRole('heading', { name: 'Deep Hush' })).toBeOnTheScreen();
  });

  it('plays an episode that the provider added before the launch', async () => {
    const installation = await installApiPlaylist();
    serveEpisodes([1]);
    await (
      await openWatchHistory(installation)
    ).playEpisode('Polar Static', { season: 1, number: 1 });
    serveEpisodes([1, 2]);
    await renderApp({ services: installation.services, initialUrl: '/series' });

    await pressButton('Polar Static · S1 E2 · New');

    await expectPlayback(installation, '1002.mp4', 0);
  });
});
