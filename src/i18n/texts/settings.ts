import type { Texts } from '../types';

export const settingsTexts = {} satisfies Texts;
