import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '~/services/clipboard';

export const deviceClipboardService: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
