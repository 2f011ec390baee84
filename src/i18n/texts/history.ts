import type { Texts } from '../types';

export const historyTexts = {} satisfies Texts;
