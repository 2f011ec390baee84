import type { Texts } from '../types';

export const favoritesTexts = {} satisfies Texts;
