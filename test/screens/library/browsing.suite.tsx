import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { describeItem } from '~/db/user/itemTargets';
import { saveProgress } from '~/playback/resume';

import { formatPlaylist } from '../../formatPlaylist';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../../renderApp';
import { findByTitle } from '../../subscription';
import { provider, serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
} from '../../userActions';

describe('browsing', () => {
  it('acceptance check 3: an S01E02 entry is under Series, season 1, episode 2, and not under Live', async () => {
    const playlistUrl = serveBody(
      formatPlaylist([{ name: 'Kuzey News' }, { name: 'Ninety Pines S01E02' }])
    );
    await renderAppWithPlaylist({ playlistUrl });

    await findButton(/^Kuzey News/);
    expect(queryButton(/Ninety Pines/)).toBeNull();

    await navigateTo('/series');
    await pressButton(/^Ninety Pines/);
    expect(await findButton('Season 1')).toBeSelected();
    expect(await findButton(/^Episode 2/)).toBeOnTheScreen();
  });

  it('lists only the channels of the selected category', async () => {
    const entries = [{ name: 'Kuzey News' }, { name: 'Pofuduk Kids', group: 'Kids' }];
    await renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist(entries)) });

    await pressButton('Kids');

    expect(await findButton(/^Pofuduk Kids/)).toBeOnTheScreen();
    expect(queryButton(/^Kuzey News/)).toBeNull();
  });

  it('plays a channel with the password restored in its URL', async () => {
    const { services } = await renderAppWithPlaylist();

    await pressButton(/^Kuzey News/);

    await waitFor(() =>
      expect(services.player.props?.source.uri).toBe(
        `${provider.url}/live/demo/seyir-demo/101.m3u8`
      )
    );
  });

  it("plays a channel with the entry's headers", async () => {
    const attributes = 'http-user-agent="Box/1" http-referrer="http://site.example/"';
    const playlistUrl = serveBody(formatPlaylist([{ name: 'Kuzey News', attributes }]));
    const { services } = await renderAppWithPlaylist({ playlistUrl });

    await pressButton(/^Kuzey News/);

    await waitFor(() =>
      expect(services.player.props?.source.headers).toEqual({
        'User-Agent': 'Box/1',
        Referer: 'http://site.example/',
      })
    );
  });

  it('opens a movie whose id has URL syntax', async () => {
    const playlistUrl = serveBody(
      formatPlaylist([{ name: 'Half%20Price / 100% + #1? & a=b', kind: 'movie' }])
    );
    await renderAppWithPlaylist({ playlistUrl, initialUrl: '/movies' });

    await pressButton(/^Half/);

    expect(await findButton('Play')).toBeOnTheScreen();
  });

  it('opens one detail screen for a double tap on a poster', async () => {
    const playlistUrl = serveBody(formatPlaylist([{ name: 'Deep Hush', kind: 'movie' }]));
    await renderAppWithPlaylist({ playlistUrl, initialUrl: '/movies' });
    const poster = await findButton('Deep Hush');

    await fireEvent.press(poster);
    await fireEvent.press(poster);
    await pressButton('Back');

    expect(queryButton('Deep Hush')).toBeOnTheScreen();
  });

  it('keeps the rows of a covered list when the query cache expires', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist([{ name: 'Kuzey' }])) });
    const row = await findButton('Kuzey');
    const setCacheTimer = jest.spyOn(timeoutManager, 'setTimeout');
    await navigateTo('/search');

    for (const [expireQuery] of setCacheTimer.mock.calls) expireQuery();
    await pressButton('Back');

    expect(row).toBeOnTheScreen();
  });

  it('displays the empty state of a tab', async () => {
    await renderAppWithPlaylist({
      playlistUrl: serveBody(formatPlaylist([{ name: 'Kuzey News' }])),
      initialUrl: '/movies',
    });

    expect(await screen.findByText('No movies')).toBeOnTheScreen();
  });

  it('keeps the library browsable under a banner while offline', async () => {
    const playlistUrl = serveBody(formatPlaylist([{ name: 'Kuzey News' }]));
    const { services } = await renderAppWithPlaylist({ playlistUrl });

    await act(() => services.connectivity.setState({ isConnected: false }));

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('sorts the grid by the chosen order', async () => {
    const entries = ['Film B', 'Film A'].map((name) => ({ name, kind: 'movie' }));
    const playlistUrl = serveBody(formatPlaylist(entries));
    await renderAppWithPlaylist({ playlistUrl, initialUrl: '/movies' });
    await pressButton('Sort · Provider order');

    await selectOption('Title');

    await waitFor(() => expect(listButtonLabels(/^Film/)).toEqual(['Film A', 'Film B']));
  });

  it('marks the poster of a watched movie', async () => {
    const playlistUrl = serveBody(formatPlaylist([{ name: 'Deep Hush', kind: 'movie' }]));
    const { services, storage, playlistId } = await installPlaylist(playlistUrl);
    const movie = describeItem(await findByTitle(storage, playlistId, 'movie', 'Deep Hush'));
    await saveProgress(storage.userDatabase, playlistId, movie, {
      positionSec: 99,
      durationSec: 100,
    });

    await renderApp({ services, initialUrl: '/movies' });

    expect(await findButton('Deep Hush · Watched')).toBeOnTheScreen();
  });
});
