import { z } from 'zod';

import { MAX_FILE_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';

import { baseRecordSchema, byteCountSchema, calendarDateSchema, idSchema, instantSchema, timeMsSchema } from './fields';

/** Only the server writes a MusicFile. */
export const musicFileSchema = baseRecordSchema.extend({
  name: z.string().max(MAX_FILE_NAME_LENGTH),
  bytes: byteCountSchema,
  objectKey: z.string(),
});
export type MusicFile = z.infer<typeof musicFileSchema>;

export const studioExportSchema = baseRecordSchema.extend({
  skaterId: idSchema,
  /** In playback order. Each is a Segment id, or the Media id of a whole video. */
  segmentIds: z.array(idSchema).min(1).max(10),
  musicKey: z.string().nullable(),
  musicStartMs: timeMsSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  dateFrom: calendarDateSchema,
  dateTo: calendarDateSchema,
  format: z.enum(['vertical', 'landscape']),
  /** Only the server changes this field and those after it. */
  state: z.enum(['queued', 'rendering', 'done', 'failed']),
  progressFraction: z.number(),
  failureMessage: z.string().nullable(),
  outputKey: z.string().nullable(),
  expiresAt: instantSchema.nullable(),
});
export type StudioExport = z.infer<typeof studioExportSchema>;
