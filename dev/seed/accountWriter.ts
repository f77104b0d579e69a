import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { buildObjectKey } from '@/domain/objectKeys';
import type { CollectionName, RecordOf } from '@/domain/records/collections';
import type { Activity, Media, Segment, SkaterProfile } from '@/domain/records/log';
import { encodeTrackingPath } from '@/domain/tracking/trackingPath';
import { requireRecord, withUpdatedAt } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';
import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import { toStoragePath } from '@/functions/src/storage/storagePaths';
import { commitEntry, findEntry, reserveEntry } from '@/functions/src/uploads/uploadLedger';
import { buildManualSegment } from '@/lib/playback/segmentEdits';

import type { Clip } from './clips';

type NewRecord<Name extends CollectionName> = Omit<RecordOf<Name>, 'id' | 'createdAt'> & Partial<RecordOf<Name>>;

interface VideoFile {
  content: Buffer;
  thumbnail: Buffer;
  properties: Pick<Media, 'contentType' | 'durationMs' | 'width' | 'height' | 'frameRate'>;
}

const videoFilePromises = new Map<string, Promise<VideoFile>>();

async function readVideoFile({ file, labels: [firstLabel] }: Clip): Promise<VideoFile> {
  const { durationMs, video } = await probeMedia(file);
  if (!video || !durationMs) throw new Error(`file "${file}" has no video stream`);
  const thumbnailTimeMs = firstLabel ? firstLabel.endMs - 700 : durationMs / 2;
  const thumbnail = await runFfmpeg([
    ...buildInputArguments(file, { startMs: thumbnailTimeMs }),
    ...'-frames:v 1 -vf scale=480:480:force_original_aspect_ratio=decrease -q:v 4 -f mjpeg -'.split(' '),
  ]);
  const contentType = path.extname(file).toLowerCase() === '.mov' ? 'video/quicktime' : 'video/mp4';
  const { width, height, frameRate } = video;
  return {
    content: await readFile(file),
    thumbnail,
    properties: { contentType, durationMs, width, height, frameRate },
  };
}

/** Writes an account's records and objects with the server's privileges, which is much faster than through the app. */
export class AccountWriter {
  constructor(readonly accountId: string) {}

  async addRecord<Name extends CollectionName>(name: Name, fields: NewRecord<Name>): Promise<RecordOf<Name>> {
    const record = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields } as RecordOf<Name>;
    await getRecordReference(this.accountId, name, record.id).set(withUpdatedAt(record));
    return record;
  }

  addSkater(name: string): Promise<SkaterProfile> {
    return this.addRecord('skaterProfiles', { accountId: this.accountId, name });
  }

  addActivity(skater: SkaterProfile, fields: Pick<Activity, 'date'> & Partial<Activity>): Promise<Activity> {
    return this.addRecord('activities', { skaterId: skater.id, title: '', notes: '', ...fields });
  }

  /** Adds `clip` as an uploaded video with its thumbnail and tracking path, and without segments. */
  async addVideo(activity: Activity, clip: Clip, overrides: Partial<Media> = {}): Promise<Media> {
    const videoFilePromise = videoFilePromises.get(clip.file) ?? readVideoFile(clip);
    videoFilePromises.set(clip.file, videoFilePromise);
    const { content, thumbnail, properties } = await videoFilePromise;

    const hasTrackingPath = clip.trackingSamples.length > 0;
    const { id } = await this.addRecord('media', {
      ...properties,
      activityId: activity.id,
      kind: 'video',
      fileName: null,
      bytes: content.length,
      capturedAt: new Date(`${activity.date}T16:00:00`).toISOString(),
      trackingPathRevision: hasTrackingPath ? randomUUID() : null,
      uploadState: 'pending',
      objectKey: null,
      thumbKey: null,
      ...overrides,
    });
    if (hasTrackingPath) {
      await this.addRecord('trackingPaths', {
        id,
        source: 'tap',
        encodedSamples: encodeTrackingPath(clip.trackingSamples),
      });
    }
    await this.storeObject(buildObjectKey('thumbnail', id), thumbnail, 'image/jpeg');
    await this.storeObject(buildObjectKey('original', id), content, properties.contentType);
    return requireRecord(this.accountId, 'media', id);
  }

  addSegment(media: Media, fields: Pick<Segment, 'startMs' | 'endMs'> & Partial<Segment>): Promise<Segment> {
    return this.addRecord('segments', { ...buildManualSegment(media.id, fields), ...fields });
  }

  /** Goes through the server's upload ledger, so that the quota is counted and a later deletion frees it. */
  async storeObject(key: string, content: Buffer, contentType: string, fileName: string | null = null): Promise<void> {
    const { accountId } = this;
    const storagePath = toStoragePath(accountId, key);
    await (await openStackObjectStorage()).putObject(storagePath, Readable.from(content), contentType);
    await reserveEntry(
      { accountId, key, bytes: content.length, fileName, path: storagePath, uploadId: randomUUID() },
      null,
    );
    const entry = await findEntry(accountId, key);
    if (!entry) throw new Error(`key "${key}" has no ledger entry after its reservation`);
    await commitEntry(entry);
  }
}
