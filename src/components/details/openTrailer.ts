import { openBrowserAsync } from 'expo-web-browser';

import type { Translator } from '~/i18n/translator';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';

export async function openTrailer({ t }: Translator, trailerKey: string): Promise<void> {
  try {
    await openBrowserAsync(`https://www.youtube.com/watch?v=${encodeURIComponent(trailerKey)}`);
  } catch (error) {
    // Android rejects when no browser is installed.
    logError('openTrailer', error);
    showToast(t('details.trailerFailed'));
  }
}
