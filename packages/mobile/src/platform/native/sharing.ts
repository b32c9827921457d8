// The clipboard and the share sheet.

import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../types';

export function createSharing(): Sharing {
  return {
    async copyText(text) {
      Clipboard.setString(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
