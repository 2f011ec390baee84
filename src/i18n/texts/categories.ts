import type { Texts } from '../types';

export const categoriesTexts = {} satisfies Texts;
