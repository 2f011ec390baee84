import type { Texts } from '../types';

export const searchTexts = {} satisfies Texts;
