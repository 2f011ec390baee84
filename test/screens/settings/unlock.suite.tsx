import { act, screen, waitFor } from '@testing-library/react-native';

import { getDetailHref } from '~/components/navigation/hrefs';
import { lockPolicy } from '~/data/lockPolicy';

import { findPinPrompt, renderLink, renderScreen, startPlayback, startUnlock } from './lockActions';
import { isSnapshotCovered } from '../../doubles/expoScreenCapture';
import { listLockedContent } from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { renderApp } from '../../renderApp';
import { leaveAppAndReturn, setAppState } from '../../setAppState';
import { findButton, pressButton, queryButton, typeText } from '../../userActions';

describe("lock rule 3: the guardian's actions need the PIN, even during an unlock", () => {
  beforeEach(() => {
    startUnlock();
  });

  it('asks for it before Parental Controls, which ends the unlock', async () => {
    await renderScreen('/parental-controls');

    await findPinPrompt();
    expect(lockPolicy.isLockActive()).toBe(true);
  });

  it("displays no playlist's link before it", async () => {
    const { playlistUrl } = await renderScreen('/playlists');

    await pressButton('Edit: Home');

    await findPinPrompt();
    expect(screen.queryByDisplayValue(playlistUrl, { includeHiddenElements: true })).toBeNull();
  });

  it('shows no form for a new playlist before it', async () => {
    await renderScreen('/playlists');

    await pressButton('Add playlist');

    await findPinPrompt();
    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
  });

  it('passes no stream to another app without it', async () => {
    const player = await startPlayback('movie', 'Midnight Harbor Film');
    await pressButton('Playback options');

    await pressButton('Open in another app');

    await findPinPrompt();
    expect(player.openInAnotherApp).not.toHaveBeenCalled();
  });

  it('does not delete a playlist without it', async () => {
    const { services } = await renderScreen('/playlists');

    await pressButton('Delete: Home');
    await findPinPrompt();
    await pressButton('Close');

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});

it("lock rule 3: the PIN for a guardian's action starts no unlock", async () => {
  const { services } = await renderScreen('/playlists');
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete: Home');
  await enterPin();

  await waitFor(() => expect(services.dialogs.requestConfirmation).toHaveBeenCalled());
  expect(lockPolicy.isLockActive()).toBe(true);
});

describe('lock rule 4: the background ends an unlock', () => {
  it('covers the details of a locked movie', async () => {
    startUnlock();
    await renderLink((ids) => getDetailHref('movie', ids['Midnight Harbor Film']));
    await findButton(/^Resume/);

    await setAppState('background');

    expect(listLockedContent()).toEqual([]);
    expect(await findPinPrompt()).toBeOnTheScreen();
  });

  it('covers the editor, which keeps its text', async () => {
    await renderScreen('/playlists');
    await pressButton('Edit: Home');
    await enterPin();
    await typeText('Name', 'Summer house');

    await leaveAppAndReturn();
    expect(screen.queryByLabelText('Name')).toBeNull();

    await enterPin();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Summer house');
  });

  it("covers the app switcher's snapshot until the app returns", async () => {
    await renderApp();
    await act(async () => startUnlock());

    await setAppState('background');
    expect(isSnapshotCovered).toBe(true);

    await setAppState('active');
    expect(isSnapshotCovered).toBe(false);
  });

  it('also ends one whose PIN check finished in the background', async () => {
    await renderApp();
    await setAppState('background');
    await act(async () => startUnlock());

    await setAppState('active');

    expect(lockPolicy.isUnlocked()).toBe(false);
  });

  it('gives a locked item no lock-screen title and no picture-in-picture', async () => {
    startUnlock();
    const player = await startPlayback('live', 'Midnight Harbor TV');

    await findButton('Next channel');
    expect(player.props.nowPlaying).toBeNull();
    expect(queryButton('Picture-in-picture')).toBeNull();
  });

  it('does not interrupt a channel that is not locked', async () => {
    startUnlock();
    const player = await startPlayback('live', 'Harbor TV');

    await leaveAppAndReturn();

    expect(player.props.nowPlaying.title).toBe('Harbor TV');
    expect(player.connections).toHaveLength(1);
  });
});
