import * as Clipboard from 'expo-clipboard';

import type { AppServices } from '@/services/app-services';

export const deviceClipboard: AppServices['clipboard'] = {
  readText: () => Clipboard.getStringAsync(),

  async writeText(text) {
    const isWritten = await Clipboard.setStringAsync(text);
    if (!isWritten) throw new Error('Clipboard.setStringAsync returned false');
  },
};
