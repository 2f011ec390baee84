import {
  getGuidePaneFrame,
  getLivePaneFrame,
  getMiniPlayerFrame,
  getMiniVideoFrame,
  getPlayerVideoFrame,
} from './frames';

const PORTRAIT = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, videoHeight: 219 };
const LANDSCAPE = { width: 844, height: 390, isLandscape: true, getPanelWidth: () => 400 };

it.each([
  { panelName: null, hasSubtitles: true, width: 844 },
  { panelName: 'playback', hasSubtitles: false, width: 844 },
  { panelName: 'playback', hasSubtitles: true, width: 444 },
  { panelName: 'subtitles', hasSubtitles: false, width: 444 },
])(
  'makes the landscape video $width wide for panelName=$panelName, hasSubtitles=$hasSubtitles',
  ({ panelName, hasSubtitles, width }) => {
    const frame = getPlayerVideoFrame(LANDSCAPE, panelName, hasSubtitles);

    expect(frame).toEqual({ top: 0, left: 0, width, height: 390 });
  }
);

it('puts the portrait video under the status bar', () => {
  const frame = getPlayerVideoFrame(PORTRAIT, null, false);

  expect(frame).toEqual({ top: 47, left: 0, width: 390, height: 219 });
});

it.each([
  ['the tab bar', 761, 689],
  ['the safe area of a screen without tabs', null, 738],
])('puts the mini player 8 points above %s', (_, tabBarTop, top) => {
  expect(getMiniPlayerFrame(PORTRAIT, tabBarTop)).toEqual({
    top,
    left: 16,
    width: 358,
    height: 64,
  });
});

it('puts a video of 85 by 48 points inside the mini player', () => {
  expect(getMiniVideoFrame({ top: 689, left: 16 })).toMatchObject({
    top: 697,
    left: 24,
    width: 85,
    height: 48,
  });
});

it("puts Live's pane between the list, the margin and the tab bar", () => {
  expect(getLivePaneFrame({ top: 80, bottom: 708, left: 8, right: 1016 })).toMatchObject({
    top: 80,
    left: 408,
    width: 592,
    height: 612,
  });
});

it("puts the Guide's pane under the end of its header", () => {
  expect(getGuidePaneFrame({ top: 20, right: 1016 })).toMatchObject({
    top: 80,
    left: 716,
    width: 284,
    height: 160,
  });
});
