import { z } from 'zod';

import { MAX_FILE_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';
import { MAX_CLIP_COUNT } from '@/domain/studio/limits';

import { baseRecordSchema, byteCountSchema, calendarDateSchema, idSchema, instantSchema, timeMsSchema } from './fields';

/** Only the server writes a MusicFile. */
export const musicFileSchema = baseRecordSchema.extend({
  name: z.string().max(MAX_FILE_NAME_LENGTH),
  bytes: byteCountSchema,
  objectKey: z.string(),
});
export type MusicFile = z.infer<typeof musicFileSchema>;

export const studioFormatSchema = z.enum(['vertical', 'landscape']);
export type StudioFormat = z.infer<typeof studioFormatSchema>;

export const studioTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give your video a title.')
  .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`);

/** What the user chose. It does not change after the export is created. */
export const exportSettingsSchema = z.object({
  skaterId: idSchema,
  /** In playback order. Each is a Segment id, or the Media id of a whole video. */
  segmentIds: z.array(idSchema).min(1).max(MAX_CLIP_COUNT),
  /** The `objectKey` of a MusicFile, or null to keep the rink sound. */
  musicKey: z.string().max(200).nullable(),
  musicStartMs: timeMsSchema,
  title: studioTitleSchema,
  dateFrom: calendarDateSchema,
  dateTo: calendarDateSchema,
  format: studioFormatSchema,
});
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

const renderStatusSchema = z.object({
  state: z.enum(['queued', 'rendering', 'done', 'failed']),
  /** When the latest render was requested. It also identifies that render, so an earlier one cannot write. */
  queuedAt: instantSchema,
  progressFraction: z.number(),
  failureMessage: z.string().nullable(),
  outputKey: z.string().nullable(),
  durationMs: timeMsSchema.nullable(),
  expiresAt: instantSchema.nullable(),
});
export type RenderStatus = z.infer<typeof renderStatusSchema>;

/** Only the server writes a StudioExport. Its owner can read and delete it. */
export const studioExportSchema = baseRecordSchema.extend({
  ...exportSettingsSchema.shape,
  ...renderStatusSchema.shape,
});
export type StudioExport = z.infer<typeof studioExportSchema>;
