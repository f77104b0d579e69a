import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its content type', async () => {
  await deviceShareSheet.shareFile('file:///documents/clip.mp4', 'video/mp4');

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/clip.mp4', { mimeType: 'video/mp4' });
});

test('shares text as the message, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await deviceShareSheet.shareText('1A 2S');

  expect(share).toHaveBeenCalledWith({ message: '1A 2S' });
});
