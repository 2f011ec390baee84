import { importPlaylist } from '~/importer/importPlaylist';

import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { DEMO_SERIES, demoLibrary } from '../../../dev/provider/demoLibrary';
import { expectPlayback } from '../../playerActions';
import { installApiPlaylist, installPlaylist, renderApp } from '../../renderApp';
import { provider } from '../../testProvider';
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

  it('plays the next episode of a refreshed API series, although others have no episodes', async () => {
    const installation = await installApiPlaylist();
    const history = await openWatchHistory(installation);
    for (const title of ['Polar Static', 'Ninety Pines', 'Harbor Crossing', 'The Ninth Arch']) {
      await history.playEpisode(title, { season: 1, number: 4 });
    }
    await importPlaylist(installation.storage, installation.playlistId);
    const listSeries = () => DEMO_SERIES.filter(({ name }) => name.startsWith('Polar Static'));
    provider.accounts.unshift({ ...DEMO_ACCOUNT, library: { ...demoLibrary, listSeries } });
    await renderApp({ services: installation.services, initialUrl: '/series' });

    await pressButton('Polar Static · S2 E1 · Up next');

    await expectPlayback(installation, '30404.mp4', 0);
  });
});
