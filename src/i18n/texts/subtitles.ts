import type { Texts } from '../types';

export const subtitlesTexts = {} satisfies Texts;
