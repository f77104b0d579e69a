import type { z } from 'zod';

import { AppError } from '@/domain/errors';
import { RECORD_SCHEMAS, type RecordOf } from '@/domain/records/collections';
import type { SessionContext } from '@/lib/session/sessionContext';

import { buildCreateEdit, type Edit } from './edits';
import { isSameJson } from './equality';
import type { LogCollectionName, LogRecord } from './logState';

/** The fields of a new record. Its `id` and `createdAt` are generated. */
export type NewRecord<Name extends LogCollectionName> = Omit<RecordOf<Name>, 'id' | 'createdAt'>;

/** Edits show in the log at once and resolve when they are persisted on the device. They never wait for the network. */
export interface LogEditor {
  createRecord<Name extends LogCollectionName>(collection: Name, fields: NewRecord<Name>): Promise<RecordOf<Name>>;
  /** Sends only the fields that differ from the current record. */
  updateRecord<Name extends LogCollectionName>(
    collection: Name,
    id: string,
    changes: Partial<NewRecord<Name>>,
  ): Promise<void>;
}

function parseRecord<Name extends LogCollectionName>(collection: Name, candidate: unknown): RecordOf<Name> {
  const schema: z.ZodType = RECORD_SCHEMAS[collection];
  const { data, error } = schema.safeParse(candidate);
  if (error) {
    const fieldNames = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new AppError('invalidRequest', `Invalid fields of a ${collection} record: ${fieldNames}`);
  }
  return data as RecordOf<Name>;
}

/** Validates `fields` and returns them as a record with a new id. */
export function buildRecord<Name extends LogCollectionName>(
  context: SessionContext,
  collection: Name,
  fields: NewRecord<Name>,
): RecordOf<Name> {
  return parseRecord(collection, { ...fields, id: context.services.createId(), createdAt: new Date().toISOString() });
}

export function createLogEditor(context: SessionContext): LogEditor {
  const { log, outbox } = context.replica;
  return {
    async createRecord(collection, fields) {
      const record = buildRecord(context, collection, fields);
      await outbox.add([buildCreateEdit(collection, record)]);
      return record;
    },

    async updateRecord(collection, id, changes) {
      const record: LogRecord | undefined = log.getState()[collection].get(id);
      if (!record) throw new AppError('notFound', `Cannot update ${collection}/${id}: no such record`);
      const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
      const updatedRecord = parseRecord(collection, { ...record, ...Object.fromEntries(definedChanges), id });
      const changedFields = Object.entries(updatedRecord).filter(([name, value]) => !isSameJson(record[name], value));
      if (changedFields.length === 0) return;
      const edit: Edit = { kind: 'update', collection, id, fields: Object.fromEntries(changedFields) };
      await outbox.add([edit]);
    },
  };
}
