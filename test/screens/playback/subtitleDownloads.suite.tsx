import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SubtitleError } from '~/services/subtitles';
import { subtitleStore$ } from '~/store/store-subtitles';
import { HttpStatusError } from '~/utils/errors';

import {
  FIRST_RESULT,
  MOVIE_TITLE,
  openPanel,
  renderPanel,
  spendDownloads,
} from './subtitleActions';
import { createSubtitleLink, FAKE_SRT } from '../../fakes/createFakeSubtitleClient';
import { openItem, waitForConnection } from '../../playerActions';
import { findButton, pressButton, queryButton, selectOption } from '../../userActions';

function expectDisplayedFile(player, expectedText) {
  return waitFor(() =>
    expect(readFileSync(new URL(player.props.subtitleUri).pathname, 'utf8')).toContain(expectedText)
  );
}

describe('downloading a subtitle', () => {
  it('downloads once on a double tap, and applies the file to the running stream', async () => {
    const { player, client } = await openPanel();
    const row = await findButton(FIRST_RESULT);

    await fireEvent.press(row);
    await fireEvent.press(row);

    await expectDisplayedFile(player, FAKE_SRT);
    expect(await screen.findByText('4 of 5 left')).toBeOnTheScreen();
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it('displays a 429 and leaves the count unchanged', async () => {
    const { client } = await renderPanel();
    client.requestLink.mockRejectedValue(new SubtitleError('rate-limited'));

    await pressButton(FIRST_RESULT);

    expect(await screen.findByText(/too many requests/)).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
  });

  it('reuses the link after a failed transfer of the last download', async () => {
    const { services, client } = await renderPanel((installation) =>
      spendDownloads(installation, 4)
    );
    jest.spyOn(services.files, 'downloadFile').mockRejectedValueOnce(new Error('ECONNRESET'));
    await pressButton(FIRST_RESULT);
    await screen.findByText(/^OpenSubtitles could not be reached/);

    await pressButton(FIRST_RESULT);

    await findButton(/Applied$/);
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it.each([
    [410, 2],
    [404, 2],
    [503, 1],
  ])('after a link answers %i, a retry has requested %i links', async (status, expectedCount) => {
    const { services, client } = await renderPanel();
    jest.spyOn(services.files, 'downloadFile').mockRejectedValueOnce(new HttpStatusError(status));
    await pressButton(FIRST_RESULT);
    await screen.findByText(/^OpenSubtitles refused/);

    await pressButton(FIRST_RESULT);

    await findButton(/Applied$/);
    expect(client.requestLink).toHaveBeenCalledTimes(expectedCount);
  });

  it('names the language of a saved file among the results in another one', async () => {
    const { client } = await renderPanel();
    await pressButton(FIRST_RESULT);
    await findButton(/Applied$/);
    client.searchSubtitles.mockResolvedValue({ results: [], totalCount: 0, pageCount: 0 });

    await pressButton('Language');
    await selectOption('Turkish');

    expect(await findButton('Release.1080p.WEB, English · Applied')).toBeOnTheScreen();
  });

  it('applies a saved file again from the subtitle list after Off', async () => {
    const { player } = await openPanel();
    await pressButton(FIRST_RESULT);
    await expectDisplayedFile(player, FAKE_SRT);
    await pressButton('Close');
    await pressButton('Subtitles');
    await selectOption('Off');
    await waitFor(() => expect(player.props.subtitleUri).toBeNull());

    await selectOption('English · Downloaded · Release.1080p.WEB');

    await expectDisplayedFile(player, FAKE_SRT);
  });

  it('resumes with the shifted file, without contacting the service', async () => {
    const installation = await openPanel();
    const { player, client } = installation;
    await pressButton(FIRST_RESULT);
    await pressButton('Show subtitles 0.5 seconds later');
    await expectDisplayedFile(player, '00:12:00,500');
    await act(() => router.back());

    await openItem(installation, 'movie', MOVIE_TITLE);

    expect(await waitForConnection(player, 3)).toMatchObject({ engine: 'alt' });
    await expectDisplayedFile(player, '00:12:00,500');
    expect(client.requestLink).toHaveBeenCalledTimes(1);
  });

  it('removes the file from the stream when the viewer chooses Off', async () => {
    const { player } = await openPanel();
    await pressButton(FIRST_RESULT);
    await expectDisplayedFile(player, FAKE_SRT);
    await pressButton('Close');
    await pressButton('Subtitles');

    await fireEvent.press(await screen.findByRole('radio', { name: 'Off', checked: false }));

    await waitFor(() => expect(player.props.subtitleUri).toBeNull());
  });

  it('repairs the letters of a file from a Turkish search', async () => {
    subtitleStore$.language.set('tr');
    const { services, client } = await renderPanel();
    const writeText = jest.spyOn(services.files, 'writeText');
    client.requestLink.mockResolvedValue(createSubtitleLink(FAKE_SRT.replace('şı', 'þý')));

    await pressButton(FIRST_RESULT);

    await findButton(/Applied$/);
    expect(writeText).toHaveBeenCalledWith(expect.anything(), FAKE_SRT);
  });

  it('returns to VLC on request after a fallback to the native engine', async () => {
    const { player } = await openPanel();
    await waitForConnection(player, 2);
    await player.emitEvent({ type: 'failed' });
    await pressButton(FIRST_RESULT);

    await pressButton('Switch to VLC');

    await expectDisplayedFile(player, FAKE_SRT);
  });

  it('lists only the saved file while offline', async () => {
    const { services } = await renderPanel();
    await pressButton(FIRST_RESULT);
    await findButton(/Applied$/);

    await act(() => services.connectivity.setState({ isConnected: false }));

    expect(await findButton('Release.1080p.WEB, English · Applied')).toBeOnTheScreen();
    expect(queryButton(/^Release\.720p/)).toBeNull();
  });
});
