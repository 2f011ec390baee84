import type { Texts } from '../types';

export const aboutTexts = {} satisfies Texts;
