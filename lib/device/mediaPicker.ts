import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { MediaPicker, PickedFile, PickedMedia } from '@/lib/import/mediaPicker';

function toPickedMedia({ uri, fileName, type, width, height, exif }: ImagePickerAsset): PickedMedia {
  // Android does not copy an asset of unknown type. An import would move or delete the user's original at `uri`.
  if (type === null) throw new Error('The picker returned an asset whose type is null');
  // For an undecodable image, iOS reports a size of 0 and Android a size of -1.
  const isDecodedImage = type === 'image' && width > 0 && height > 0;
  const exifDateTime: unknown = exif?.DateTimeOriginal;
  return {
    uri,
    fileName: fileName ?? null,
    image: isDecodedImage
      ? { width, height, exifDateTime: typeof exifDateTime === 'string' ? exifDateTime : null }
      : null,
  };
}

/** The system photo picker runs outside the app, so it needs no permission. */
async function pickFromPhotos(allowsMultiple: boolean): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowsMultiple ? ['videos', 'images'] : ['videos'],
    allowsMultipleSelection: allowsMultiple,
    exif: true,
    // With these two values, both platforms copy the original file instead of encoding it again.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(toPickedMedia);
}

async function pickDocuments(type: string, allowsMultiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: allowsMultiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
}

export const deviceMediaPicker: MediaPicker = {
  async pickMedia({ source, selection }) {
    const allowsMultiple = selection === 'multiple';
    if (source === 'photos') return pickFromPhotos(allowsMultiple);
    const files = await pickDocuments('video/*', allowsMultiple);
    return files.map((file) => ({ ...file, image: null }));
  },

  async pickMusic() {
    const [file] = await pickDocuments('audio/*', false);
    return file ?? null;
  },
};
