import path from 'node:path';

import type { CollectionName, RecordOf } from '@/domain/records/collections';
import { MEDIA_FILE_EXTENSIONS } from '@/domain/records/log';
import { iterateDocuments } from '@/functions/src/database/iterateDocuments';
import { parseRecord } from '@/functions/src/database/records';
import { getAccountCollection } from '@/functions/src/database/references';

import { createPathAllocator, toSafeName } from './archivePaths';

/** A stored object and its name in the archive. */
export interface ArchiveFile {
  recordId: string;
  key: string;
  path: string;
  /** Zero when the record does not state the size. */
  bytes: number;
  modifiedAt: Date;
}

const UNSORTED_DIRECTORY = 'Skaters/Unsorted';

/** Returns the records oldest first, so that duplicate names are numbered in a stable order. */
async function listRecords<Name extends CollectionName>(accountId: string, name: Name): Promise<RecordOf<Name>[]> {
  const records: RecordOf<Name>[] = [];
  for await (const document of iterateDocuments(getAccountCollection(accountId, name).orderBy('createdAt'))) {
    records.push(parseRecord(name, document));
  }
  return records;
}

/** Lists the uploaded videos, photos and music and the finished Studio videos, named by skater and date. */
export async function listArchiveFiles(accountId: string): Promise<ArchiveFile[]> {
  const allocatePath = createPathAllocator();
  const directoriesById = new Map<string, string>();
  const getDirectory = (recordId: string): string => directoriesById.get(recordId) ?? UNSORTED_DIRECTORY;
  const files: ArchiveFile[] = [];

  for (const { id, name } of await listRecords(accountId, 'skaterProfiles')) {
    directoriesById.set(id, allocatePath(`Skaters/${toSafeName(name, 'Skater')}`));
  }
  for (const { id, skaterId, date, title } of await listRecords(accountId, 'activities')) {
    directoriesById.set(id, allocatePath(`${getDirectory(skaterId)}/${date} ${toSafeName(title, 'Session')}`));
  }

  for (const media of await listRecords(accountId, 'media')) {
    if (media.objectKey === null) continue;
    const name = toSafeName(path.parse(media.fileName ?? '').name, media.kind === 'video' ? 'Video' : 'Photo');
    files.push({
      recordId: media.id,
      key: media.objectKey,
      path: allocatePath(`${getDirectory(media.activityId)}/${name}`, `.${MEDIA_FILE_EXTENSIONS[media.contentType]}`),
      bytes: media.bytes,
      modifiedAt: new Date(media.capturedAt),
    });
  }

  for (const { id, skaterId, title, outputKey, createdAt } of await listRecords(accountId, 'studioExports')) {
    if (outputKey === null) continue;
    files.push({
      recordId: id,
      key: outputKey,
      path: allocatePath(`${getDirectory(skaterId)}/Highlights/${toSafeName(title, 'Highlight')}`, '.mp4'),
      bytes: 0,
      modifiedAt: new Date(createdAt),
    });
  }

  for (const { id, name, objectKey, bytes, createdAt } of await listRecords(accountId, 'musicFiles')) {
    const extension = /\.[a-z\d]{1,5}$/i.exec(name)?.[0] ?? '';
    const stem = toSafeName(name.slice(0, name.length - extension.length), 'Music');
    files.push({
      recordId: id,
      key: objectKey,
      path: allocatePath(`Music/${stem}`, extension),
      bytes,
      modifiedAt: new Date(createdAt),
    });
  }

  return files;
}
