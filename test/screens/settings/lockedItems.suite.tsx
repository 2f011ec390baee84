import { act, screen } from '@testing-library/react-native';

import { getDetailHref, getPlayerHref } from '~/components/navigation/hrefs';
import { saveNamedList } from '~/db/user/namedLists';
import { logError } from '~/utils/diagnostics';

import { findPinPrompt, renderLink, startPlayback, startUnlock } from './lockActions';
import {
  installLockedLibrary,
  installLockedPlaylist,
  listLockedContent,
} from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { waitForConnection } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { leaveAppAndReturn, setAppState } from '../../setAppState';
import { findButton, pressButton } from '../../userActions';
import { addFavoriteVersions } from '../../viewerLibrary';

describe('lock rule 1: no locked title or poster is displayed', () => {
  it.each([
    ['All', () => ({ pathname: '/' }), 'Harbor TV'],
    ['Search', () => ({ pathname: '/search', params: { query: 'harbor' } }), 'Harbor Film'],
    ['Favorites', () => ({ pathname: '/favorites' }), 'Harbor TV from Favorites'],
    ['Add channels', () => ({ pathname: '/modals/add-channels' }), 'Harbor TV · Already added'],
    ['History', () => ({ pathname: '/history' }), 'Harbor Film'],
    ['Continue Watching', () => ({ pathname: '/series' }), 'Harbor Show · S1 E1'],
    ['similar titles', (ids) => getDetailHref('movie', ids['Quince Summer']), 'Harbor Film'],
    ['the Guide', () => ({ pathname: '/guide' }), 'Harbor TV'],
  ])('in %s', async (_, getHref, label) => {
    startUnlock();
    await renderLink(getHref);
    await screen.findAllByLabelText(new RegExp(`Midnight ${label}`));

    await leaveAppAndReturn();

    await screen.findAllByLabelText(new RegExp(label));
    expect(listLockedContent()).toEqual([]);
  });

  it.each([
    ['Favorites', '/'],
    ['Recent', '/'],
    ['Edit', '/favorites'],
  ])('under %s at %s', async (buttonLabel, pathname) => {
    startUnlock();
    await renderLink(() => ({ pathname }));
    await pressButton(buttonLabel);
    await screen.findAllByLabelText(/^Midnight Harbor TV/);

    await leaveAppAndReturn();

    await screen.findAllByLabelText(/^Harbor TV/);
    expect(listLockedContent()).toEqual([]);
  });

  it('in a named list', async () => {
    const installation = await installLockedLibrary();
    const { services, storage, playlistId } = installation;
    const list = await saveNamedList(storage.userDatabase, { playlistId, name: 'Evening' });
    await addFavoriteVersions(installation, ['Harbor TV', 'Midnight Harbor TV'], list.id);
    startUnlock();
    await renderApp({ services });
    await pressButton('Evening');
    await screen.findAllByLabelText(/^Midnight Harbor TV/);

    await leaveAppAndReturn();

    await screen.findAllByLabelText(/^Harbor TV/);
    expect(listLockedContent()).toEqual([]);
  });

  it('in the diagnostics', async () => {
    logError('readPlaybackItem', new Error('No row has id=movie;XXX;Midnight Harbor Film'));
    const { clipboard } = await renderApp({ initialUrl: '/about' });

    await pressButton('Copy diagnostics');

    const diagnostics = await clipboard.readText();
    expect(diagnostics).toContain('readPlaybackItem');
    expect(diagnostics).not.toContain('Midnight');
  });

  it("in the Player's channel list", async () => {
    startUnlock();
    await startPlayback('live', 'Harbor TV');
    await findButton(/^Midnight Harbor TV/);

    await leaveAppAndReturn();

    await findButton(/^Kuzey News/);
    expect(listLockedContent()).toEqual([]);
  });
});

describe('lock rule 2: nothing opens a locked item', () => {
  it('asks for the PIN at a link to its details', async () => {
    await renderLink((ids) => getDetailHref('series', ids['Midnight Harbor Show']));

    await findPinPrompt();
    expect(listLockedContent()).toEqual([]);
  });

  it('resumes it from a link to the Player only after the PIN', async () => {
    const { player } = await renderLink((ids) =>
      getPlayerHref('movie', ids['Midnight Harbor Film'])
    );
    await findPinPrompt();
    expect(player.connections).toEqual([]);

    await enterPin();
    expect(await waitForConnection(player, 1)).toMatchObject({ startPositionSec: 300 });
  });

  it('asks for the PIN at a link to its archive', async () => {
    const archive = { catchupStartSec: 1_700_000_000, catchupDurationSec: 3600 };
    const { player } = await renderLink((ids) =>
      getPlayerHref('live', ids['Midnight Harbor TV'], archive)
    );

    await findPinPrompt();
    expect(player.connections).toEqual([]);
  });

  it('does not advance to the next episode after the unlock has ended', async () => {
    startUnlock();
    const player = await startPlayback('episode', 'Midnight Harbor Show E1');
    await player.emitProgress(3595, 3600);
    await screen.findByText(/^Next episode in/);
    const { onEvent } = player.props;

    await setAppState('background');
    // A native engine can deliver an event after its view has unmounted.
    await act(async () => onEvent({ type: 'ended' }));

    await findPinPrompt();
    expect(player.props).toBeNull();
    expect(player.connections).toHaveLength(1);
  });

  it('skips it on Next channel', async () => {
    const player = await startPlayback('live', 'Harbor TV');

    await pressButton('Next channel');

    await waitForConnection(player, 2);
    expect(player.props.nowPlaying.title).toBe('Kuzey News');
  });

  it('skips it among the variants of a failed channel', async () => {
    const { services } = await installLockedPlaylist([
      { name: 'Kuzey HD', group: 'News' },
      { name: 'Kuzey FHD', group: 'XXX' },
      { name: 'Kuzey SD', group: 'News', url: 'http://tv.example/sd.m3u8' },
    ]);
    const { player } = await renderApp({ services });
    await pressButton(/^Kuzey/);

    for (const connectionCount of [1, 2]) {
      await waitForConnection(player, connectionCount);
      await player.emitEvent({ type: 'failed' });
    }

    expect(await waitForConnection(player, 3)).toMatchObject({ uri: 'http://tv.example/sd.m3u8' });
  });
});
