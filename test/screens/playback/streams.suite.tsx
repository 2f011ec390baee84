import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateCategories } from '~/parental/categories';

import { ONE_CONNECTION_ACCOUNT } from '../../../dev/provider/accounts';
import { getPlaylistUrl } from '../../../dev/provider/urls';
import { formatPlaylist } from '../../formatPlaylist';
import { enableParentalControls, enterPin } from '../../parentalActions';
import { performGesture } from '../../performGesture';
import {
  advanceClock,
  launchPlayer,
  startConnection,
  waitForConnection,
} from '../../playerActions';
import { installPlaylist } from '../../renderApp';
import { setAppState } from '../../setAppState';
import { PORTRAIT, setWindow } from '../../setWindow';
import { provider, serveBody } from '../../testProvider';
import { findButton, pressButton, queryButton } from '../../userActions';

const DEMO_IDS = {
  kuzeyNews: 'live:101',
  voltaSport2: 'live:110',
  movie: 'movie:203',
  adultMovie: 'movie:212',
};
const NUMBERED_CHANNELS = Array.from({ length: 300 }, (_, index) => ({ name: `Channel ${index}` }));

const installEntries = (entries) => installPlaylist(serveBody(formatPlaylist(entries)));

async function launchChannel(entries, name, start = {}) {
  const installation = await installEntries(entries);
  return launchPlayer('live', `live;General;${name}`, { installation, ...start });
}

async function failBothEngines(player) {
  for (const connectionCount of [1, 2]) {
    await waitForConnection(player, connectionCount);
    await player.emitEvent({ type: 'failed' });
  }
}

