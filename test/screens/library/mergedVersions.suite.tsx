import { fireEvent, screen, within } from '@testing-library/react-native';

import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist } from '../../lockedLibrary';
import { renderApp, renderAppWithPlaylist } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { findButton, listButtonLabels, navigateTo } from '../../userActions';

const ENTRIES = [
  { name: 'TR: Kuzey SD', group: 'TR | News' },
  { name: 'TR: Kuzey FHD', group: 'TR | News', attributes: 'catchup="shift"' },
  { name: 'TR: Lodos SD', group: 'TR | News' },
  { name: 'Deep Hush (2023) [Dublaj]', kind: 'movie' },
  { name: 'Deep Hush (2023) 4K', kind: 'movie' },
];

function renderEntries(entries, initialUrl = '/') {
  return renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist(entries)), initialUrl });
}

describe('the versions of an item', () => {
  it('are one channel row, with their best quality and their catch-up', async () => {
    await renderEntries(ENTRIES);

    const row = await findButton(/Kuzey/);

    expect(row).toHaveAccessibilityValue({ text: 'FHD · Catch-up' });
    expect(within(row).getByText('FHD')).toBeOnTheScreen();
  });

  it('are one poster, without the label of any', async () => {
    await renderEntries(ENTRIES, '/movies');

    expect(await findButton(/Deep Hush/)).toHaveAccessibleName('Deep Hush · 2023');
  });

  it('stay apart for two countries, and name them', async () => {
    await renderEntries([{ name: 'TR: Kuzey' }, { name: 'DE: Kuzey' }]);

    const rows = await screen.findAllByRole('button', { name: 'Kuzey' });

    expect(within(rows[0]).getByText('TR')).toBeOnTheScreen();
    expect(within(rows[1]).getByText('DE')).toBeOnTheScreen();
  });

  it("are listed and counted under the provider's names once Merge duplicates is off", async () => {
    await renderEntries(ENTRIES);
    await screen.findByLabelText('Search 2 channels');

    await navigateTo('/settings');
    await fireEvent(await screen.findByLabelText('Merge duplicates'), 'valueChange', false);
    await navigateTo('/');

    await screen.findByLabelText('Search 3 channels');
    expect(listButtonLabels(/^TR/).sort()).toEqual([
      'TR | News',
      'TR: Kuzey FHD',
      'TR: Kuzey SD',
      'TR: Lodos SD',
    ]);
  });

  it('are not counted in an open category when an adult one lists them too', async () => {
    const { services } = await installLockedPlaylist([
      { name: 'Kuzey', group: 'Popular' },
      { name: 'Midnight', group: 'Popular;XXX' },
    ]);
    await renderApp({ services });
    await findButton('Kuzey');

    await navigateTo('/sheets/categories?kind=live');

    expect(await screen.findByRole('radio', { name: 'Popular · 1' })).toBeOnTheScreen();
  });
});
