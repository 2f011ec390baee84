import type { Texts } from '../types';

export const parentalTexts = {} satisfies Texts;
