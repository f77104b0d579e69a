import { buildSegment } from '@/dev/testing/factories';
import { buildRecording } from '@/dev/testing/memory/testSession';
import type { LogCollectionName } from '@/lib/log/logState';
import type { AccountSession } from '@/lib/session/accountSession';

import type { SimulatedPhone } from './simulatedPhone';
import type { UserAction } from './simulationSteps';

/** An action is acknowledged once its promise resolves. One that a kill interrupted may or may not take effect. */
interface Attempt {
  isAcknowledged: boolean;
}

export interface FieldWrite extends Attempt {
  phone: SimulatedPhone;
  collection: LogCollectionName;
  id: string;
  field: string;
  value: string;
}

export interface Clip extends Attempt {
  phone: SimulatedPhone;
  /** Unique, so it identifies the clip's file and object under any Media id. */
  bytes: number;
  sourceUri: string;
  isDeletedByOwnPhone: boolean;
}

async function acknowledgeAttempt(attempt: Attempt, action: Promise<unknown>): Promise<void> {
  await action;
  attempt.isAcknowledged = true;
}

/** Performs user actions, and records what the users may expect of the final state. */
export class UserHistory {
  readonly createdRecords: { collection: LogCollectionName; id: string }[] = [];
  readonly fieldWrites: FieldWrite[] = [];
  readonly deletions: (Attempt & { id: string })[] = [];
  readonly clips: Clip[] = [];
  private readonly moves: { id: string; destinationId: string }[] = [];
  /** Every parent that each record has had. */
  private readonly parentIdsById = new Map<string, Set<string>>();

  /** True when a user tried to delete the record, or any ancestor that it has had. */
  mayBeDeleted(id: string): boolean {
    const parentIds = [...(this.parentIdsById.get(id) ?? [])];
    return (
      this.deletions.some((deletion) => deletion.id === id) || parentIds.some((parentId) => this.mayBeDeleted(parentId))
    );
  }

  /** True when a descendant of `id` was moved to a deleted record, which withdraws a queued deletion of `id`. */
  mayHoldFailedMove(id: string): boolean {
    return this.moves.some((move) => this.mayBeDeleted(move.destinationId) && this.hasHadAncestor(move.id, id));
  }

  /** Does nothing when the phone shows no record to act on. */
  async perform(phone: SimulatedPhone, session: AccountSession, action: UserAction, choice: number): Promise<void> {
    const log = session.log.getState();
    const pickId = (records: ReadonlyMap<string, unknown>): string | undefined =>
      [...records.keys()][choice % records.size];
    const [skaterId, activityId, mediaId, segmentId] = [
      log.skaterProfiles,
      log.activities,
      log.media,
      log.segments,
    ].map(pickId);
    const text = `text ${this.fieldWrites.length}`;
    this.recordParents(session);

    switch (action) {
      case 'addSkater': {
        const { id } = await session.createRecord('skaterProfiles', { accountId: session.accountId, name: 'Mia' });
        return void this.createdRecords.push({ collection: 'skaterProfiles', id });
      }
      case 'addSegment': {
        if (!mediaId) return;
        const { id } = await session.createRecord('segments', buildSegment({ mediaId }));
        this.addParent(id, mediaId);
        return void this.createdRecords.push({ collection: 'segments', id });
      }
      case 'recordNewActivity':
        return skaterId ? this.recordClip(phone, session, skaterId, null) : undefined;
      case 'recordIntoActivity':
        return skaterId && activityId ? this.recordClip(phone, session, skaterId, activityId) : undefined;
      case 'editTitle':
        return this.writeField(session, { phone, collection: 'activities', field: 'title', value: text }, activityId);
      case 'editNotes':
        return this.writeField(session, { phone, collection: 'activities', field: 'notes', value: text }, activityId);
      case 'editComment':
        return this.writeField(session, { phone, collection: 'segments', field: 'comment', value: text }, segmentId);
      case 'moveActivity': {
        const newSkaterId = [...log.skaterProfiles.keys()].at(-1);
        if (!activityId || !newSkaterId) return;
        this.recordMove(activityId, newSkaterId);
        return session.updateRecord('activities', activityId, { skaterId: newSkaterId });
      }
      case 'moveMedia': {
        const newActivityId = [...log.activities.keys()].at(-1);
        if (!mediaId || !newActivityId) return;
        this.recordMove(mediaId, newActivityId);
        return session.updateRecord('media', mediaId, { activityId: newActivityId });
      }
      case 'deleteSegment':
        return this.deleteRecord(phone, session, 'segments', segmentId);
      case 'deleteMedia':
        return this.deleteRecord(phone, session, 'media', mediaId);
      case 'deleteActivity':
        return this.deleteRecord(phone, session, 'activities', activityId);
      case 'deleteSkater':
        return this.deleteRecord(phone, session, 'skaterProfiles', skaterId);
    }
  }

