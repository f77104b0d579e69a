import type { KeyValueStorage } from '@/lib/session/deviceServices';

export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The UTF-8 size of all keys and values written so far. */
  writtenBytes = 0;
  /** While true, every `setItem` rejects as on a full disk. */
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.writtenBytes += Buffer.byteLength(key + value);
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
