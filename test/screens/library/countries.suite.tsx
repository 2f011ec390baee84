import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseCountries } from '~/parental/categories';
import { settingsStore$ } from '~/store/store-settings';

import { installLockedPlaylist, listLockedContent } from '../../lockedLibrary';
import { renderApp } from '../../renderApp';
import { findButton, listButtonLabels, navigateTo, pressButton } from '../../userActions';

// The test phone's region is US, and its language is English.
const ENTRIES = [
  { name: 'Channel Kuzey HD', group: 'TR | Haber' },
  { name: 'Channel Kuzey FHD', group: 'TR | HEVC' },
  { name: 'Channel Nord', group: 'DE | Sport' },
  { name: 'Channel Harbor', group: 'US | News' },
  { name: 'Channel Tambur', group: 'Music' },
  { name: 'Channel Midnight', group: 'DE | XXX' },
  { name: 'Desert Road', group: 'AR | Drama', kind: 'movie' },
];

const findCountry = (name) => screen.findByRole('checkbox', { name });

function waitForChannels(expectedNames) {
  const listNames = () =>
    listButtonLabels(/^Channel/).map((label) => /^Channel (\w+)/.exec(label)[1]);
  return waitFor(() => expect(listNames()).toEqual(expectedNames));
}

async function renderWithCountries(codes, initialUrl) {
  const { services, storage, playlistId } = await installLockedPlaylist(ENTRIES);
  await chooseCountries(storage, { playlistId, codes });
  await renderApp({ services, initialUrl });
}

describe('the offer of countries after a first import', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await installLockedPlaylist(ENTRIES));
  });

  it("preselects the phone's region and Other", async () => {
    await renderApp({ services });

    await pressButton('Show 2 channels');

    await waitForChannels(['Harbor', 'Tambur']);
  });

  it('preselects Türkiye with the Turkish interface', async () => {
    settingsStore$.language.set('tr');

    await renderApp({ services });

    expect(await findCountry(/^Türkiye/)).toBeChecked();
  });

  it('counts neither a second version nor a locked channel', async () => {
    await renderApp({ services });

    await findCountry('Türkiye · 1 channel');
    await findCountry('Germany · 1 channel');

    expect(await findButton('Keep all 4 channels')).toBeOnTheScreen();
  });

  it('promises the number of channels that Live then has', async () => {
    await renderApp({ services });
    await fireEvent.press(await findCountry(/^Türkiye/));

    await pressButton('Show 3 channels');

    expect(await screen.findByLabelText('Search 3 channels')).toBeOnTheScreen();
  });

  it('offers a language that only Movies has', async () => {
    await renderApp({ services });

    await fireEvent.press(await findCountry('Arabic · Language'));
    await pressButton('Show 2 channels');
    await navigateTo('/movies');

    expect(await findButton(/^Desert Road/)).toBeOnTheScreen();
  });

  it('keeps everything when it is closed, and does not return', async () => {
    await renderApp({ services });
    await findCountry(/^Germany/);
    await pressButton('Close');
    await screen.unmount();

    await renderApp({ services });

    await waitForChannels(['Kuzey', 'Nord', 'Harbor', 'Tambur']);
    expect(screen.queryByText('Your countries')).toBeNull();
  });
});

describe('Countries in Settings', () => {
  it('names the kept countries', async () => {
    await renderWithCountries([null, 'TR'], '/settings');

    expect(await screen.findByText('Türkiye, Other')).toBeOnTheScreen();
  });

  it('shows every country again', async () => {
    await renderWithCountries(['TR'], '/settings');

    await pressButton('Countries');
    await pressButton('Keep all 4 channels');
    await navigateTo('/');

    await waitForChannels(['Kuzey', 'Nord', 'Harbor', 'Tambur']);
  });
});

describe('the country of a favorite', () => {
  beforeEach(async () => {
    await renderWithCountries(null);
    await fireEvent(await findButton(/^Channel Nord/), 'longPress');
    await findButton(/^Channel Nord.*Favorite/);
    await navigateTo('/sheets/countries');
  });

  it('is preselected', async () => {
    expect(await findCountry(/^Germany/)).toBeChecked();
  });

  it('can be hidden without the favorite', async () => {
    await fireEvent.press(await findCountry(/^Germany/));
    await pressButton('Show 2 channels');
    await waitForChannels(['Harbor', 'Tambur']);

    await navigateTo('/favorites');

    expect(await findButton(/^Channel Nord/)).toBeOnTheScreen();
  });
});

describe('Search with hidden countries', () => {
  beforeEach(() => renderWithCountries(['TR', null], '/search?query=channel'));

  it('counts their matches, without the locked ones', async () => {
    expect(await findButton('2 more in hidden categories')).toBeOnTheScreen();
  });

  it('shows their matches on request, without the locked ones', async () => {
    await pressButton('2 more in hidden categories');
    await pressButton('Live · 4');

    await waitForChannels(['Kuzey', 'Nord', 'Harbor', 'Tambur']);
    expect(listLockedContent()).toEqual([]);
  });
});
