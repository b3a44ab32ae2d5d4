import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { SystemActions } from '@/lib/ports/system-actions';

export const systemActions: SystemActions = {
  openAppSettings: Linking.openSettings,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
