import { openBrowserAsync } from 'expo-web-browser';

import type { Translator } from '~/i18n/translator';

import { showToast } from '../common/showToast';

export async function openTrailer({ t }: Translator, trailerKey: string): Promise<void> {
  try {
    await openBrowserAsync(`https://www.youtube.com/watch?v=${encodeURIComponent(trailerKey)}`);
  } catch {
    // Android rejects when no browser is installed.
    showToast(t('details.trailerFailed'));
  }
}
