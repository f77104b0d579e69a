import type { z } from 'zod';

import { AppError } from '@/domain/errors';
import { createSerialQueue } from '@/lib/async/serialQueue';
import type { KeyValueStorage } from '@/lib/session/deviceServices';

import { convertStorageError } from './storageErrors';

const KEY_ROOT = 'accounts';

export interface StoredValues<Value> {
  /** By the part of the key after the section. */
  valuesByName: Map<string, Value>;
  unreadableNames: string[];
}

/** Parses stored JSON. Returns undefined when `text` is malformed or does not match `schema`. */
function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

export async function listStoredAccountIds(storage: KeyValueStorage): Promise<string[]> {
  const keyParts = (await storage.getAllKeys()).map((key) => key.split('/'));
  return [...new Set(keyParts.flatMap(([root, accountId]) => (root === KEY_ROOT && accountId ? [accountId] : [])))];
}

/** One account's JSON values, at `accounts/{accountId}/{section}/{name}`. Writes are applied in call order. */
export class AccountStorage {
  private readonly enqueueWrite = createSerialQueue();
  private readonly keyPrefix: string;
  private allKeys: Promise<readonly string[]> | undefined;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.keyPrefix = `${KEY_ROOT}/${accountId}/`;
  }

  /** Reads every value of `section`. An unreadable value is reported and stays in storage. */
  async readSection<Value>(section: string, schema: z.ZodType<Value>): Promise<StoredValues<Value>> {
    const sectionPrefix = this.buildKey(section, '');
    const result: StoredValues<Value> = { valuesByName: new Map(), unreadableNames: [] };
    for (const [key, text] of await this.readKeys(await this.listKeys(sectionPrefix))) {
      const name = key.slice(sectionPrefix.length);
      const value = text === null ? undefined : parseStoredValue(text, schema);
      if (value === undefined) result.unreadableNames.push(name);
      else result.valuesByName.set(name, value);
    }
    return result;
  }

  write(section: string, name: string, value: unknown): Promise<void> {
    return this.mutate(section, () => this.storage.setItem(this.buildKey(section, name), JSON.stringify(value)));
  }

  async remove(section: string, names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    await this.mutate(section, () => this.storage.multiRemove(names.map((name) => this.buildKey(section, name))));
  }

  /** Refuses further writes, and resolves once the accepted ones have finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueWrite(() => Promise.resolve());
  }

  async erase(): Promise<void> {
    await this.close();
    const keys = await this.listKeys(this.keyPrefix);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private buildKey(section: string, name: string): string {
    return `${this.keyPrefix}${section}/${name}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    this.allKeys ??= this.storage.getAllKeys();
    return (await this.allKeys).filter((key) => key.startsWith(prefix));
  }

  private async readKeys(keys: readonly string[]): ReturnType<KeyValueStorage['multiGet']> {
    return keys.length === 0 ? [] : this.storage.multiGet(keys);
  }

  private async mutate(section: string, operation: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new AppError('internal', `Cannot write section "${section}": the storage is closed`);
    try {
      await this.enqueueWrite(operation);
    } catch (error) {
      throw convertStorageError(error, `Writing section "${section}"`);
    } finally {
      this.allKeys = undefined;
    }
  }
}
