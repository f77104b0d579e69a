import type { MediaPicker, PickedFile, PickedMedia } from '@/lib/import/mediaPicker';

const EXIF_SEARCH_BYTES = 64 * 1024;
const EXIF_DATE_TIME_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/;

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), fileName: file.name };
}

/** Takes the first EXIF timestamp in the file's header, which in an unedited photo equals `DateTimeOriginal`. */
async function readImage(file: File): Promise<PickedMedia['image']> {
  const bitmap = file.type.startsWith('image/') ? await createImageBitmap(file).catch(() => null) : null;
  if (!bitmap) return null;
  const headerText = await file.slice(0, EXIF_SEARCH_BYTES).text();
  const exifDateTime = EXIF_DATE_TIME_PATTERN.exec(headerText)?.[0] ?? null;
  return { width: bitmap.width, height: bitmap.height, exifDateTime };
}

export const previewMediaPicker: MediaPicker = {
  async pickMedia({ source, selection }) {
    const allowsMultiple = selection === 'multiple';
    const files = await chooseFiles(
      source === 'photos' && allowsMultiple ? 'video/*,image/*' : 'video/*',
      allowsMultiple,
    );
    return Promise.all(files.map(async (file) => ({ ...toPickedFile(file), image: await readImage(file) })));
  },

  async pickMusic() {
    const [file] = await chooseFiles('audio/*', false);
    return file ? toPickedFile(file) : null;
  },
};
