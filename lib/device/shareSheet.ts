import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/lib/sharing/sharingServices';

export const deviceShareSheet: ShareSheet = {
  // Android reads `mimeType`. iOS derives the type from the extension of `fileUri`.
  shareFile: (fileUri, contentType) => shareAsync(fileUri, { mimeType: contentType }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
