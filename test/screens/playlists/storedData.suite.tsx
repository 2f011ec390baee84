import { screen } from '@testing-library/react-native';

import { settingsStore$ } from '~/store/store-settings';

import { createTestServices } from '../../createTestServices';
import { DUMPED_VERSIONS, installStoredData, readStoredValues } from '../../dumps/openStoredData';
import { enterPin } from '../../parentalActions';
import { renderApp } from '../../renderApp';
import { findButton } from '../../userActions';

describe.each(DUMPED_VERSIONS)('an offline launch on the data of version %s', (version) => {
  async function launchOffline(initialUrl) {
    const services = { ...createTestServices(), ...(await installStoredData(version)) };
    services.connectivity.setState({ isConnected: false });
    // A store reads MMKV only when its module loads, which `storedPreferences.test.ts` covers.
    settingsStore$.assign(JSON.parse(readStoredValues(version, 'mmkv').get('settings')));
    await renderApp({ services, initialUrl });
  }

  it('lists the favorite channel', async () => {
    await launchOffline('/favorites');

    expect(await findButton('Remove Kuzey News from Favorites')).toBeOnTheScreen();
  });

  it('offers to resume the locked movie after the stored PIN', async () => {
    await launchOffline('/movie-detail?itemId=movie:2');

    await enterPin('2580');

    expect(await screen.findByText(/^Resume.* 5:00/)).toBeOnTheScreen();
  });
});
