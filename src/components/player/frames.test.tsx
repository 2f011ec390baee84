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
  ['portrait', PORTRAIT, null, { top: 47, width: 390, height: 219 }],
  ['landscape', LANDSCAPE, 'channels', { top: 0, width: 844, height: 390 }],
  ['landscape beside the subtitles', LANDSCAPE, 'subtitles', { top: 0, width: 444, height: 390 }],
])("returns the Player's video frame in %s", (_, layout, panelName, expectedFrame) => {
  expect(getPlayerVideoFrame(layout, panelName)).toEqual({ left: 0, ...expectedFrame });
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
  expect(getLivePaneFrame(1024, 80, 708)).toMatchObject({
    top: 80,
    left: 408,
    width: 592,
    height: 612,
  });
});

it("puts the Guide's pane under the end of its header", () => {
  expect(getGuidePaneFrame(1024, 20)).toMatchObject({
    top: 80,
    left: 716,
    width: 284,
    height: 160,
  });
});
