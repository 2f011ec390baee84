import { fireEvent, screen } from '@testing-library/react-native';

import { settingsStore$ } from '~/store/store-settings';

import { createCopies, fakeScheduleDate, PLAYER_URL, renderWithGuide } from './guideSchedule';
import { formatPlaylist } from '../../formatPlaylist';
import { performGesture } from '../../performGesture';
import {
  findEpisodeId,
  launchPlayer,
  startConnection,
  waitForConnection,
} from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { LANDSCAPE, PORTRAIT, setWindow } from '../../setWindow';
import { serveBody } from '../../testProvider';
import { findButton, navigateTo, pressButton, queryButton, selectOption } from '../../userActions';

const ENTRIES = [
  { name: 'Kuzey', group: 'News' },
  { name: 'Volta', group: 'Sports' },
  { name: 'Harborview', group: 'News' },
  { name: 'Tambur', group: 'Music', attributes: 'radio="true"' },
];

const installEntries = () => installPlaylist(serveBody(formatPlaylist(ENTRIES)));
const findHeading = (name) => screen.findByRole('heading', { name });

async function playChannel(window, channelId = 'live;News;Kuzey') {
  await setWindow(window);
  const installation = await installEntries();
  return startConnection(await launchPlayer('live', channelId, { installation }), 1);
}

async function playFirstOfTwoFavorites() {
  await renderApp(await installEntries());
  for (const name of ['Kuzey', 'Harborview']) await fireEvent(await findButton(name), 'longPress');
  await findButton('Harborview · Favorite');
  await navigateTo('/favorites');
  await pressButton('Kuzey');
}

function isInScrollView(element) {
  return element !== null && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
}

describe('the portrait Player', () => {
  it('plays a channel from the list under the video', async () => {
    const player = await playChannel(PORTRAIT);

    await pressButton('Harborview');

    expect((await waitForConnection(player, 2)).uri).toMatch(/\/2\.m3u8$/);
    expect(await findButton('Harborview')).toBeSelected();
  });

  it('returns to the previous channel with Last channel', async () => {
    await playChannel(PORTRAIT);
    await pressButton('Harborview');

    await pressButton('Last channel');

    expect(await findHeading('Kuzey')).toBeOnTheScreen();
  });

  it('plays an episode of another season', async () => {
    await setWindow(PORTRAIT);
    const installation = await installPlaylist();
    const episodeId = await findEpisodeId(installation, 'Harbor Crossing', {
      season: 1,
      number: 3,
    });
    await launchPlayer('episode', episodeId, { installation });
    expect(await findButton(/^3\. The Far Pier/)).toBeSelected();

    await pressButton('Season 2');
    await pressButton(/^1\. /);

    expect(await screen.findByText('S2 E1 · Harbor Crossing')).toBeOnTheScreen();
  });

  it.each([
    [false, PORTRAIT],
    [true, { ...PORTRAIT, fontScale: 2 }],
    [true, { ...PORTRAIT, width: 320, height: 568 }],
  ])('scrolls its actions with the list: %s in %j', async (expected, window) => {
    await playChannel(window);
    await findButton('Volta');

    expect(isInScrollView(await findButton('Playback options'))).toBe(expected);
  });

  describe('on a small phone', () => {
    beforeEach(async () => {
      await setWindow({ ...PORTRAIT, width: 320, height: 568 });
      const installation = await installPlaylist(serveBody(formatPlaylist(createCopies(50))));
      await launchPlayer('live', 'live;News;Copy 40', { installation });
    });

    it('starts its list at the playing channel', async () => {
      await findButton('Copy 41');

      expect(queryButton('Copy 39')).toBeNull();
    });

    it('lists the earlier channels on request', async () => {
      await pressButton('Show from the first channel');

      expect(await findButton('Copy 0')).toBeOnTheScreen();
    });
  });
});

describe('Next channel follows', () => {
  it('the category that playback started from', async () => {
    await renderApp(await installEntries());
    await pressButton('News');
    await pressButton('Kuzey');

    await pressButton('Next channel');

    expect(await findHeading('Harborview')).toBeOnTheScreen();
  });

  it('Favorites when playback started there', async () => {
    await playFirstOfTwoFavorites();

    await pressButton('Next channel');

    expect(await findHeading('Harborview')).toBeOnTheScreen();
  });
});

describe('the landscape Player', () => {
  it('keeps the stream across a rotation', async () => {
    const player = await playChannel(PORTRAIT);

    await setWindow(LANDSCAPE);

    expect(await findButton('Exit full screen')).toBeOnTheScreen();
    expect(player.connections).toHaveLength(1);
  });

  it('names the list and the position in it', async () => {
    await playFirstOfTwoFavorites();
    await setWindow(LANDSCAPE);

    await pressButton('Next channel');

    expect(await screen.findByText('Favorites · 2 of 2')).toBeOnTheScreen();
  });

  it('displays the programme with its times', async () => {
    fakeScheduleDate();
    await setWindow(LANDSCAPE);

    await renderWithGuide(PLAYER_URL);

    for (const text of ['Evening Bulletin', '21:00', '21:25', 'Next: Market Watch'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('plays a channel from its panel, with large text', async () => {
    const player = await playChannel({ ...LANDSCAPE, fontScale: 2 });

    await pressButton('Channels');
    await pressButton('Volta');

    expect((await waitForConnection(player, 2)).uri).toMatch(/\/1\.m3u8$/);
  });

  it('changes to the previous channel on a downward swipe', async () => {
    await playChannel(LANDSCAPE, 'live;Sports;Volta');

    await performGesture('video-swipe', { translationX: 0, translationY: 120 });

    expect(await findHeading('Kuzey')).toBeOnTheScreen();
  });
});

describe('the touch lock', () => {
  beforeEach(async () => {
    await playChannel(LANDSCAPE);
    await pressButton('Lock screen');
  });

  it('displays no control after a tap', async () => {
    await pressButton('Screen locked');
    await pressButton('Hold to unlock');

    expect(queryButton(/Pause|Back|channel/)).toBeNull();
  });

  it('ends with a long press on the padlock', async () => {
    await fireEvent(await findButton('Hold to unlock'), 'longPress');

    expect(await findButton('Pause')).toBeOnTheScreen();
  });
});

describe('radio', () => {
  const playRadio = () => playChannel(PORTRAIT, 'live;Music;Tambur');

  it('offers the sleep timer', async () => {
    await playRadio();

    await selectOption('30 min');

    expect(screen.getByText(/^Playback stops at/)).toBeOnTheScreen();
  });

  it('starts on the engine with background audio when Settings has VLC', async () => {
    settingsStore$.engine.set('alt');

    const player = await playRadio();

    expect(player).toMatchObject({ engine: 'native', props: { isAudioOnly: true } });
  });

  it('shows its video on request', async () => {
    await playRadio();

    await pressButton('Show video');

    expect(await findButton('Full screen')).toBeOnTheScreen();
  });
});
