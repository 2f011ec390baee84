import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  createCopies,
  expectStreamUri,
  fakeScheduleDate,
  installImportedGuide,
  parseTimeMs,
  renderWithGuide,
} from './guideSchedule';
import { enableParentalControls } from '../../parentalActions';
import { startConnection, waitForConnection } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { setTabletWindow, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../../setWindow';
import {
  findButton,
  listButtonLabels,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
} from '../../userActions';

async function chooseTomorrow() {
  await pressButton('Choose a day');
  await selectOption('Tomorrow · 11 Mar');
  await findButton(/^Monday Debate/);
}

const findTimeline = (element) =>
  element.props.horizontal ? element : findTimeline(element.parent);

describe('Guide', () => {
  beforeEach(fakeScheduleDate);

  // A native scroll view reports a programmatic scroll, and the preset's mock does not.
  beforeEach(() => {
    ScrollView.prototype.scrollTo.mockImplementation(function emitScroll(contentOffset) {
      if (this.props.horizontal) this.props.onScroll?.({ nativeEvent: { contentOffset } });
    });
  });
  afterEach(() => ScrollView.prototype.scrollTo.mockReset());

  it('plays the channel of a current programme', async () => {
    const services = await renderWithGuide('/guide');

    await pressButton('Cup Final · Volta Sport · 21:00 – 23:00 · On now');

    await expectStreamUri(services, 'http://tv.example/live/1.m3u8');
  });

  it('describes a past programme without an archive, and offers no replay', async () => {
    await renderWithGuide('/guide');

    await pressButton(/^Warm-up/);

    expect(await screen.findByText('All about Warm-up.')).toBeOnTheScreen();
    expect(queryButton('Play programme')).toBeNull();
  });

  it('plays a past programme from the archive', async () => {
    const services = await renderWithGuide('/guide');

    await pressButton(/^Tide Tables/);
    await pressButton('Play programme');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2015&minutes=45');
  });

  it('resumes a past programme from History, at the second where it stopped', async () => {
    const { player } = await renderWithGuide('/guide');
    await pressButton(/^Tide Tables/);
    await pressButton('Play programme');
    await startConnection(player, 1, 2700);
    await player.emitProgress(938, 2700);
    await pressButton('Back');
    await navigateTo('/history');

    await pressButton('Tide Tables, Kuzey News · 29 min left, Resume');

    expect(await waitForConnection(player, 2)).toMatchObject({
      uri: 'http://tv.example/live/0.m3u8?from=2030&minutes=30',
      startPositionSec: 38,
    });
  });

  it('starts the current programme over from its details', async () => {
    const services = await renderWithGuide('/guide');

    await fireEvent(await findButton(/^Evening Bulletin/), 'longPress');
    await pressButton('Start over');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2100&minutes=26');
  });

  it('moves between a chosen day and the current time, repeatedly', async () => {
    await renderWithGuide('/guide');
    await chooseTomorrow();
    await pressButton('Now');
    await findButton(/^Evening Bulletin/);

    await chooseTomorrow();

    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it('scrolls to the evening with Tonight, and then offers Now', async () => {
    jest.setSystemTime(parseTimeMs('10T12:00'));
    await renderWithGuide('/guide');

    await pressButton('Tonight');

    await findButton(/^Warm-up/);
    expect(queryButton('Now')).toBeOnTheScreen();
  });

  it('keeps its time when a rotation changes its scale', async () => {
    await setTabletWindow(TABLET_PORTRAIT);
    await renderWithGuide('/guide');
    const timeline = findTimeline(await findButton(/^Cup Final/));

    await setTabletWindow(TABLET_LANDSCAPE);
    await fireEvent(timeline, 'contentSizeChange', 0, 0);

    // 20:58 is at the channel column, at 5 points per minute.
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 6290, animated: false });
  });

  it('names the gaps before and after the programmes', async () => {
    jest.setSystemTime(parseTimeMs('10T19:00'));

    await renderWithGuide('/guide');

    await findButton(/^Warm-up/);
    expect(listButtonLabels('No programme information · Volta Sport')).toHaveLength(2);
  });

  it('lists only the channels of the selected category', async () => {
    await renderWithGuide('/guide');

    await pressButton('Sports');

    await findButton(/^Cup Final/);
    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it('lists only favorite channels under Favorites', async () => {
    await renderWithGuide('/guide');
    await fireEvent(await findButton('Volta Sport'), 'longPress');

    await pressButton('Favorites');

    await findButton(/^Cup Final/);
    expect(queryButton(/^Evening Bulletin/)).toBeNull();
  });

  it("does not open a locked channel's programme from a link", async () => {
    const { services } = await installImportedGuide();
    await enableParentalControls(services);
    const query = `itemId=live;Adult;Midnight Chess&startSec=${parseTimeMs('10T21:00') / 1000}`;

    await renderApp({ services, initialUrl: `/sheets/programme?${query}` });

    expect(await screen.findByText('Programme not available')).toBeOnTheScreen();
  });

  it('mounts only the cells near the screen, for 10,000 channels', async () => {
    await renderWithGuide('/guide', createCopies(10_000));

    await findButton(/^Evening Bulletin · Copy 10 ·/);

    expect(screen.getAllByLabelText(/Copy \d/).length).toBeLessThan(150);
    expect(screen.queryAllByText('Early Edition')).toHaveLength(0);
  });
});
