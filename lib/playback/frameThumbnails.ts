import { createSerialQueue } from '@/lib/async/serialQueue';
import type { MediaFiles } from '@/lib/localMedia/mediaFiles';
import { getAccountDirectory } from '@/lib/localMedia/mediaPaths';
import type { DeviceServices } from '@/lib/session/deviceServices';

/** Creates small pictures of videos at given times, one at a time, and keeps them until the next session. */
export class FrameThumbnails {
  private readonly urisByFileName = new Map<string, string>();
  private readonly enqueue = createSerialQueue();
  private readonly directory: string;

  constructor(
    accountId: string,
    private readonly mediaFiles: Pick<MediaFiles, 'locateOriginal'>,
    private readonly services: Pick<DeviceServices, 'createThumbnail' | 'fileStore'>,
  ) {
    this.directory = `${getAccountDirectory(accountId)}/frames`;
    // If the deletion fails, the previous session's files are overwritten or deleted by the next one.
    void this.enqueue(() => Promise.allSettled([services.fileStore.delete(this.directory)]));
  }

  findUri(mediaId: string, timeMs: number): string | undefined {
    return this.urisByFileName.get(buildFileName(mediaId, timeMs));
  }

  /** Resolves when `findUri` has the picture, or without decoding it if `signal` aborts while it is queued. */
  loadThumbnail(mediaId: string, timeMs: number, signal: AbortSignal): Promise<void> {
    const fileName = buildFileName(mediaId, timeMs);
    return this.enqueue(async () => {
      if (signal.aborted || this.urisByFileName.has(fileName)) return;
      const { createThumbnail, fileStore } = this.services;
      const { uri } = await this.mediaFiles.locateOriginal(mediaId);
      const path = `${this.directory}/${fileName}`;
      await fileStore.moveIn(await createThumbnail({ uri, kind: 'video', timeMs }), path);
      this.urisByFileName.set(fileName, await fileStore.getUri(path));
    });
  }
}

function buildFileName(mediaId: string, timeMs: number): string {
  return `${mediaId}.${Math.round(timeMs)}.jpg`;
}
