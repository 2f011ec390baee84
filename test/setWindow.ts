import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PORTRAIT = { width: 390, height: 844, fontScale: 1 };
export const LANDSCAPE = { width: 844, height: 390, fontScale: 1 };

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

/** Rotates or resizes the window, or changes the system's text size. */
export function setWindow(window) {
  return act(async () => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window } }));
}
