import { screen } from '@testing-library/react-native';

import * as aboutScreenModule from '~/components/about/AboutScreen';
import { logError } from '~/utils/diagnostics';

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

  it('copies the failed operation without its message', async () => {
    const { services } = await installPlaylist();
    const error = Object.assign(new Error('hunter2'), { code: 'SQLITE_CANTOPEN' });
    jest.spyOn(services.sql, 'openConnection').mockRejectedValueOnce(error);
    await renderApp({ services });

    await pressButton('Copy diagnostics');

    const diagnostics = await services.clipboard.readText();
    expect(diagnostics).toContain('runQuery:launch Error code=SQLITE_CANTOPEN\n  at ');
    expect(diagnostics).not.toContain('hunter2');
  });

  it('copies diagnostics from About', async () => {
    logError('importPlaylist', { name: 'ImportError', code: 'timeout' });
    const { clipboard } = await renderApp({ initialUrl: '/about' });

    await pressButton('Copy diagnostics');

    expect(await clipboard.readText()).toContain('importPlaylist ImportError code=timeout');
  });

  it('copies the error of a screen that throws', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(aboutScreenModule, 'AboutScreen').mockImplementation(() => {
      throw new RangeError('Render failed');
    });
    const { clipboard } = await renderApp({ initialUrl: '/about' });

    await pressButton('Copy diagnostics');

    expect(await clipboard.readText()).toContain('renderScreen RangeError');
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
