import { screen, waitFor } from '@testing-library/react-native';

import { getDetailHref } from '~/components/navigation/hrefs';
import { updateCategories } from '~/parental/categories';
import { settingsStore$ } from '~/store/store-settings';

import { openDetails } from './openDetails';
import { formatPlaylist } from '../../formatPlaylist';
import { enableParentalControls } from '../../parentalActions';
import { expectPlayback } from '../../playerActions';
import { installPlaylist } from '../../renderApp';
import { serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
} from '../../userActions';
import { addFavoriteVersions } from '../../viewerLibrary';
import { openWatchHistory } from '../../watchHistory';

// The index of an entry is the name of its file.
const ENTRIES = [
  { name: 'Kum (2021) Dublaj', kind: 'movie', group: 'TR | Macera' },
  { name: 'Kum (2021) Altyazılı', kind: 'movie' },
  { name: 'Kum (2021) 4K', kind: 'movie', group: 'Salon' },
  { name: 'Liman (2020) Dublaj S01E01', kind: 'series' },
  { name: 'Liman (2020) Dublaj S01E01', kind: 'series' },
  { name: 'Liman (2020) Altyazılı S01E01', kind: 'series' },
  { name: 'Liman (2020) Altyazılı S01E02', kind: 'series' },
];

describe('the versions of a title', () => {
  let installation;
  let history;

  beforeEach(async () => {
    installation = await installPlaylist(serveBody(formatPlaylist(ENTRIES)));
    history = await openWatchHistory(installation);
  });

  it("resume the chosen version at another one's position", async () => {
    await history.playMovie('Kum Dublaj', 300);
    await openDetails(installation, 'movie', 'Kum Dublaj');

    await pressButton('4K');
    await pressButton('Resume at 5:00');

    await expectPlayback(installation, '2.mp4', 300);
  });

  it('share one favorite', async () => {
    await addFavoriteVersions(installation, ['Kum (2021) 4K']);

    await openDetails(installation, 'movie', 'Kum Dublaj');

    expect(await findButton('Remove from Favorites')).toBeOnTheScreen();
  });

  it('default to the kind that was chosen for another title', async () => {
    await openDetails(installation, 'movie', 'Kum Dublaj');
    await pressButton('Altyazılı');
    const series = await history.findByTitle('series', 'Liman Dublaj');

    await navigateTo(getDetailHref('series', series.id));
    await pressButton('Play S1 E1');

    await expectPlayback(installation, '5.mp4', 0);
  });

  it('offer the episode that only another one has', async () => {
    await history.playEpisode('Liman Dublaj', { season: 1, number: 1 });
    await openDetails(installation, 'series', 'Liman Dublaj');

    await pressButton('Play S1 E2 · Altyazılı');

    await expectPlayback(installation, '6.mp4', 0);
  });

  it('omit a locked one, even when it was played last', async () => {
    const { storage, playlistId, services } = installation;
    await history.playMovie('Kum 4K', 300);
    await updateCategories(storage, playlistId, ['movie;Salon'], { locked: true });
    await enableParentalControls(services);
    await openDetails(installation, 'movie', 'Kum Dublaj');
    await findButton('Altyazılı');
    expect(queryButton('4K')).toBeNull();

    await pressButton('Resume at 5:00');

    await expectPlayback(installation, '0.mp4', 300);
  });

  it.each([
    [true, 1],
    [false, 2],
  ])('with mergesVersions=%s give two copies of an episode %d rows', async (isOn, rowCount) => {
    settingsStore$.mergesVersions.set(isOn);
    await openDetails(installation, 'series', 'Liman Dublaj');

    await waitFor(() => expect(listButtonLabels(/^Episode 1 ·/)).toHaveLength(rowCount));
  });

  it.each([
    [true, 'Macera'],
    [false, 'TR | Macera'],
  ])('with mergesVersions=%s name their category %j', async (isOn, expected) => {
    settingsStore$.mergesVersions.set(isOn);
    await openDetails(installation, 'movie', 'Kum Dublaj');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  describe('without Merge duplicates', () => {
    beforeEach(() => void settingsStore$.mergesVersions.set(false));

    it('have no chips', async () => {
      await openDetails(installation, 'movie', 'Kum Dublaj');

      await findButton('Play');

      expect(queryButton('4K')).toBeNull();
    });

    it('have their own positions', async () => {
      await history.playMovie('Kum Dublaj', 300);
      await history.playMovie('Kum 4K', 900);
      await openDetails(installation, 'movie', 'Kum Dublaj');

      await pressButton('Resume at 5:00');

      await expectPlayback(installation, '0.mp4', 300);
    });
  });
});