  private hasHadAncestor(id: string, ancestorId: string): boolean {
    const parentIds = [...(this.parentIdsById.get(id) ?? [])];
    return parentIds.some((parentId) => parentId === ancestorId || this.hasHadAncestor(parentId, ancestorId));
  }

  private recordMove(id: string, destinationId: string): void {
    this.moves.push({ id, destinationId });
    this.addParent(id, destinationId);
  }

  private addParent(id: string, parentId: string): void {
    this.parentIdsById.set(id, (this.parentIdsById.get(id) ?? new Set<string>()).add(parentId));
  }

  private recordParents(session: AccountSession): void {
    const { activities, media, segments } = session.log.getState();
    activities.forEach(({ id, skaterId }) => this.addParent(id, skaterId));
    media.forEach(({ id, activityId }) => this.addParent(id, activityId));
    segments.forEach(({ id, mediaId }) => this.addParent(id, mediaId));
  }

  private async recordClip(
    phone: SimulatedPhone,
    session: AccountSession,
    skaterId: string,
    activityId: string | null,
  ): Promise<void> {
    const bytes = 1_000 + this.clips.length;
    const recording = buildRecording(phone.device, {
      content: bytes,
      skaterId,
      activityId,
      encodedTrackingPath: 'path',
    });
    const clip = { phone, bytes, sourceUri: recording.sourceUri, isAcknowledged: false, isDeletedByOwnPhone: false };
    this.clips.push(clip);
    const media = await session.addMedia(recording);
    clip.isAcknowledged = true;
    this.addParent(media.id, media.activityId);
    if (activityId !== null) this.addParent(media.id, activityId);
    if (media.activityId !== activityId) this.addParent(media.activityId, skaterId);
    this.createdRecords.push({ collection: 'media', id: media.id });
  }

  private async writeField(
    session: AccountSession,
    write: Omit<FieldWrite, 'id' | 'isAcknowledged'>,
    id: string | undefined,
  ): Promise<void> {
    if (!id) return;
    const fieldWrite = { ...write, id, isAcknowledged: false };
    this.fieldWrites.push(fieldWrite);
    await acknowledgeAttempt(fieldWrite, session.updateRecord(write.collection, id, { [write.field]: write.value }));
  }

  private async deleteRecord(
    phone: SimulatedPhone,
    session: AccountSession,
    collection: LogCollectionName,
    id: string | undefined,
  ): Promise<void> {
    if (!id) return;
    const { media, activities } = session.log.getState();
    for (const record of media.values()) {
      const lineage = [record.id, record.activityId, activities.get(record.activityId)?.skaterId];
      const clip = this.clips.find(({ bytes }) => bytes === record.bytes);
      if (lineage.includes(id) && clip?.phone === phone) {
        clip.isDeletedByOwnPhone = true;
        this.deletions.push({ id: record.id, isAcknowledged: false });
      }
    }
    const deletion = { id, isAcknowledged: false };
    this.deletions.push(deletion);
    await acknowledgeAttempt(deletion, session.deleteRecord(collection, id));
  }
}
