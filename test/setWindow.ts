import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PORTRAIT = { width: 390, height: 844, fontScale: 1 };
export const LANDSCAPE = { width: 844, height: 390, fontScale: 1 };
export const TABLET_LANDSCAPE = { width: 1024, height: 768, fontScale: 1 };
export const TABLET_PORTRAIT = { width: 768, height: 1024, fontScale: 1 };
export const SPLIT_VIEW = { width: 320, height: 768, fontScale: 1 };

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW, screen: PORTRAIT }));

/** Rotates or resizes the window, or changes the system's text size. */
export function setWindow(window, screen = PORTRAIT) {
  return act(async () => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window }, screen }));
}

export const setTabletWindow = (window) => setWindow(window, TABLET_LANDSCAPE);