describe('a live channel', () => {
  const playChannel = async () =>
    startConnection(await launchPlayer('live', DEMO_IDS.kuzeyNews), 1);

  it('has no seek and speed controls', async () => {
    await playChannel();

    expect(await findButton('Next channel')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
    expect(queryButton(/^Speed|15 seconds/)).toBeNull();
  });

  it('changes to the next one on a swipe up', async () => {
    const player = await playChannel();

    await performGesture('video-swipe', { translationX: 0, translationY: -120 });

    expect((await waitForConnection(player, 2)).uri).toMatch(/\/102\.m3u8$/);
  });

  it('moves by 20 after 20 rapid presses', async () => {
    await startConnection(await launchChannel(NUMBERED_CHANNELS, 'Channel 0'), 1);
    const button = await findButton('Next channel');

    for (let pressCount = 0; pressCount < 20; pressCount++) await fireEvent.press(button);

    expect(await screen.findByRole('heading', { name: 'Channel 20' })).toBeOnTheScreen();
  });

  it('changes to the next listed one from a hidden category', async () => {
    const installation = await installEntries([
      { name: 'Kuzey', group: 'News' },
      { name: 'Harborview', group: 'News' },
      { name: 'Volta', group: 'Sports' },
    ]);
    const { storage, playlistId } = installation;
    await updateCategories(storage, playlistId, ['live;News'], {
      hidden: true,
    });
    await launchPlayer('live', 'live;News;Kuzey', { installation });

    await pressButton('Next channel');

    expect(await screen.findByRole('heading', { name: 'Volta' })).toBeOnTheScreen();
  });

  it('is in view when the channel list opens', async () => {
    await setWindow(PORTRAIT);

    await launchChannel(NUMBERED_CHANNELS, 'Channel 200');

    expect(await findButton('Channel 200')).toBeSelected();
  });
});

describe('a failed stream', () => {
  it('opens on the alternate engine from "Try other engine"', async () => {
    const player = await launchPlayer('movie', DEMO_IDS.movie);
    await failBothEngines(player);

    await pressButton('Try other engine');

    expect(await waitForConnection(player, 3)).toMatchObject({ engine: 'alt' });
  });

  it('says that the subscription is in use on another device', async () => {
    const installation = await installPlaylist(
      getPlaylistUrl(provider.url, ONE_CONNECTION_ACCOUNT)
    );
    provider.openStreams.push({ username: ONE_CONNECTION_ACCOUNT.username, fileName: '101.ts' });

    await failBothEngines(await launchPlayer('movie', DEMO_IDS.movie, { installation }));

    expect(await screen.findByText(/in use on another device/)).toBeOnTheScreen();
  });

  it('says that the subscription has expired', async () => {
    const player = await launchPlayer('movie', DEMO_IDS.movie);
    provider.bodiesByAction.set('', '{"user_info":{"auth":1,"status":"Expired"}}');

    await failBothEngines(player);

    expect(await screen.findByText('Subscription expired')).toBeOnTheScreen();
  });

  it('moves to another version of its channel, with a notice', async () => {
    const player = await launchPlayer('live', DEMO_IDS.voltaSport2);

    await failBothEngines(player);
    await startConnection(player, 3);

    expect(player.props.source.uri).toMatch(/\/110\.m3u8$/);
    expect(screen.getByText(/Playing Volta Sport 2 instead/)).toBeOnTheScreen();
  });

  it('says that the provider has blocked the account', async () => {
    const player = await launchPlayer('movie', DEMO_IDS.movie);
    provider.bodiesByAction.set('', '{"user_info":{"auth":1,"status":"Banned"}}');

    await failBothEngines(player);

    expect(await screen.findByText('Your provider has blocked this account')).toBeOnTheScreen();
  });

  it('leads to the editor when the provider rejects the password', async () => {
    const player = await launchPlayer('movie', DEMO_IDS.movie);
    provider.bodiesByAction.set('', '{"user_info":{"auth":0}}');
    await failBothEngines(player);
    await screen.findByText('Wrong username or password');

    await pressButton('Edit playlist');

    expect(await screen.findByRole('heading', { name: 'Edit playlist' })).toBeOnTheScreen();
  });

  it('is retried from its own row in the channel list', async () => {
    const player = await launchPlayer('live', DEMO_IDS.kuzeyNews);
    await failBothEngines(player);

    await pressButton(/^Kuzey News/);

    expect((await waitForConnection(player, 3)).uri).toMatch(/\/101\.m3u8$/);
  });

  it('leads to another channel through the channel list', async () => {
    const player = await launchPlayer('live', DEMO_IDS.kuzeyNews);
    await failBothEngines(player);

    await pressButton(/^Yaban Nature/);

    expect((await waitForConnection(player, 3)).uri).toMatch(/\/103\.m3u8$/);
  });
});

describe('a stream', () => {
  it('displays "No connection" until the network returns, and then plays', async () => {
    const installation = await installPlaylist();
    const { connectivity } = installation.services;
    connectivity.setState({ isConnected: false });
    const player = await launchPlayer('live', DEMO_IDS.kuzeyNews, { installation });
    expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

    await act(() => connectivity.setState({ isConnected: true }));

    expect((await waitForConnection(player, 1)).uri).toMatch(/\/101\.m3u8$/);
  });

  it('reopens a locked movie at its position after the background and the PIN', async () => {
    const installation = await installPlaylist();
    await enableParentalControls(installation.services);
    const player = await launchPlayer('movie', DEMO_IDS.adultMovie, { installation, startSec: 0 });
    await enterPin();
    await startConnection(player, 1, 3600);
    await player.emitProgress(200, 3600);

    await setAppState('background');
    advanceClock(60_000);
    await setAppState('active');
    await enterPin();

    expect(await waitForConnection(player, 2)).toMatchObject({ startPositionSec: 200 });
  });

  it('says that a DRM entry is protected', async () => {
    const url =
      '#KODIPROP:inputstream.adaptive.license_type=com.widevine.alpha\nhttp://tv.example/1.mpd';

    await launchChannel([{ name: 'Kuzey', url }], 'Kuzey');

    expect(await screen.findByText('This stream is protected')).toBeOnTheScreen();
  });
});

describe('a catch-up programme of one hour', () => {
  const launchProgramme = (attributes) =>
    launchChannel([{ name: 'Kuzey', attributes }], 'Kuzey', {
      catchupStartSec: 1_700_000_000,
      catchupDurationSec: 3600,
    });

  it('skips by requesting the next minute when its stream has no duration', async () => {
    const player = await launchProgramme('catchup-source="?from={utc}&duration={duration}"');
    await startConnection(player, 1);

    await pressButton('Forward 15 seconds');

    expect((await waitForConnection(player, 2)).uri).toMatch(/from=1700000060&duration=3540$/);
  });

  it('leads back to the live stream when it fails', async () => {
    const player = await launchProgramme('catchup-source="?from={utc}"');
    await failBothEngines(player);

    await pressButton('Back to live');

    expect((await waitForConnection(player, 3)).uri).toBe('http://tv.example/live/0.m3u8');
  });

  it("has the file's duration when its URL holds no time", async () => {
    const player = await launchProgramme('catchup-source="http://tv.example/bulletin.mp4"');

    await startConnection(player, 1, 2700);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 45:00' });
  });
});
