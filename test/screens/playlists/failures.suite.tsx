import { screen } from '@testing-library/react-native';

import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { findButton, pressButton } from '../../userActions';

describe('failures', () => {
  it('launches on Retry after user.db failed to open', async () => {
    const { services } = await installPlaylist();
    jest.spyOn(services.sql, 'openConnection').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ services });
    await screen.findByText('Seyir could not open your data');

    await pressButton('Retry');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('replaces a damaged catalog with a refresh', async () => {
    const { services } = await installPlaylist();
    const [name] = await services.files.listFileNames('catalogs');
    await services.files.writeText({ directory: 'catalogs', name }, 'Not a database');
    await renderApp({ services });

    await pressButton('Refresh playlist');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('offers a way back from a screen that throws', async () => {
    const { services } = await renderAppWithPlaylist();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    services.player.engines.native = () => {
      throw new Error('Render failed');
    };
    await pressButton(/^Kuzey News/);
    await screen.findByText('Something went wrong');

    await pressButton('Back');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });
});
