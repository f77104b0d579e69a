import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const THUMBNAIL_MAX_SIZE = 480;
const JPEG_QUALITY = 0.75;

/** Writes a thumbnail to the cache directory and resolves to its URI. The manipulator applies the EXIF orientation. */
export async function saveScaledJpeg(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  // A decoded photo occupies tens of megabytes of native memory, which the garbage collector does not account for.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const scale = Math.min(1, THUMBNAIL_MAX_SIZE / Math.max(original.width, original.height));
    const scaled = await context.resize({ width: Math.max(1, Math.floor(original.width * scale)) }).renderAsync();
    nativeObjects.push(scaled);
    return (await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
