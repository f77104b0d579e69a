import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { idSchema } from '@/domain/records/fields';
import { mediaSchema } from '@/domain/records/log';
import { createSerialQueue } from '@/lib/async/serialQueue';
import { editSchema } from '@/lib/log/edits';
import type { SessionContext } from '@/lib/session/sessionContext';

import { getOriginalPath } from './mediaPaths';

const FILE_SECTION = 'files';

const localFileSchema = z.object({
  /** The storage key's name too. It stays the same when recovery gives the file a new Media. */
  fileName: z.string(),
  /** The Media when the file was saved, and its skater then. Recovery recreates the record from them. */
  media: mediaSchema,
  skaterId: idSchema.nullable(),
  /** True once the server has confirmed the upload. Until then, only the user's own deletion removes the file. */
  isUploaded: z.boolean(),
  /** "Keep on phone": exempt from cleanup. */
  isKept: z.boolean(),
  /** When the file was last saved or opened, by the device clock. */
  lastUsedAtMs: z.number(),
  /** The edits that create the file's records, until the outbox has them. One key makes them atomic with the entry. */
  pendingEdits: z.array(editSchema),
});

/** An original video or photo on this device. */
export type LocalFile = z.infer<typeof localFileSchema>;

export interface LocalFileState {
  filesByMediaId: ReadonlyMap<string, LocalFile>;
}

/** The persisted list of the originals on this device. */
export class LocalFileIndex {
  readonly store = createStore<LocalFileState>(() => ({ filesByMediaId: new Map() }));
  private readonly enqueueMutation = createSerialQueue();

  constructor(private readonly context: SessionContext) {}

  async load(): Promise<void> {
    const { valuesByName } = await this.context.storage.readSection(FILE_SECTION, localFileSchema);
    this.publishFiles([...valuesByName.values()]);
  }

  get(mediaId: string): LocalFile | undefined {
    return this.store.getState().filesByMediaId.get(mediaId);
  }

  list(): LocalFile[] {
    return [...this.store.getState().filesByMediaId.values()];
  }

  getPath(file: LocalFile): string {
    return getOriginalPath(this.context.accountId, file.fileName);
  }

  /** Returns null when the index has no entry for `mediaId`, or its file is missing. */
  async findUri(mediaId: string): Promise<string | null> {
    const { fileStore } = this.context.services;
    const file = this.get(mediaId);
    if (!file || (await fileStore.getSizeBytes(this.getPath(file))) === null) return null;
    return fileStore.getUri(this.getPath(file));
  }

  add(file: LocalFile): Promise<void> {
    return this.enqueueMutation(() => this.writeFile(file));
  }

  /** Does nothing when the entry has been removed. */
  update(mediaId: string, changes: Partial<Omit<LocalFile, 'fileName'>>): Promise<void> {
    return this.enqueueMutation(async () => {
      const file = this.get(mediaId);
      if (file) await this.writeFile({ ...file, ...changes });
    });
  }

  /** Deletes the file, then its entry, so that an interruption leaves no file without an entry. */
  remove(mediaId: string): Promise<void> {
    return this.enqueueMutation(async () => {
      const file = this.get(mediaId);
      if (!file) return;
      await this.context.services.fileStore.delete(this.getPath(file));
      await this.context.storage.remove(FILE_SECTION, [file.fileName]);
      this.publishFiles(this.list().filter((other) => other !== file));
    });
  }

  /** Moves the pending edits of an entry to the outbox. Repeating it is harmless, because they are all creates. */
  async submitPendingEdits(mediaId: string): Promise<void> {
    await this.context.replica.outbox.add(this.get(mediaId)?.pendingEdits ?? []);
    await this.update(mediaId, { pendingEdits: [] });
  }

  private async writeFile(file: LocalFile): Promise<void> {
    await this.context.storage.write(FILE_SECTION, file.fileName, file);
    this.publishFiles([...this.list().filter(({ fileName }) => fileName !== file.fileName), file]);
  }

  private publishFiles(files: readonly LocalFile[]): void {
    this.store.setState({ filesByMediaId: new Map(files.map((file) => [file.media.id, file])) });
  }
}
