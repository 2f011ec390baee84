import type { Texts } from '../types';

export const epgTexts = {} satisfies Texts;
