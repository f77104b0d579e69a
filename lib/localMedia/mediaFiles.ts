import { createStore } from 'zustand/vanilla';

import { AppError, getErrorCode } from '@/domain/errors';
import { buildObjectKey } from '@/domain/objectKeys';
import { trackingPathSchema, type Media } from '@/domain/records/log';
import { createInFlightCache } from '@/lib/async/inFlightCache';
import type { SessionContext } from '@/lib/session/sessionContext';
import { convertStorageError } from '@/lib/sync/storageErrors';

import type { LocalFileIndex } from './localFileIndex';
import { buildOriginalFileName, getOriginalPath, getThumbnailPath, getTrackingPathFilePath } from './mediaPaths';

const NEEDS_CONNECTION_MESSAGE = 'This clip is in the cloud and needs a connection.';
const ON_OTHER_DEVICE_MESSAGE = "This clip hasn't uploaded from the phone that filmed it yet.";

const DOWNLOAD_FAILED_MESSAGE = "The download didn't finish. Check your connection and try again.";

export interface MediaLocation {
  uri: string;
  isLocal: boolean;
}

/** Finds a Media's original, thumbnail and tracking path: on the device if they are there, otherwise in the cloud. */
export class MediaFiles {
  /** The fraction received of each original that is being downloaded, by Media id. */
  readonly downloads = createStore<Readonly<Record<string, number | undefined>>>(() => ({}));

  private readonly shareDownload = createInFlightCache<string>();
  private readonly shareThumbnail = createInFlightCache<string | null>();

  constructor(
    private readonly context: SessionContext,
    private readonly index: LocalFileIndex,
  ) {}

  /** Returns the local file or a signed URL. Rejects with `offline`, `mediaNotUploaded`, `fileMissing` or `notFound`. */
  async locateOriginal(mediaId: string): Promise<MediaLocation> {
    const localUri = await this.index.findUri(mediaId);
    if (localUri !== null) return { uri: localUri, isLocal: true };
    return { uri: await this.getOriginalUrl(this.getMedia(mediaId)), isLocal: false };
  }

  async hasLocalOriginal(mediaId: string): Promise<boolean> {
    return (await this.index.findUri(mediaId)) !== null;
  }

  /** Restarts the 7 days after which cleanup removes the local file. */
  markOpened(mediaId: string): Promise<void> {
    return this.index.update(mediaId, { lastUsedAtMs: Date.now() });
  }

  /** Returns the URI of the local original, after downloading it if necessary. */
  getLocalUri(mediaId: string): Promise<string> {
    return this.shareDownload(mediaId, async () => (await this.index.findUri(mediaId)) ?? this.download(mediaId));
  }

  /** Keeping downloads the original if necessary, and exempts it from cleanup. */
  async setKeptOnPhone(mediaId: string, isKept: boolean): Promise<void> {
    if (isKept) await this.getLocalUri(mediaId);
    await this.index.update(mediaId, { isKept, lastUsedAtMs: Date.now() });
  }

  /** Returns the URI of the cached thumbnail, after creating or downloading it. Null means that there is no source. */
  getThumbnailUri(mediaId: string): Promise<string | null> {
    return this.shareThumbnail(mediaId, async () => {
      const { fileStore } = this.context.services;
      const path = getThumbnailPath(this.context.accountId, mediaId);
      const isCached = (await fileStore.getSizeBytes(path)) !== null;
      return isCached || (await this.cacheThumbnail(this.getMedia(mediaId), path)) ? fileStore.getUri(path) : null;
    });
  }

  /** Returns the encoded samples, or null for a clip without a path. Rejects with `offline` if they are not cached. */
  async loadTrackingPath(mediaId: string): Promise<string | null> {
    const { accountId, remoteLog, services } = this.context;
    const media = this.getMedia(mediaId);
    if (media.trackingPathRevision === null) return null;
    const path = getTrackingPathFilePath(accountId, media);
    const cachedSamples = await services.fileStore.readText(path);
    if (cachedSamples !== null) return cachedSamples;

    if (!this.isOnline()) throw new AppError('offline', `The tracking path of ${mediaId} is not cached`);
    const record = trackingPathSchema.safeParse(await remoteLog.readDocument('trackingPaths', mediaId)).data;
    if (record) await services.fileStore.writeText(path, record.encodedSamples);
    return record?.encodedSamples ?? null;
  }

  private isOnline(): boolean {
    return this.context.services.networkMonitor.getState().isOnline;
  }

  private getMedia(mediaId: string): Media {
    const media = this.context.replica.log.getState().media.get(mediaId);
    if (!media) throw new AppError('notFound', `Media ${mediaId} does not exist`);
    return media;
  }

  private async getOriginalUrl({ id, uploadState }: Media): Promise<string> {
    const file = this.index.get(id);
    if (uploadState !== 'uploaded' && !file?.isUploaded) {
      if (file) throw new AppError('fileMissing', `The only file of ${id} is missing`);
      throw new AppError('mediaNotUploaded', `${id} is on another device`, { userMessage: ON_OTHER_DEVICE_MESSAGE });
    }
    const offlineError = new AppError('offline', `${id} is only in the cloud`, {
      userMessage: NEEDS_CONNECTION_MESSAGE,
    });
    if (!this.isOnline()) throw offlineError;
    return this.context.services.mediaStore.getUrl(buildObjectKey('original', id)).catch((error: unknown) => {
      // The network monitor can take a while to notice that a Wi-Fi network has no internet.
      throw getErrorCode(error) === 'offline' ? offlineError : error;
    });
  }

  private async cacheThumbnail(media: Media, path: string): Promise<boolean> {
    const { createThumbnail, fileStore, mediaStore } = this.context.services;
    const uri = await this.index.findUri(media.id);
    if (uri !== null) {
      await fileStore.moveIn(
        await createThumbnail({ uri, kind: media.kind, timeMs: (media.durationMs ?? 0) / 2 }),
        path,
      );
      return true;
    }
    if (media.thumbKey === null || !this.isOnline()) return false;
    await fileStore.download(await mediaStore.getUrl(media.thumbKey), path);
    return true;
  }

  private async download(mediaId: string): Promise<string> {
    const { accountId, replica, services, signal } = this.context;
    const media = this.getMedia(mediaId);
    const url = await this.getOriginalUrl(media);
    if ((await services.fileStore.getAvailableBytes()) < media.bytes) {
      throw new AppError('diskFull', `Fewer than ${media.bytes} bytes are available`);
    }

    const fileName = this.index.get(mediaId)?.fileName ?? buildOriginalFileName(media);
    const path = getOriginalPath(accountId, fileName);
    const onProgress = (bytes: number): void => this.downloads.setState({ [mediaId]: bytes / media.bytes });
    try {
      onProgress(0);
      await services.fileStore.download(url, path, { onProgress, signal });
      await this.index.add({
        fileName,
        media,
        skaterId: replica.log.getState().activities.get(media.activityId)?.skaterId ?? null,
        isUploaded: true,
        isKept: false,
        lastUsedAtMs: Date.now(),
        pendingEdits: [],
      });
    } catch (error) {
      const storageError = convertStorageError(error, `Downloading ${mediaId}`);
      if (storageError.code !== 'internal') throw storageError;
      throw new AppError('offline', storageError.message, { cause: error, userMessage: DOWNLOAD_FAILED_MESSAGE });
    } finally {
      this.downloads.setState({ [mediaId]: undefined });
    }
    return services.fileStore.getUri(path);
  }
}
