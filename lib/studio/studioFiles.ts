import { MAX_MUSIC_BYTES } from '@/domain/api/uploads';
import { BRAND_NAME } from '@/domain/brand';
import { AppError } from '@/domain/errors';
import { formatBytes } from '@/domain/formatting';
import { MAX_FILE_NAME_LENGTH } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import type { PickedFile } from '@/lib/import/mediaPicker';
import { getAccountDirectory } from '@/lib/localMedia/mediaPaths';
import type { SessionServices } from '@/lib/session/sessionServices';
import { convertStorageError } from '@/lib/sync/storageErrors';

type FileServices = Pick<SessionServices, 'fileStore' | 'mediaStore' | 'createId'>;

/** Uploads a picked music file, deletes the picker's copy, and resolves to the id of the new MusicFile. */
export async function uploadMusic(
  { fileStore, mediaStore, createId }: FileServices,
  { uri, fileName: pickedName }: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const fileName = (pickedName ?? 'Music').slice(-MAX_FILE_NAME_LENGTH);
  try {
    const bytes = await fileStore.getSizeBytesAtUri(uri);
    if (!bytes)
      throw new AppError('unreadableMedia', 'The music file is empty', { userMessage: `“${fileName}” is empty.` });
    if (bytes > MAX_MUSIC_BYTES) {
      throw new AppError('fileTooLarge', `bytes is ${bytes}, above ${MAX_MUSIC_BYTES}`, {
        userMessage: `“${fileName}” is too large. Music can be up to ${formatBytes(MAX_MUSIC_BYTES)}.`,
      });
    }
    const id = createId();
    await mediaStore.putObject(buildObjectKey('music', id), { uri, bytes, fileName }, (sent) =>
      onProgress(sent / bytes),
    );
    return id;
  } finally {
    await fileStore.deleteAtUri(uri);
  }
}

/** Holds the downloads that saving and sharing need. */
export function getExportDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/studio`;
}

/** Returns the URI of a local copy of an export's video, and downloads it unless the copy exists. */
export async function downloadExport(
  { fileStore, mediaStore }: FileServices,
  accountId: string,
  exportId: string,
): Promise<string> {
  const path = `${getExportDirectory(accountId)}/${exportId}/${BRAND_NAME}.mp4`;
  try {
    if ((await fileStore.getSizeBytes(path)) === null) {
      await fileStore.download(await mediaStore.getUrl(buildObjectKey('studioOutput', exportId)), path);
    }
  } catch (error) {
    throw convertStorageError(error, `Downloading export ${exportId}`);
  }
  return fileStore.getUri(path);
}
