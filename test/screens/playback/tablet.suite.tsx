import { fireEvent, screen, waitFor, act } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { tabBarTop$ } from '~/store/store-layout';

import { fakeScheduleDate, installImportedGuide, renderWithGuide } from './guideSchedule';
import { enableParentalControls } from '../../parentalActions';
import { performGesture } from '../../performGesture';
import { launchPlayer, startConnection } from '../../playerActions';
import { renderApp, renderAppWithPlaylist } from '../../renderApp';
import { setTabletWindow, SPLIT_VIEW, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../../setWindow';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
} from '../../userActions';

async function playInPane(initialUrl, buttonName) {
  const { player } = await renderWithGuide(initialUrl);
  await pressButton(buttonName);
  return startConnection(player, 1);
}

const listOrientations = () =>
  screen.root
    .queryAll(({ props }) => props.screenOrientation)
    .map(({ props }) => props.screenOrientation);

describe('a tablet in landscape', () => {
  beforeEach(fakeScheduleDate);
  beforeEach(() => setTabletWindow(TABLET_LANDSCAPE));

  it("plays a channel beside Live's list, above its schedule", async () => {
    await playInPane('/', /^Kuzey News/);
    // Jest reports the same small height for every view, also for a tab.
    await act(async () => tabBarTop$.set(708));

    expect(await findButton('Remind me · Market Watch')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Live' })).toBeOnTheScreen();
  });

  it('leaves room for the actions under the video in a wide, short window', async () => {
    await setTabletWindow({ ...TABLET_LANDSCAPE, width: 1280, height: 600 });
    await playInPane('/', /^Kuzey News/);

    await act(async () => tabBarTop$.set(480));

    expect(await findButton('Playback options')).toBeOnTheScreen();
  });

  it('keeps one stream across full screen and a split view', async () => {
    const player = await playInPane('/', /^Kuzey News/);

    await pressButton('Full screen');
    await pressButton('Exit full screen');
    await setTabletWindow(SPLIT_VIEW);
    await findButton('Open player · Kuzey News');
    await setTabletWindow(TABLET_LANDSCAPE);

    expect(await findButton('Full screen')).toBeOnTheScreen();
    expect(player.connections).toHaveLength(1);
  });

  it('moves the video to the mini player on another tab', async () => {
    await playInPane('/', /^Kuzey News/);

    await navigateTo('/settings');

    expect(await findButton('Open player · Kuzey News')).toBeOnTheScreen();
  });

  it("keeps Live's search text across a rotation", async () => {
    await renderWithGuide('/');
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'volta');

    await setTabletWindow(TABLET_PORTRAIT);

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('volta');
  });

  it("displays the selected programme above the Guide's grid", async () => {
    await renderWithGuide('/guide');
    await screen.findByText('All about Evening Bulletin.');

    await pressButton(/^Market Watch/);

    expect(await screen.findByText('All about Market Watch.')).toBeOnTheScreen();
    expect(queryButton(/^Market Watch/)).toBeSelected();
  });

  it('stays in the Guide after a downward swipe on its video', async () => {
    await playInPane('/guide', /^Cup Final/);

    await performGesture('video-swipe', { translationX: 0, translationY: 120 });

    expect(screen.getByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
  });

  it.each(['/', '/guide'])(
    'removes a channel from the panes of %s when its unlock ends',
    async (initialUrl) => {
      const { services } = await installImportedGuide();
      await enableParentalControls(services);
      await renderApp({ services, initialUrl });
      await act(async () => lockPolicy.startUnlock());
      await pressButton(/Endgame/);
      const player = await startConnection(services.player, 1);

      await act(async () => lockPolicy.endUnlock());

      await waitFor(() => expect(player.props).toBeNull());
      expect(screen.queryAllByText(/Endgame|Midnight Chess/)).toEqual([]);
    }
  );

  it('has one Play button in the two columns of a movie', async () => {
    await renderAppWithPlaylist({ initialUrl: '/movie-detail?itemId=movie:203' });

    await screen.findByRole('heading', { name: 'Deep Hush' });

    expect(listButtonLabels('Play')).toEqual(['Play']);
  });
});

describe('rotation', () => {
  beforeEach(fakeScheduleDate);

  it('is limited to the Guide and its sheets on a phone', async () => {
    await renderWithGuide('/guide');

    await pressButton('Choose a day');

    expect(listOrientations()).toEqual(['portrait_up', 'default', 'default']);
  });

  it('is allowed in the tabs of a tablet, also in a split view', async () => {
    await setTabletWindow(SPLIT_VIEW);
    await renderWithGuide('/');

    await screen.findByRole('heading', { name: 'Live' });

    expect(listOrientations()).toEqual([expect.stringMatching(/^(?:all|default)$/)]);
  });

  it('is not needed for full screen on a tablet', async () => {
    await setTabletWindow(TABLET_PORTRAIT);
    await startConnection(await launchPlayer('movie', 'movie:203'), 1, 3600);

    await pressButton('Full screen');

    expect(await findButton('Exit full screen')).toBeOnTheScreen();
  });

  it('has no full screen layout in a narrow split view', async () => {
    await setTabletWindow(TABLET_PORTRAIT);
    await startConnection(await launchPlayer('movie', 'movie:203'), 1, 3600);
    await pressButton('Full screen');

    await setTabletWindow(SPLIT_VIEW);

    expect(listButtonLabels(/full screen|Lock screen/i)).toEqual([]);
  });
});
