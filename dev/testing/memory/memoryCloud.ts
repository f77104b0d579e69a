import { FakeMediaStore, countsTowardQuota } from '@/dev/fakeMediaStore';
import { buildAccount, buildMusicFile } from '@/dev/testing/factories';
import { getAccountStatusContract } from '@/domain/api/account';
import type { CallableContract, CallFunction, ParsedRequestOf, ResponseOf } from '@/domain/api/callables';
import { AppError } from '@/domain/errors';
import { buildObjectKey, OBJECT_KINDS, parseObjectKey } from '@/domain/objectKeys';
import { computeAvailableBytes } from '@/domain/quota';
import type { Account } from '@/domain/records/account';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/domain/records/collections';
import type { LogRecord } from '@/lib/log/logState';
import type { UploadFile } from '@/lib/uploads/mediaStore';

import { MemoryDatabase } from './memoryDatabase';

export type RecordLists = { [Name in CollectionName]?: readonly RecordOf<Name>[] };

const PLACEHOLDER_OBJECT_BYTES = 100;

/** The server side of one account, in memory: its documents, its objects and its callable functions. */
export class MemoryCloud {
  readonly accountId: string;
  readonly database = new MemoryDatabase((_name, id) => this.deleteObjects(id));
  readonly mediaStore = new FakeMediaStore({
    readFile: (file) => this.readDeviceFile(file),
    getAvailableBytes: () => computeAvailableBytes(this.getAccount()),
    onComplete: (key, file) => this.recordUpload(key, file),
  });
  /** Every callable request so far. */
  readonly calls: { name: string; request: unknown }[] = [];
  /** The file readers of the connected devices. Each returns undefined for another device's URI. */
  readonly deviceFileReaders: ((uri: string) => Uint8Array | undefined)[] = [];
  isAccountDeleted = false;

  private readonly handlers = new Map<string, (request: never) => unknown>();

  constructor(accountOverrides: Partial<Account> = {}) {
    const account = buildAccount(accountOverrides);
    this.accountId = account.id;
    this.database.put('accounts', account);
    this.handleFunction(getAccountStatusContract, ({ accountId }) => ({
      isDeleted: this.isAccountDeleted && accountId === this.accountId,
    }));
  }

  getAccount(): Account {
    return this.database.get('accounts', this.accountId) as Account;
  }

  updateAccount(changes: Partial<Account>): void {
    this.database.put('accounts', { ...this.getAccount(), ...changes });
  }

  /** Ends all access, as `deleteAccount` does. */
  deleteAccount(): void {
    this.isAccountDeleted = true;
    this.database.notifyListeners('accounts');
  }

  listRecords<Name extends CollectionName>(name: Name): RecordOf<Name>[] {
    return this.database.list(name) as RecordOf<Name>[];
  }

  /** Creates or replaces records as a function does. Each object that they name gets placeholder content. */
  putRecords(recordLists: RecordLists): void {
    for (const name of COLLECTION_NAMES) {
      for (const record of (recordLists[name] ?? []) as readonly LogRecord[]) {
        const keys = [record.objectKey, record.thumbKey, record.outputKey].filter((key) => typeof key === 'string');
        for (const key of keys.filter((candidate) => !this.mediaStore.objects.has(candidate))) {
          this.mediaStore.objects.set(key, new Uint8Array(PLACEHOLDER_OBJECT_BYTES));
        }
        this.database.put(name, record);
      }
    }
  }

  /** Sets the behavior of a callable. `handler` may throw an `AppError`. */
  handleFunction<Contract extends CallableContract>(
    contract: Contract,
    handler: (request: ParsedRequestOf<Contract>) => ResponseOf<Contract> | Promise<ResponseOf<Contract>>,
  ): void {
    this.handlers.set(contract.name, handler);
  }

  readonly callFunction: CallFunction = async (contract, request) => {
    this.calls.push({ name: contract.name, request });
    const handler = this.handlers.get(contract.name);
    if (!handler) throw new AppError('internal', `No handler is set for the function "${contract.name}"`);
    const response = await handler(contract.requestSchema.parse(request) as never);
    return contract.responseSchema.parse(response) as ResponseOf<typeof contract>;
  };

  private async readDeviceFile({ uri }: UploadFile): Promise<Uint8Array> {
    const content = this.deviceFileReaders.map((readFile) => readFile(uri)).find(Boolean);
    if (!content) throw new Error(`No device has a file at ${uri}`);
    return content;
  }

  private recordUpload(key: string, file: UploadFile): void {
    const { kind, recordId } = parseObjectKey(key) ?? { kind: undefined, recordId: '' };
    const media = this.database.get('media', recordId);
    if (kind === 'music') {
      this.database.put('musicFiles', buildMusicFile({ id: recordId, bytes: file.bytes, name: file.fileName ?? '' }));
    } else if (!media) {
      throw new AppError('notFound', `Key "${key}" has no Media`);
    } else {
      const changes = kind === 'original' ? { uploadState: 'uploaded', objectKey: key } : { thumbKey: key };
      this.database.put('media', { ...media, ...changes });
    }
    if (countsTowardQuota(key)) this.updateAccount({ usedBytes: this.getAccount().usedBytes + file.bytes });
  }

  private deleteObjects(recordId: string): void {
    for (const key of OBJECT_KINDS.map((kind) => buildObjectKey(kind, recordId))) {
      const freedBytes = countsTowardQuota(key) ? (this.mediaStore.objects.get(key)?.length ?? 0) : 0;
      this.mediaStore.objects.delete(key);
      if (freedBytes > 0) this.updateAccount({ usedBytes: Math.max(0, this.getAccount().usedBytes - freedBytes) });
    }
  }
}
