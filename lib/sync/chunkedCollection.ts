import { z } from 'zod';

import { isSameJson } from '@/lib/log/equality';
import { LayeredMap } from '@/lib/log/layeredMap';

import type { AccountStorage } from './accountStorage';

/** A chunk takes new records up to this JSON length, which bounds the bytes that one edit rewrites. */
export const MAX_CHUNK_LENGTH = 12_000;

const CURSOR_NAME = 'cursor';

interface Identified {
  readonly id: string;
}

/**
 * The device's copy of one server collection, persisted in chunks with its pull cursor. A record never changes chunk, so
 * every write of one key leaves a valid copy. Callers must not run two mutations concurrently.
 */
export class ChunkedCollection<Item extends Identified> {
  records = new LayeredMap<Item>();
  /** The server time of the newest change received; null until the first complete download. */
  cursorMs: number | null = null;

  private readonly chunks = new Map<number, Item[]>();
  /** Built at the first change, so that a launch does not wait for it. */
  private chunkIndexById: Map<string, number> | undefined;
  private lastChunkIndex = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly section: string,
    readonly schema: z.ZodType<Item>,
  ) {}

  /** Returns the number of unreadable values. They are removed and the cursor is reset, so a pull restores them. */
  async load(): Promise<number> {
    const valueSchema = z.union([z.number(), z.custom<Item[]>((value) => this.isChunk(value))]);
    const { valuesByName, unreadableNames } = await this.storage.readSection(this.section, valueSchema);
    const records = new Map<string, Item>();
    valuesByName.forEach((value, name) => {
      if (typeof value === 'number') {
        this.cursorMs = value;
        return;
      }
      this.setChunk(Number(name), value);
      for (const record of value) records.set(record.id, record);
    });
    this.records = new LayeredMap(records);

    if (unreadableNames.length > 0) {
      this.cursorMs = 0;
      await this.storage.write(this.section, CURSOR_NAME, this.cursorMs);
      await this.storage.remove(
        this.section,
        unreadableNames.filter((name) => name !== CURSOR_NAME),
      );
    }
    return unreadableNames.length;
  }

  /** Inserts or replaces `records`, then stores `cursorMs` if it is newer. */
  async put(records: readonly Item[], cursorMs: number | null = null): Promise<void> {
    const changedRecords = records.filter((record) => !isSameJson(this.records.get(record.id), record));
    if (changedRecords.length > 0) await this.writeChunks(this.assignToChunks(changedRecords));

    if (cursorMs !== null && (this.cursorMs === null || cursorMs > this.cursorMs)) {
      await this.storage.write(this.section, CURSOR_NAME, cursorMs);
      this.cursorMs = cursorMs;
    }
  }

  async remove(ids: readonly string[]): Promise<void> {
    const changedChunks = new Map<number, Item[]>();
    for (const id of ids) {
      const chunkIndex = this.findChunkIndex(id);
      if (chunkIndex === undefined) continue;
      const remainingRecords = this.getChunk(chunkIndex, changedChunks).filter((record) => record.id !== id);
      changedChunks.set(chunkIndex, remainingRecords);
    }
    await this.writeChunks(changedChunks);
  }

  /** Every record was validated before it was stored. Validating all of them again would dominate the launch. */
  private isChunk(value: unknown): boolean {
    if (!Array.isArray(value)) return false;
    return this.schema.safeParse(value[0]).success && value.every((record) => typeof record?.id === 'string');
  }

  private findChunkIndex(id: string): number | undefined {
    if (!this.records.has(id)) return undefined;
    if (!this.chunkIndexById) {
      const chunkIndexById = new Map<string, number>();
      this.chunks.forEach((chunk, chunkIndex) => chunk.forEach((record) => chunkIndexById.set(record.id, chunkIndex)));
      this.chunkIndexById = chunkIndexById;
    }
    return this.chunkIndexById.get(id);
  }

  private getChunk(chunkIndex: number, changedChunks?: Map<number, Item[]>): Item[] {
    return changedChunks?.get(chunkIndex) ?? this.chunks.get(chunkIndex) ?? [];
  }

  private setChunk(chunkIndex: number, chunk: Item[]): void {
    this.chunks.set(chunkIndex, chunk);
    this.lastChunkIndex = Math.max(this.lastChunkIndex, chunkIndex);
  }

  /** Returns the new content of each chunk that `records` change. New records fill the last chunk, then new ones. */
  private assignToChunks(records: readonly Item[]): Map<number, Item[]> {
    const changedChunks = new Map<number, Item[]>();
    let openChunkIndex = this.lastChunkIndex;
    let openChunkLength = JSON.stringify(this.getChunk(openChunkIndex)).length;

    for (const record of records) {
      let chunkIndex = this.findChunkIndex(record.id);
      if (chunkIndex === undefined) {
        const recordLength = JSON.stringify(record).length + ','.length;
        if (openChunkLength + recordLength > MAX_CHUNK_LENGTH) {
          openChunkIndex += 1;
          openChunkLength = '[]'.length;
        }
        openChunkLength += recordLength;
        chunkIndex = openChunkIndex;
      }
      const chunk = [...this.getChunk(chunkIndex, changedChunks)];
      const recordIndex = chunk.findIndex(({ id }) => id === record.id);
      chunk[recordIndex === -1 ? chunk.length : recordIndex] = record;
      changedChunks.set(chunkIndex, chunk);
    }
    return changedChunks;
  }

  /** `records` reflects exactly the chunks that were written, also after a failure. */
  private async writeChunks(changedChunks: Map<number, Item[]>): Promise<void> {
    const changes = new Map<string, Item | undefined>();
    try {
      for (const [chunkIndex, chunk] of changedChunks) {
        if (chunk.length > 0) await this.storage.write(this.section, String(chunkIndex), chunk);
        else await this.storage.remove(this.section, [String(chunkIndex)]);

        const previousChunk = this.getChunk(chunkIndex);
        for (const { id } of previousChunk.filter((record) => !chunk.includes(record))) changes.set(id, undefined);
        for (const record of chunk.filter((candidate) => !previousChunk.includes(candidate))) {
          changes.set(record.id, record);
          this.chunkIndexById?.set(record.id, chunkIndex);
        }
        this.setChunk(chunkIndex, chunk);
      }
    } finally {
      this.records = this.records.withChanges(changes);
    }
  }
}
